import {
  buildWallClock,
  getDayPart,
  getStartOfDay,
  shiftDays,
  shiftMinutes,
  type DayRange,
  type WallClock,
} from '../calendar';
import type {
  Commitment,
  CommitmentFields,
  CommitmentType,
  Tour,
  TourFields,
} from '../records/types';

/** A half-open interval of wall-clock time. */
export interface Interval {
  start: WallClock;
  end: WallClock;
}

/** Anything that appears in the agenda. */
export type Entry = Tour | Commitment;

export type TourTiming = Pick<TourFields, 'date' | 'meetingTime' | 'durationMin' | 'bookingStatus'>;
export type CommitmentTiming = Pick<CommitmentFields, 'type' | 'allDay' | 'start' | 'end'>;
/** The fields that place an entry in time. An unsaved form has these too. */
export type EntryTiming = TourTiming | CommitmentTiming;

const DEFAULT_COMMITMENT_TITLES: Record<CommitmentType, string> = {
  rest: 'Rest day',
  travel: 'Travel',
  personal: 'Personal',
};

export function getCommitmentTitle({
  title,
  type,
}: Pick<CommitmentFields, 'title' | 'type'>): string {
  return title.trim() || DEFAULT_COMMITMENT_TITLES[type];
}

export function getEntryTitle(entry: Entry): string {
  return 'type' in entry ? getCommitmentTitle(entry) : entry.title;
}

export function isTourTiming(entry: EntryTiming): entry is TourTiming {
  return 'meetingTime' in entry;
}

export const isCancelled = (entry: EntryTiming) =>
  isTourTiming(entry) && entry.bookingStatus === 'cancelled';
export const isTentative = (entry: EntryTiming) =>
  isTourTiming(entry) && entry.bookingStatus === 'tentative';
export const isRestEntry = (entry: EntryTiming) => !isTourTiming(entry) && entry.type === 'rest';
export const isAllDay = (entry: EntryTiming) => !isTourTiming(entry) && entry.allDay;

export function getTourStart(tour: Pick<TourFields, 'date' | 'meetingTime'>): WallClock {
  return buildWallClock(tour.date, tour.meetingTime);
}

export function getInterval(entry: EntryTiming): Interval {
  if (!isTourTiming(entry)) return { start: entry.start, end: entry.end };
  const start = getTourStart(entry);
  return { start, end: shiftMinutes(start, entry.durationMin) };
}

/** Returns the days on which an entry appears. A timed entry that ends at midnight stops before it. */
export function getEntryDays(entry: EntryTiming): DayRange {
  const { start, end } = getInterval(entry);
  const lastMinute = isAllDay(entry) || end === start ? end : shiftMinutes(end, -1);
  return { from: getDayPart(start), to: getDayPart(lastMinute) };
}

/** Returns the time that an entry keeps busy. Rest and all-day entries take their days whole. */
export function getBusyInterval(entry: EntryTiming): Interval {
  if (!isAllDay(entry) && !isRestEntry(entry)) return getInterval(entry);
  const { from, to } = getEntryDays(entry);
  return { start: getStartOfDay(from), end: getStartOfDay(shiftDays(to, 1)) };
}
