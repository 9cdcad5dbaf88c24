import { getDayPart, shiftMinutes, type WallClock } from '@guidetally/domain/calendar';
import { fromCalendarUid } from '@guidetally/domain/calendarUid';
import { mapInSlices, SLICE_SIZE, yieldToEventLoop } from '../../../../shared/utils/async';
import { deriveId } from '../deriveId';
import { assertEntryLimit } from '../entryLimit';
import { expandRule } from './expandRule';
import { toEventClock, type CalendarEvent } from './parseEvent';
import { UTC_ZONE, type CalendarZones } from './zones';

/** One dated instance of an event, in wall-clock time. `end` is exclusive. */
export interface EventOccurrence {
  id: string;
  seriesId: string | null;
  event: CalendarEvent;
  start: WallClock;
  end: WallClock;
}

interface ExpansionContext {
  zones: CalendarZones;
  horizon: WallClock;
  /** How many occurrences the file has produced so far. */
  previousCount: number;
}

async function listStarts(
  master: CalendarEvent,
  { zones, horizon, previousCount }: ExpansionContext,
): Promise<WallClock[]> {
  const { start, rules, addedTimes, excludedTimes } = master;
  const starts = [start, ...addedTimes].map((time) => toEventClock(time, start, zones));
  for (const rule of rules) {
    assertEntryLimit(previousCount + (rule.count ?? 0));
    for (const wallClock of expandRule(rule, start, zones, horizon)) {
      assertEntryLimit(previousCount + starts.length);
      if (starts.push(wallClock) % SLICE_SIZE === 0) await yieldToEventLoop();
    }
  }
  const exclusions = new Set(
    excludedTimes.map((time) =>
      time.isDate ? getDayPart(time.wallClock) : toEventClock(time, start, zones),
    ),
  );
  return starts.filter(
    (wallClock) => !exclusions.has(wallClock) && !exclusions.has(getDayPart(wallClock)),
  );
}

/** Expands the events that share `uid`: a master, and those that replace single occurrences of it. */
export async function expandEvents(
  uid: string,
  events: CalendarEvent[],
  context: ExpansionContext,
): Promise<EventOccurrence[]> {
  const { zones } = context;
  const revisions = [...events].sort((left, right) => left.sequence - right.sequence);
  const master = revisions.filter(({ replacedTime }) => !replacedTime).at(-1);

  const instances = new Map<WallClock, { event: CalendarEvent; start: WallClock }>();
  if (master)
    for (const start of await listStarts(master, context))
      instances.set(start, { event: master, start });
  for (const event of revisions) {
    const { replacedTime } = event;
    if (replacedTime)
      instances.set(toEventClock(replacedTime, (master ?? event).start, zones), {
        event,
        start: event.start.wallClock,
      });
  }

  const isRepeating =
    !master || master.rules.length + master.addedTimes.length > 0 || instances.size > 1;
  const seriesId = isRepeating ? deriveId('series', uid) : null;
  return mapInSlices([...instances], ([originalStart, { event, start }]) => {
    const toAgendaClock = (wallClock: WallClock) =>
      event.start.zone === UTC_ZONE
        ? zones.convertTime(wallClock, UTC_ZONE, zones.calendarZone)
        : wallClock;
    const id = isRepeating
      ? deriveId('event', uid, originalStart)
      : (fromCalendarUid(uid) ?? deriveId('event', uid));
    const agendaStart = toAgendaClock(start);
    return {
      id,
      seriesId,
      event,
      start: agendaStart,
      end: shiftMinutes(agendaStart, event.durationMin),
    };
  });
}
