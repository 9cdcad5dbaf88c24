import {
  countMinutesBetween,
  getStartOfDay,
  listDays,
  MINUTES_PER_DAY,
  shiftDays,
  type Day,
  type DayRange,
} from '../calendar';
import { compareStrings } from '../collections';
import {
  getEntryDays,
  getInterval,
  isAllDay,
  isCancelled,
  isRestEntry,
  isTourTiming,
  type Entry,
} from './entries';
import { findOverlaps, indexEntriesByDay, type EntriesByDay } from './overlaps';

/** The minute that divides a morning from an afternoon: 13:00. */
const MIDDAY_MINUTE = 13 * 60;

/** Minutes since the midnight that starts a day. */
export interface MinuteRange {
  startMinute: number;
  endMinute: number;
}

/** The part of an entry that falls on one day. */
export interface ScheduleItem extends MinuteRange {
  entry: Entry;
  overlaps: Entry[];
}

export type Availability = 'free' | 'morningFree' | 'afternoonFree' | 'busy';

export interface DaySchedule {
  day: Day;
  allDayItems: ScheduleItem[];
  /** In time order. */
  timedItems: ScheduleItem[];
  hasRest: boolean;
  availability: Availability;
}

/** Returns `range` with a day on each side, where a tour that passes midnight can overlap. */
export function padRange({ from, to }: DayRange): DayRange {
  return { from: shiftDays(from, -1), to: shiftDays(to, 1) };
}

function buildItem(entry: Entry, day: Day, entriesByDay: EntriesByDay): ScheduleItem {
  const { start, end } = getInterval(entry);
  const midnight = getStartOfDay(day);
  // A long commitment is marked only on the days on which a tour collides with it.
  const overlapDays = isTourTiming(entry) ? getEntryDays(entry) : { from: day, to: day };
  return {
    entry,
    startMinute: Math.max(0, countMinutesBetween(midnight, start)),
    endMinute: Math.min(MINUTES_PER_DAY, countMinutesBetween(midnight, end)),
    overlaps: findOverlaps(entry, entriesByDay, overlapDays),
  };
}

function getAvailability(items: ScheduleItem[]): Availability {
  const busyItems = items.filter(({ entry }) => !isCancelled(entry));
  if (busyItems.length === 0) return 'free';
  if (busyItems.some(({ entry }) => isAllDay(entry) || isRestEntry(entry))) return 'busy';
  if (busyItems.every(({ startMinute }) => startMinute >= MIDDAY_MINUTE)) return 'morningFree';
  return busyItems.every(({ endMinute }) => endMinute <= MIDDAY_MINUTE) ? 'afternoonFree' : 'busy';
}

function compareItems(left: ScheduleItem, right: ScheduleItem): number {
  return (
    left.startMinute - right.startMinute ||
    right.endMinute - left.endMinute ||
    compareStrings(left.entry.id, right.entry.id)
  );
}

/** Lays out each day of `range`. `entries` must cover `padRange(range)`. */
export function buildSchedules(entries: readonly Entry[], range: DayRange): DaySchedule[] {
  const entriesByDay = indexEntriesByDay(entries, padRange(range));
  return listDays(range).map((day) => {
    const items = (entriesByDay.get(day) ?? [])
      .map((entry) => buildItem(entry, day, entriesByDay))
      .sort(compareItems);
    return {
      day,
      allDayItems: items.filter(({ entry }) => isAllDay(entry)),
      timedItems: items.filter(({ entry }) => !isAllDay(entry)),
      hasRest: items.some(({ entry }) => isRestEntry(entry)),
      availability: getAvailability(items),
    };
  });
}
