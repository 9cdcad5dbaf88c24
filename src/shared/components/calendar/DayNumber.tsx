import { getDayOfMonth, type Day } from '@guidetally/domain/calendar';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../design/theme';
import { radius } from '../../design/tokens';
import { useToday } from '../../hooks/useNow';
import { AppText } from '../AppText';

interface DayNumberProps {
  day: Day;
}

/** The day of the month, on a filled circle when it is today. */
export function DayNumber({ day }: DayNumberProps) {
  const colors = useColors();
  const isToday = day === useToday();
  return (
    <View style={[styles.circle, isToday && { backgroundColor: colors.primary }]}>
      <AppText variant="cardTitle" isCompact color={isToday ? colors.onPrimary : colors.text}>
        {getDayOfMonth(day)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
