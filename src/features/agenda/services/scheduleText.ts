import type { DaySchedule, ScheduleItem } from '@guidetally/domain/agenda/daySchedule';
import {
  getEntryDays,
  getEntryTitle,
  getInterval,
  isAllDay,
  type Entry,
} from '@guidetally/domain/agenda/entries';
import { getTimePart, type Day } from '@guidetally/domain/calendar';
import type { Formatter } from '../../../shared/format/formatter';
import { listOverlapNames } from '../../../shared/format/phrases';

export const EMPTY_AGENDA_MESSAGE = 'No entries – add a tour or template.';

export function hasEntries({ allDayItems, timedItems }: DaySchedule): boolean {
  return allDayItems.length + timedItems.length > 0;
}

/** Says which part of `day` an entry takes. */
export function describeTimeOnDay(
  { formatClockTime, formatDayRange }: Formatter,
  entry: Entry,
  day: Day,
): string {
  const days = getEntryDays(entry);
  if (isAllDay(entry)) return days.from === days.to ? 'All day' : formatDayRange(days, 'dayMonth');
  const { start, end } = getInterval(entry);
  const startTime = formatClockTime(getTimePart(start));
  const endTime = formatClockTime(getTimePart(end));
  if (days.from === days.to) return `${startTime} – ${endTime}`;
  if (day === days.to) return `until ${endTime}`;
  if (day !== days.from) return 'All day';
  return 'meetingTime' in entry ? `${startTime} until ${endTime}` : `from ${startTime}`;
}

/** Names what an item overlaps, or returns empty text. */
export function describeOverlaps({ overlaps }: ScheduleItem): string {
  return overlaps.length === 0
    ? ''
    : `Overlaps ${listOverlapNames(overlaps.map(getEntryTitle), 2)}`;
}
