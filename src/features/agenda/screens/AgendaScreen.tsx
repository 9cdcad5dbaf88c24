import { useCallback, useState } from 'react';
import { AddButton } from '../../../shared/components/AddButton';
import type { Choice } from '../../../shared/components/ChoicePills';
import { HeaderSegments } from '../../../shared/components/HeaderSegments';
import { Page } from '../../../shared/components/layout/Page';
import { SwipePager } from '../../../shared/components/SwipePager';
import type { Reader } from '../../../shared/database/database';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useNow } from '../../../shared/hooks/useNow';
import { useSettings, useSyncStatus } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { useSelectDay, useSelectedDay } from '../../../shared/store/agendaStore';
import { AddSheet } from '../components/AddSheet';
import { DayView } from '../components/DayView';
import { FirstSyncProgress } from '../components/FirstSyncProgress';
import { MonthView } from '../components/MonthView';
import { PeriodBar } from '../components/PeriodBar';
import { WeekView } from '../components/WeekView';
import { findAgendaPeriod } from '../services/agenda.repository';
import { getPeriodRange, shiftPeriod, type AgendaView } from '../services/period';

const VIEW_CHOICES: Choice<AgendaView>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
];

export function AgendaScreen() {
  const navigation = useAppNavigation();
  const now = useNow();
  const selectedDay = useSelectedDay();
  const selectDay = useSelectDay();
  const [view, setView] = useState<AgendaView>('day');
  const [isAdding, setIsAdding] = useState(false);
  const isFirstSync = useSyncStatus((status) => status.lastSyncAt === null && !status.problem);

  const { from, to } = getPeriodRange(view, selectedDay, useSettings().weekStart);
  const period = useLiveQuery(
    ['tours', 'commitments', 'operators'],
    useCallback(
      (reader: Reader) => findAgendaPeriod(reader, view, { from, to }, now),
      [view, from, to, now],
    ),
  );

  const stepPeriod = (direction: -1 | 1) => selectDay(shiftPeriod(view, selectedDay, direction));
  const openAddSheet = () => setIsAdding(true);

  function openDay(day: string) {
    selectDay(day);
    setView('day');
  }

  return (
    <Page
      title="Agenda"
      actions={[
        {
          icon: 'calendar-check-outline',
          label: 'Free days',
          onPress: () => navigation.navigate('FreeDays'),
        },
        { icon: 'magnify', label: 'Search', onPress: () => navigation.navigate('Search') },
      ]}
      headerContent={<HeaderSegments choices={VIEW_CHOICES} selected={view} onSelect={setView} />}
    >
      <PeriodBar view={view} range={{ from, to }} onStep={stepPeriod} />
      {isFirstSync ? (
        <FirstSyncProgress />
      ) : (
        <SwipePager onStep={stepPeriod}>
          {period?.view === 'day' && (
            <DayView key={period.range.from} period={period} onAdd={openAddSheet} />
          )}
          {period?.view === 'week' && <WeekView period={period} onOpenDay={openDay} />}
          {period?.view === 'month' && <MonthView period={period} />}
        </SwipePager>
      )}
      <AddButton label="Add" onPress={openAddSheet} />
      {isAdding && <AddSheet day={selectedDay} onDismiss={() => setIsAdding(false)} />}
    </Page>
  );
}
