import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import { getEntryDays } from '@guidetally/domain/agenda/entries';
import type { Day } from '@guidetally/domain/calendar';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { DayNumber } from '../../../shared/components/calendar/DayNumber';
import { Tappable } from '../../../shared/components/Tappable';
import { createThemedStyles } from '../../../shared/design/theme';
import { radius, sizes, spacing } from '../../../shared/design/tokens';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useSelectedDay } from '../../../shared/store/agendaStore';
import type { AgendaPeriod } from '../services/agenda.repository';
import { EMPTY_AGENDA_MESSAGE, hasEntries } from '../services/scheduleText';
import { WeekBlock } from './WeekBlock';
import { BLOCK_GAP, HOUR_LABEL_WIDTH, toGridHeight, WeekGrid } from './WeekGrid';

const DEFAULT_FIRST_MINUTE = 8 * 60;
const SCROLL_MARGIN_MIN = 30;

interface WeekViewProps {
  period: AgendaPeriod;
  onOpenDay: (day: Day) => void;
}

/** Returns the earliest start in the week, ignoring entries that continue from the day before. */
function findFirstMinute(schedules: DaySchedule[]): number {
  const startMinutes = schedules.flatMap(({ day, timedItems }) =>
    timedItems
      .filter(({ entry }) => getEntryDays(entry).from === day)
      .map(({ startMinute }) => startMinute),
  );
  if (startMinutes.length > 0) return Math.min(...startMinutes);
  return schedules.some(({ timedItems }) => timedItems.length > 0) ? 0 : DEFAULT_FIRST_MINUTE;
}

export function WeekView({ period: { schedules, range }, onOpenDay }: WeekViewProps) {
  const styles = useStyles();
  const { formatDay } = useFormatter();
  const selectedDay = useSelectedDay();
  const scrollRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(Math.min(useWindowDimensions().width, sizes.wideColumn));
  const dayWidth = (width - HOUR_LABEL_WIDTH) / schedules.length;

  const firstEntryOffset = toGridHeight(
    Math.max(0, findFirstMinute(schedules) - SCROLL_MARGIN_MIN),
  );
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: firstEntryOffset, animated: false });
  }, [firstEntryOffset, range.from]);

  return (
    <View style={styles.week}>
      <View style={styles.dayHeaders}>
        {schedules.map(({ day, allDayItems, availability }) => (
          <View key={day} style={[styles.dayHeader, { width: dayWidth }]}>
            <Tappable
              aria-label={`${formatDay(day, 'full')}, ${availability === 'free' ? 'free' : 'busy'}`}
              onPress={() => onOpenDay(day)}
              style={[styles.dayButton, day === selectedDay && styles.selectedDay]}
            >
              <AppText variant="label" isMuted isCompact>
                {formatDay(day, 'weekdayShort')}
              </AppText>
              <DayNumber day={day} />
            </Tappable>
            {allDayItems.map((item) => (
              <WeekBlock
                key={item.entry.id}
                item={item}
                frame={{
                  width: dayWidth - BLOCK_GAP,
                  height: sizes.touchTarget / Math.min(2, allDayItems.length),
                }}
              />
            ))}
          </View>
        ))}
      </View>
      {!schedules.some(hasEntries) && (
        <AppText isMuted isCentered style={styles.empty}>
          {EMPTY_AGENDA_MESSAGE}
        </AppText>
      )}
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        contentContainerStyle={styles.grid}
        onContentSizeChange={(contentWidth) => {
          // A screen that is hidden in a browser reports no width, and loses its scroll position.
          if (contentWidth > 0) setWidth(contentWidth);
          scrollRef.current?.scrollTo({ y: firstEntryOffset, animated: false });
        }}
      >
        <WeekGrid schedules={schedules} dayWidth={dayWidth} />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.wideColumn,
    backgroundColor: colors.card,
  },
  dayHeaders: {
    flexDirection: 'row',
    paddingLeft: HOUR_LABEL_WIDTH,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  dayHeader: { gap: BLOCK_GAP, paddingVertical: BLOCK_GAP },
  dayButton: { alignItems: 'center', paddingVertical: spacing.xs, borderRadius: radius.inset },
  selectedDay: { backgroundColor: colors.tones.success.tint },
  empty: { flexShrink: 0, padding: spacing.md, backgroundColor: colors.fill },
  grid: { paddingBottom: sizes.fab + spacing.xxxl },
}));
