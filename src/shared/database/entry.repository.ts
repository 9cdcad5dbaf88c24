import { buildSchedules, padRange, type DaySchedule } from '@guidetally/domain/agenda/daySchedule';
import type { Entry } from '@guidetally/domain/agenda/entries';
import {
  getEndOfDay,
  getStartOfDay,
  shiftDays,
  type DayRange,
  type WallClock,
} from '@guidetally/domain/calendar';
import { LIMITS } from '@guidetally/domain/limits';
import type { Tour } from '@guidetally/domain/records/types';
import type { Reader } from './database';
import { selectRecords } from './record.repository';

export type EntryTable = 'tours' | 'commitments';

/** Returns the tours that start within `range`, in time order, of one operator or of all. */
export function findToursInRange(
  reader: Reader,
  { from, to }: DayRange,
  operatorId: string | null = null,
): Promise<Tour[]> {
  return selectRecords(
    reader,
    'tours',
    `WHERE deleted = 0 AND start BETWEEN ? AND ? AND operatorId = coalesce(?, operatorId)
     ORDER BY start`,
    [getStartOfDay(from), getEndOfDay(to), operatorId],
  );
}

/** Returns the next tours that start after `after` and are not cancelled. */
export function findUpcomingTours(
  reader: Reader,
  after: WallClock,
  limit: number,
): Promise<Tour[]> {
  return selectRecords(
    reader,
    'tours',
    `WHERE deleted = 0 AND start > ? AND bookingStatus != 'cancelled' ORDER BY start LIMIT ?`,
    [after, limit],
  );
}

/** Returns every entry that can appear within `range`, including those that began before it. */
export async function findEntries(reader: Reader, { from, to }: DayRange): Promise<Entry[]> {
  const [tours, commitments] = await Promise.all([
    findToursInRange(reader, { from: shiftDays(from, -1), to }),
    selectRecords(
      reader,
      'commitments',
      'WHERE deleted = 0 AND start BETWEEN ? AND ? AND finish >= ?',
      [
        getStartOfDay(shiftDays(from, -LIMITS.commitmentDays)),
        getEndOfDay(to),
        getStartOfDay(from),
      ],
    ),
  ]);
  return [...tours, ...commitments];
}

export async function findSchedules(reader: Reader, range: DayRange): Promise<DaySchedule[]> {
  return buildSchedules(await findEntries(reader, padRange(range)), range);
}

/** Returns the ids of the entries of a series that start after `start`. */
export async function findLaterSeriesIds(
  reader: Reader,
  table: EntryTable,
  seriesId: string | null,
  start: WallClock,
): Promise<string[]> {
  if (seriesId === null) return [];
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM ${table} WHERE seriesId = ? AND deleted = 0 AND start > ?`,
    [seriesId, start],
  );
  return rows.map(({ id }) => id);
}
