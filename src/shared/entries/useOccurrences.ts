import type { EntryTiming } from '@guidetally/domain/agenda/entries';
import type { Day } from '@guidetally/domain/calendar';
import { useCallback } from 'react';
import type { Reader } from '../database/database';
import { useLiveQuery } from '../hooks/useLiveQuery';
import { planOccurrences, type Occurrence } from './series.service';

/** Returns what an unsaved entry would overlap on each of `days`, live. */
export function useOccurrences(timing: EntryTiming, days: Day[]): Occurrence<EntryTiming>[] {
  // Compared as JSON, because a form rebuilds both values on every keystroke.
  const planJson = JSON.stringify([timing, days]);
  const query = useCallback(
    (reader: Reader) => planOccurrences(reader, ...(JSON.parse(planJson) as [EntryTiming, Day[]])),
    [planJson],
  );
  return useLiveQuery(['tours', 'commitments'], query) ?? [];
}
