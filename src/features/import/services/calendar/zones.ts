import {
  buildDay,
  buildWallClock,
  countMinutesBetween,
  MS_PER_MINUTE,
  shiftMinutes,
  toClockTime,
  toMinuteIndex,
  type WallClock,
} from '@guidetally/domain/calendar';
import ICAL from 'ical.js';
import { UserFacingError } from '../../../../shared/format/describeFailure';
import { memoizeByKey } from '../../../../shared/utils/memoize';

/** The zone of a time that ends in `Z`. */
export const UTC_ZONE = 'Z';

/** Returns the clock time that a zone shows at a UTC time. */
type ZoneClock = (utc: WallClock) => WallClock;

export interface CalendarZones {
  /** The zone in which UTC times are read. Undefined stands for the device's. */
  calendarZone: string | undefined;
  convertTime: (
    wallClock: WallClock,
    fromZone: string | undefined,
    toZone: string | undefined,
  ) => WallClock;
}

export const toFloatingTime = (wallClock: WallClock) =>
  ICAL.Time.fromDateTimeString(`${wallClock}:00`);

/** A VTIMEZONE gives offsets by local time, so a first estimate of that time is refined once. */
function createDefinedClock(timezone: ICAL.Timezone): ZoneClock {
  const applyOffset = (utc: WallClock, local: WallClock) =>
    shiftMinutes(utc, timezone.utcOffset(toFloatingTime(local)) / 60);
  return (utc) => applyOffset(utc, applyOffset(utc, utc));
}

function createSystemClock(timeZone: string | undefined): ZoneClock {
  let format: Intl.DateTimeFormat;
  try {
    format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    throw new UserFacingError(`The time zone “${timeZone}” is unknown.`);
  }
  return (utc) => {
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = format
      .format(toMinuteIndex(utc) * MS_PER_MINUTE)
      .split(/\D+/)
      .map(Number);
    return buildWallClock(buildDay(year, month, day), toClockTime(hour * 60 + minute));
  };
}

/** Reads a calendar's zones: those it defines, and otherwise the system's by name. */
export function readCalendarZones(calendar: ICAL.Component): CalendarZones {
  const timezones = calendar
    .getAllSubcomponents('vtimezone')
    .map((component) => new ICAL.Timezone(component));
  const localZones = timezones.filter(({ tzid }) => tzid !== 'UTC');
  const declaredZone = calendar.getFirstPropertyValue('x-wr-timezone');
  const soleZone = localZones.length === 1 ? localZones[0]?.tzid : undefined;

  const getClock = memoizeByKey((zone: string | undefined): ZoneClock => {
    if (zone === UTC_ZONE) return (utc) => utc;
    const timezone = timezones.find(({ tzid }) => tzid === zone);
    return timezone ? createDefinedClock(timezone) : createSystemClock(zone);
  });

  function convertToUtc(local: WallClock, zone: string | undefined): WallClock {
    const removeOffsetAt = (utc: WallClock) =>
      shiftMinutes(local, countMinutesBetween(getClock(zone)(utc), utc));
    return removeOffsetAt(removeOffsetAt(local));
  }

  return {
    calendarZone: typeof declaredZone === 'string' ? declaredZone : soleZone,
    convertTime: (wallClock, fromZone, toZone) =>
      fromZone === toZone ? wallClock : getClock(toZone)(convertToUtc(wallClock, fromZone)),
  };
}
