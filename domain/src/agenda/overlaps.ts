import { listDays, type Day, type DayRange } from '../calendar';
import {
  getBusyInterval,
  getEntryDays,
  isCancelled,
  isTourTiming,
  type Entry,
  type EntryTiming,
} from './entries';

/** More than a message names. Listing every pair would be quadratic on a day with many entries. */
const MAX_OVERLAP_COUNT = 5;

export type EntriesByDay = ReadonlyMap<Day, readonly Entry[]>;

/** Lists each entry under every day of `range` on which it appears. */
export function indexEntriesByDay(entries: readonly Entry[], range: DayRange): EntriesByDay {
  const entriesByDay = new Map<Day, Entry[]>();
  for (const entry of entries) {
    const days = getEntryDays(entry);
    const from = days.from > range.from ? days.from : range.from;
    const to = days.to < range.to ? days.to : range.to;
    for (const day of listDays({ from, to })) {
      const dayEntries = entriesByDay.get(day);
      if (dayEntries) dayEntries.push(entry);
      else entriesByDay.set(day, [entry]);
    }
  }
  return entriesByDay;
}

/** Two commitments never overlap, and a cancelled tour overlaps nothing. */
export function areOverlapping(left: EntryTiming, right: EntryTiming): boolean {
  if (!isTourTiming(left) && !isTourTiming(right)) return false;
  if (isCancelled(left) || isCancelled(right)) return false;
  const leftInterval = getBusyInterval(left);
  const rightInterval = getBusyInterval(right);
  return leftInterval.start < rightInterval.end && rightInterval.start < leftInterval.end;
}

/** Returns up to `MAX_OVERLAP_COUNT` other entries that `entry` overlaps on `days`. */
export function findOverlaps(
  entry: EntryTiming,
  entriesByDay: EntriesByDay,
  days = getEntryDays(entry),
): Entry[] {
  const overlaps = new Set<Entry>();
  for (const day of listDays(days)) {
    for (const other of entriesByDay.get(day) ?? []) {
      if (other !== entry && areOverlapping(entry, other)) overlaps.add(other);
      if (overlaps.size === MAX_OVERLAP_COUNT) return [...overlaps];
    }
  }
  return [...overlaps];
}
