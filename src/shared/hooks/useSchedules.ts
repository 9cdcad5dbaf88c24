import type { DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import type { DayRange } from '@guidetally/domain/calendar';
import { useCallback } from 'react';
import type { Reader } from '../database/database';
import { findSchedules } from '../database/entry.repository';
import { useLiveQuery } from './useLiveQuery';

/** Returns the live schedule of each day in a range. */
export function useSchedules({ from, to }: DayRange): DaySchedule[] | undefined {
  return useLiveQuery(
    ['tours', 'commitments'],
    useCallback((reader: Reader) => findSchedules(reader, { from, to }), [from, to]),
  );
}
