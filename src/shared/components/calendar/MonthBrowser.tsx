import { getMonthRange, type Day } from '@guidetally/domain/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useSchedules } from '../../hooks/useSchedules';
import { MonthGrid } from './MonthGrid';
import { MonthSelector } from './MonthSelector';

interface MonthBrowserProps {
  initialMonth: Day;
  selectedDays: readonly Day[];
  onPressDay: (day: Day) => void;
}

/** A month grid with its own month and year selectors, for picking days. */
export function MonthBrowser({ initialMonth, ...gridProps }: MonthBrowserProps) {
  const [month, setMonth] = useState(initialMonth);
  const schedules = useSchedules(getMonthRange(month));
  return (
    <View style={styles.browser}>
      <MonthSelector month={month} onChange={setMonth} />
      <MonthGrid month={month} schedules={schedules} {...gridProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { padding: spacing.xs },
});
