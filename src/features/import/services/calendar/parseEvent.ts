import {
  countMinutesBetween,
  getDayPart,
  getStartOfDay,
  MINUTES_PER_DAY,
  type WallClock,
} from '@guidetally/domain/calendar';
import { BOOKING_STATUSES } from '@guidetally/domain/records/schemas';
import type { BookingStatus } from '@guidetally/domain/records/types';
import ICAL from 'ical.js';
import { z } from 'zod';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { UTC_ZONE, type CalendarZones } from './zones';

/** A date or time as the file states it. A floating time has no zone. */
export interface EventTime {
  wallClock: WallClock;
  zone: string | undefined;
  isDate: boolean;
}

export interface CalendarEvent {
  lineNumber: number;
  uid: string;
  sequence: number;
  title: string;
  location: string;
  description: string;
  category: string;
  bookingStatus: BookingStatus;
  start: EventTime;
  durationMin: number;
  rules: ICAL.Recur[];
  addedTimes: EventTime[];
  excludedTimes: EventTime[];
  /** The occurrence of a repeating event that this event replaces. */
  replacedTime: EventTime | undefined;
}

const localTimeSchema = z.iso.datetime({ local: true });

/** Reads a jCal date, date-time or the start of a period. */
export function parseEventTime(value: unknown, zone?: string): EventTime {
  const text = String(Array.isArray(value) ? value[0] : value);
  const isDate = !/T\d/.test(text);
  const wallClock = isDate ? getStartOfDay(getDayPart(text)) : text.slice(0, 16);
  if (!localTimeSchema.safeParse(`${wallClock}:00`).success)
    throw new UserFacingError('The event has a date that does not exist.');
  if (isDate) return { wallClock, isDate, zone: undefined };
  return { wallClock, isDate, zone: text.endsWith('Z') ? UTC_ZONE : zone };
}

/** Expresses `time` on the clock of an event's `start`, or as a day if that is a date. */
export function toEventClock(time: EventTime, start: EventTime, zones: CalendarZones): WallClock {
  const needsConversion =
    start.zone === undefined ? time.zone === UTC_ZONE : time.zone !== undefined;
  const wallClock = needsConversion
    ? zones.convertTime(time.wallClock, time.zone, start.zone ?? zones.calendarZone)
    : time.wallClock;
  return start.isDate ? getStartOfDay(getDayPart(wallClock)) : wallClock;
}

function readTimes(component: ICAL.Component, name: string): EventTime[] {
  return component.getAllProperties(name).flatMap((property) => {
    const [, parameters, , ...values] = property.toJSON() as [
      string,
      { tzid?: string },
      string,
      ...unknown[],
    ];
    return values.map((value) => parseEventTime(value, parameters.tzid));
  });
}

function readDurationMin(
  component: ICAL.Component,
  start: EventTime,
  zones: CalendarZones,
): number {
  const [end] = readTimes(component, 'dtend');
  if (end) return countMinutesBetween(start.wallClock, toEventClock(end, start, zones));
  const duration = component.getFirstPropertyValue('duration');
  return duration instanceof ICAL.Duration ? Math.round(duration.toSeconds() / 60) : 0;
}

/** Parses the text of one VEVENT. */
export function parseEvent(text: string, lineNumber: number, zones: CalendarZones): CalendarEvent {
  const component = ICAL.Component.fromString(text);
  function readText(name: string): string {
    const value = component.getFirstPropertyValue(name);
    return typeof value === 'string' ? value.trim() : '';
  }

  const [statedStart] = readTimes(component, 'dtstart');
  if (!statedStart) throw new UserFacingError('The event has no start.');
  // Outlook can write an all-day event as midnight to midnight, with this flag.
  const isFlaggedAllDay =
    readText('x-microsoft-cdo-alldayevent') === 'TRUE' && statedStart.wallClock.endsWith('T00:00');
  const start = isFlaggedAllDay ? parseEventTime(getDayPart(statedStart.wallClock)) : statedStart;
  const durationMin = readDurationMin(component, start, zones);
  if (durationMin < 0) throw new UserFacingError('The event ends before it starts.');

  const title = readText('summary').replace(/\s+/g, ' ') || 'Untitled';
  return {
    lineNumber,
    uid: readText('uid') || `${start.wallClock} ${title}`,
    sequence: Number(component.getFirstPropertyValue('sequence')),
    title,
    location: readText('location').replace(/\s*\n\s*/g, ', '),
    description: readText('description'),
    category: readText('categories').toLowerCase(),
    bookingStatus:
      BOOKING_STATUSES.find((status) => status === readText('status').toLowerCase()) ?? 'confirmed',
    start,
    durationMin: start.isDate ? Math.max(MINUTES_PER_DAY, durationMin) : durationMin,
    rules: component
      .getAllProperties('rrule')
      .map((property) => property.getFirstValue() as ICAL.Recur),
    addedTimes: readTimes(component, 'rdate'),
    excludedTimes: readTimes(component, 'exdate'),
    replacedTime: readTimes(component, 'recurrence-id')[0],
  };
}
