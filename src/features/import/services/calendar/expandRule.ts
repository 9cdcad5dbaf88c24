import {
  getDayPart,
  getEndOfDay,
  SUPPORTED_DAYS,
  type WallClock,
} from '@guidetally/domain/calendar';
import ICAL from 'ical.js';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { parseEventTime, toEventClock, type EventTime } from './parseEvent';
import { toFloatingTime, type CalendarZones } from './zones';

/** More than the days between two leap days, the longest gap that a useful rule has. */
const MAX_CONSECUTIVE_MISSES = 3000;

/** ical.js searches without end when a rule, such as daily on 30 February, never matches. */
class BoundedRecurIterator extends ICAL.RecurIterator {
  private missCount = 0;

  override check_contracting_rules(): boolean {
    const isMatch = super.check_contracting_rules();
    this.missCount = isMatch ? 0 : this.missCount + 1;
    if (this.missCount > MAX_CONSECUTIVE_MISSES)
      throw new UserFacingError('The event’s repeat rule matches no date.');
    return isMatch;
  }
}

/** Yields a rule's starts on the event's own clock. An endless rule stops at `horizon`. */
export function* expandRule(
  rule: ICAL.Recur,
  start: EventTime,
  zones: CalendarZones,
  horizon: WallClock,
): Generator<WallClock> {
  let lastStart = rule.isFinite() ? getEndOfDay(SUPPORTED_DAYS.to) : horizon;
  if (rule.until) {
    const until = parseEventTime(rule.until.toString());
    const untilClock = until.isDate
      ? getEndOfDay(getDayPart(until.wallClock))
      : toEventClock(until, start, zones);
    if (untilClock < lastStart) lastStart = untilClock;
  }

  // The rule runs on floating time, so UNTIL, which is usually UTC, is applied above instead.
  const floatingRule = rule.clone();
  floatingRule.until = null;
  const iterator = new BoundedRecurIterator({
    rule: floatingRule,
    dtstart: toFloatingTime(start.wallClock),
  });
  for (let time = iterator.next(); time; time = iterator.next()) {
    const wallClock = time.toString().slice(0, 16);
    if (wallClock > lastStart) return;
    yield wallClock;
  }
}
