import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import { buildTimeline } from '@guidetally/domain/agenda/timeline';
import { getDayPart, getTimePart, toMinuteOfDay } from '@guidetally/domain/calendar';
import { isTour } from '@guidetally/domain/records/types';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../shared/design/tokens';
import { useNow } from '../../../shared/hooks/useNow';
import type { OperatorsById } from '../services/agenda.repository';
import { CommitmentCard } from './CommitmentCard';
import { GapRow, NowMark } from './timelineMarks';
import { TourCard } from './TourCard';

interface DayTimelineProps {
  schedule: DaySchedule;
  operators: OperatorsById;
}

/** One day's banners, then its entries and gaps in time order. */
export function DayTimeline({ schedule, operators }: DayTimelineProps) {
  const now = useNow();
  const { day, allDayItems } = schedule;
  const nowMinute = getDayPart(now) === day ? toMinuteOfDay(getTimePart(now)) : null;
  const rows = [
    ...allDayItems.map((item) => ({ kind: 'item' as const, ...item })),
    ...buildTimeline(schedule, nowMinute),
  ];

  return (
    <View style={styles.timeline}>
      {rows.map((row) => {
        if (row.kind === 'now') return <NowMark key="now" time={getTimePart(now)} />;
        if (row.kind === 'gap')
          return <GapRow key={`gap-${row.startMinute}`} day={day} gap={row} />;
        const { entry } = row;
        return isTour(entry) ? (
          <TourCard
            key={`tour-${entry.id}`}
            tour={entry}
            item={row}
            day={day}
            operator={operators.get(entry.operatorId)}
          />
        ) : (
          <CommitmentCard key={`commitment-${entry.id}`} commitment={entry} item={row} day={day} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: spacing.sm },
});
