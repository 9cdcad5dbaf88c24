import {
  countDaysBetween,
  getDayPart,
  getWeekday,
  isSupportedDay,
  MINUTES_PER_DAY,
  shiftDays,
  shiftMinutes,
  type Day,
} from '../calendar';
import { pickChangedFields } from '../collections';
import { LIMITS } from '../limits';
import { calculateCancellationFee, findFeePercent } from '../pay';
import { NO_PAYMENT } from '../records/defaults';
import type { CommitmentFields, TourFields } from '../records/types';
import { isTourTiming, type EntryTiming, type Interval } from './entries';

export type RepeatMode = 'once' | 'weekdays' | 'run' | 'picked';

export interface RepeatRule {
  mode: RepeatMode;
  /** For `weekdays`: 0 is Sunday. */
  weekdays: number[];
  /** For `weekdays` and `run`: the last day, inclusive. */
  until: Day;
  /** For `picked`. */
  pickedDays: Day[];
  skipsClashes: boolean;
}

export type SeriesExpansion = { days: Day[] } | { error: string };

function listRepeatDays(firstDay: Day, { mode, weekdays, until, pickedDays }: RepeatRule): Day[] {
  if (mode === 'once') return [firstDay];
  if (mode === 'picked') return [...pickedDays].sort();
  const days: Day[] = [];
  for (
    let day = firstDay;
    day <= until && days.length <= LIMITS.seriesLength;
    day = shiftDays(day, 1)
  ) {
    if (mode === 'run' || weekdays.includes(getWeekday(day))) days.push(day);
  }
  return days;
}

/** Lists the days of a series that starts no earlier than `firstDay`, or says why it has none. */
export function expandRepeatRule(firstDay: Day, rule: RepeatRule): SeriesExpansion {
  if (rule.mode === 'weekdays' && rule.weekdays.length === 0)
    return { error: 'Choose at least one weekday.' };
  const hasLastDay = rule.mode === 'weekdays' || rule.mode === 'run';
  if (hasLastDay && (!isSupportedDay(rule.until) || rule.until < firstDay)) {
    return { error: 'Choose a last day on or after the first.' };
  }
  const days = listRepeatDays(firstDay, rule);
  if (days.length === 0) return { error: 'Choose at least one date.' };
  if (days.length > LIMITS.seriesLength)
    return { error: `Choose at most ${LIMITS.seriesLength} dates.` };
  return { days };
}

/** Moves an interval so that it starts on `day`, keeping its clock times and its length. */
function moveIntervalToDay({ start, end }: Interval, day: Day): Interval {
  const offsetMin = countDaysBetween(getDayPart(start), day) * MINUTES_PER_DAY;
  return { start: shiftMinutes(start, offsetMin), end: shiftMinutes(end, offsetMin) };
}

export function moveEntryToDay<Fields extends EntryTiming>(entry: Fields, day: Day): Fields {
  return isTourTiming(entry)
    ? { ...entry, date: day }
    : { ...entry, ...moveIntervalToDay(entry, day) };
}

/**
 * Returns what an edit of one tour changes in a later tour of its series: the edited fields apart
 * from payments. A new date moves each tour by the same number of days.
 */
export function getLaterTourChanges(
  original: TourFields,
  edited: TourFields,
  later: TourFields,
): Partial<TourFields> {
  const changes = pickChangedFields<TourFields>(
    { ...original, ...NO_PAYMENT },
    { ...edited, ...NO_PAYMENT },
  );
  if (changes.date)
    changes.date = shiftDays(later.date, countDaysBetween(original.date, edited.date));
  const feePercent = findFeePercent(edited);
  if (changes.cancellationFee && feePercent !== undefined) {
    changes.cancellationFee = calculateCancellationFee({ ...later, ...changes }, feePercent);
  }
  return changes;
}

/** Returns what an edit of one commitment changes in a later one. The period moves as a whole. */
export function getLaterCommitmentChanges(
  original: CommitmentFields,
  edited: CommitmentFields,
  later: CommitmentFields,
): Partial<CommitmentFields> {
  const changes = pickChangedFields(original, edited);
  if (!('start' in changes || 'end' in changes || 'allDay' in changes)) return changes;
  const offsetDays = countDaysBetween(getDayPart(original.start), getDayPart(edited.start));
  const laterDay = shiftDays(getDayPart(later.start), offsetDays);
  return { ...changes, allDay: edited.allDay, ...moveIntervalToDay(edited, laterDay) };
}
