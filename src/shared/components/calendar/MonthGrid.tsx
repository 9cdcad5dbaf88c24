import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import { getMonth, getMonthGridRange, listDays, type Day } from '@guidetally/domain/calendar';
import { splitIntoChunks } from '@guidetally/domain/collections';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../design/tokens';
import { useFormatter, useSettings } from '../../hooks/useServices';
import { AppText } from '../AppText';
import { DayCell } from './DayCell';

interface MonthGridProps {
  /** Any day of the month to show. */
  month: Day;
  schedules: readonly DaySchedule[] | undefined;
  selectedDays: readonly Day[];
  onPressDay: (day: Day) => void;
}

/** A month as weeks of cells that show how busy each day is. */
export function MonthGrid({ month, schedules, selectedDays, onPressDay }: MonthGridProps) {
  const { formatDay } = useFormatter();
  const days = listDays(getMonthGridRange(month, useSettings().weekStart));
  const schedulesByDay = new Map(schedules?.map((schedule) => [schedule.day, schedule]));

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {days.slice(0, 7).map((day, index) => (
          <AppText key={index} variant="label" isMuted isCentered isCompact style={styles.weekday}>
            {formatDay(day, 'weekdayShort')}
          </AppText>
        ))}
      </View>
      {splitIntoChunks(days, 7).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, index) => (
            <View key={index} style={styles.slot}>
              {getMonth(day) === getMonth(month) && (
                <DayCell
                  day={day}
                  schedule={schedulesByDay.get(day)}
                  isSelected={selectedDays.includes(day)}
                  onPress={() => onPressDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: spacing.sm },
  slot: { flex: 1 },
});
