import {
  getEntryDays,
  getInterval,
  isAllDay,
  type EntryTiming,
} from '@guidetally/domain/agenda/entries';
import { getDayPart, getTimePart } from '@guidetally/domain/calendar';
import type { Cents } from '@guidetally/domain/money';
import type { Operator, PayType, TourFields } from '@guidetally/domain/records/types';
import { PAY_TYPE_DISPLAY } from '../design/enumDisplay';
import type { Formatter } from './formatter';

/** Writes a count with its noun: "1 tour", "3 tours". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Writes a length of time: "45 min", "2 h", "1 h 30 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Joins the non-empty parts of a one-line summary. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function getOperatorName(operator: Pick<Operator, 'name'> | undefined): string {
  return operator?.name ?? 'Unknown operator';
}

export function describeRate(format: Formatter, payType: PayType, payRate: Cents): string {
  return `${format.formatAmount(payRate)} ${PAY_TYPE_DISPLAY[payType].rateSuffix}`;
}

/** Shows how a tour's pay comes about: "€15.00 × 12 participants". */
export function describePayFormula(
  format: Formatter,
  tour: Pick<TourFields, 'payType' | 'payRate' | 'participants' | 'durationMin' | 'bookingStatus'>,
): string {
  if (tour.bookingStatus === 'cancelled') return 'Cancellation fee';
  switch (tour.payType) {
    case 'fixed':
      return describeRate(format, 'fixed', tour.payRate);
    case 'perParticipant':
      return `${format.formatAmount(tour.payRate)} × ${formatCount(tour.participants, 'participant')}`;
    case 'hourly':
      return `${describeRate(format, 'hourly', tour.payRate)} × ${formatMinutes(tour.durationMin)}`;
  }
}

/** Says when an entry takes place, with its date. */
export function describeEntryTime(format: Formatter, entry: EntryTiming): string {
  if (isAllDay(entry)) return format.formatDayRange(getEntryDays(entry));
  const { start, end } = getInterval(entry);
  const endText =
    getDayPart(start) === getDayPart(end)
      ? format.formatClockTime(getTimePart(end))
      : format.formatWallClock(end);
  return `${format.formatWallClock(start)} – ${endText}`;
}

/** Lists up to `maxCount` items, and counts the rest. */
export function listFirstItems(items: readonly string[], maxCount = 3): string {
  const list = items.slice(0, maxCount).join(', ');
  return items.length > maxCount ? `${list} and ${items.length - maxCount} more` : list;
}

/** Names the first overlaps. It gives no count of the rest, since the search for them stops early. */
export function listOverlapNames(names: readonly string[], maxCount: 1 | 2 | 3): string {
  return names.slice(0, maxCount).join(', ') + (names.length > maxCount ? ' and more' : '');
}
