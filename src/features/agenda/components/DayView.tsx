import { EmptyCard } from '../../../shared/components/EmptyCard';
import { ScrollColumn } from '../../../shared/components/layout/ScrollColumn';
import { useToday } from '../../../shared/hooks/useNow';
import type { AgendaPeriod } from '../services/agenda.repository';
import { EMPTY_AGENDA_MESSAGE, hasEntries } from '../services/scheduleText';
import { DayTimeline } from './DayTimeline';
import { NextTourCard } from './NextTourCard';

interface DayViewProps {
  period: AgendaPeriod;
  onAdd: () => void;
}

export function DayView({
  period: {
    schedules: [schedule],
    operators,
    nextTour,
  },
  onAdd,
}: DayViewProps) {
  const today = useToday();
  if (!schedule) return null;
  return (
    <ScrollColumn hasAddButton>
      {schedule.day === today && nextTour && (
        <NextTourCard tour={nextTour} operator={operators.get(nextTour.operatorId)} />
      )}
      {hasEntries(schedule) ? (
        <DayTimeline schedule={schedule} operators={operators} />
      ) : (
        <EmptyCard
          icon="calendar-blank-outline"
          message={EMPTY_AGENDA_MESSAGE}
          action={{ label: 'Plan this day', onPress: onAdd }}
        />
      )}
    </ScrollColumn>
  );
}
