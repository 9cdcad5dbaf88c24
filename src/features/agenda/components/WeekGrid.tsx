import { assignColumns } from '@guidetally/domain/agenda/columnLayout';
import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import { getDayPart, getTimePart, toClockTime, toMinuteOfDay } from '@guidetally/domain/calendar';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { createThemedStyles } from '../../../shared/design/theme';
import { spacing } from '../../../shared/design/tokens';
import { useNow } from '../../../shared/hooks/useNow';
import { useFormatter } from '../../../shared/hooks/useServices';
import { WeekBlock } from './WeekBlock';

export const HOUR_LABEL_WIDTH = 40;
export const BLOCK_GAP = 2;
const HOUR_HEIGHT = 48;
const MIN_BLOCK_DURATION_MIN = 30;

export const toGridHeight = (minutes: number) => (minutes * HOUR_HEIGHT) / 60;

interface WeekGridProps {
  schedules: DaySchedule[];
  dayWidth: number;
}

const HourLines = memo(function HourLines() {
  const styles = useStyles();
  const { formatClockTime } = useFormatter();
  return (
    <View aria-hidden>
      {Array.from({ length: 24 }, (_, hour) => (
        <View key={hour} style={styles.hour}>
          <AppText variant="caption" isMuted allowFontScaling={false}>
            {/* "9:00 AM" becomes "9 AM" to fit the gutter. */}
            {formatClockTime(toClockTime(hour * 60)).replace(/:00(?=\s)/, '')}
          </AppText>
        </View>
      ))}
    </View>
  );
});

/** Twenty-four hours by seven days, with each timed entry as a block. */
export function WeekGrid({ schedules, dayWidth }: WeekGridProps) {
  const styles = useStyles();
  const now = useNow();
  return (
    <View>
      <HourLines />
      {schedules.map(({ day, timedItems, hasRest }, dayIndex) => (
        <View
          key={day}
          style={[
            styles.day,
            hasRest && styles.restDay,
            { left: HOUR_LABEL_WIDTH + dayIndex * dayWidth, width: dayWidth },
          ]}
        >
          {day === getDayPart(now) && (
            <View
              style={[styles.nowLine, { top: toGridHeight(toMinuteOfDay(getTimePart(now))) }]}
            />
          )}
          {assignColumns(timedItems, MIN_BLOCK_DURATION_MIN).map((item) => (
            <WeekBlock
              key={item.entry.id}
              item={item}
              frame={{
                position: 'absolute',
                top: toGridHeight(item.startMinute),
                left: (dayWidth * item.columnIndex) / item.columnCount,
                width: dayWidth / item.columnCount - BLOCK_GAP,
                height:
                  toGridHeight(
                    Math.max(MIN_BLOCK_DURATION_MIN, item.endMinute - item.startMinute),
                  ) - BLOCK_GAP,
              }}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hour: {
    height: HOUR_HEIGHT,
    paddingLeft: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  day: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
  },
  restDay: { backgroundColor: colors.line },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.tones.info.ink,
  },
}));
