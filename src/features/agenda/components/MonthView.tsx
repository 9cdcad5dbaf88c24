import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../shared/components/AppText';
import { MonthGrid } from '../../../shared/components/calendar/MonthGrid';
import { Panel } from '../../../shared/components/layout/Panel';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { SectionLabel } from '../../../shared/components/layout/Section';
import { COLUMN_STYLE } from '../../../shared/components/layout/useContentStyle';
import { useColors } from '../../../shared/design/theme';
import { sizes, spacing } from '../../../shared/design/tokens';
import { formatCount } from '../../../shared/format/phrases';
import { useFormatter } from '../../../shared/hooks/useServices';
import { useSelectDay, useSelectedDay } from '../../../shared/store/agendaStore';
import type { AgendaPeriod } from '../services/agenda.repository';
import { EMPTY_AGENDA_MESSAGE, hasEntries } from '../services/scheduleText';
import { DayTimeline } from './DayTimeline';

/** Below this width the grid takes the page's gutter, so that its cells stay 44 wide. */
const MIN_WIDTH_WITH_GUTTER = 350;

interface MonthViewProps {
  period: AgendaPeriod;
}

export function MonthView({ period: { range, schedules, operators } }: MonthViewProps) {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const { formatDay } = useFormatter();
  const selectedDay = useSelectedDay();
  const selectDay = useSelectDay();
  const selectedSchedule = schedules.find(({ day }) => day === selectedDay);
  const freeDayCount = schedules.filter(({ availability }) => availability === 'free').length;

  return (
    <ScrollColumn hasAddButton style={styles.wide}>
      <Panel isFlush style={width < MIN_WIDTH_WITH_GUTTER ? styles.narrowGrid : styles.grid}>
        <MonthGrid
          month={range.from}
          schedules={schedules}
          selectedDays={[selectedDay]}
          onPressDay={selectDay}
        />
        <AppText
          variant="strong"
          isCentered
          color={colors.tones.success.ink}
          style={styles.freeCount}
        >
          {formatCount(freeDayCount, 'free day')}
        </AppText>
      </Panel>
      {selectedSchedule && (
        <View style={styles.selectedDay}>
          <SectionLabel>{formatDay(selectedDay, 'full')}</SectionLabel>
          {hasEntries(selectedSchedule) ? (
            <DayTimeline schedule={selectedSchedule} operators={operators} />
          ) : (
            <Panel>
              <AppText isMuted>{EMPTY_AGENDA_MESSAGE}</AppText>
            </Panel>
          )}
        </View>
      )}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  wide: { maxWidth: sizes.wideColumn },
  grid: { paddingHorizontal: spacing.xs },
  narrowGrid: { marginHorizontal: -spacing.md },
  freeCount: { paddingVertical: spacing.sm },
  selectedDay: { ...COLUMN_STYLE, gap: spacing.sm },
});
