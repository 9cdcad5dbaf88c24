import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { getDay } from 'date-fns/getDay';
import { startOfWeek } from 'date-fns/startOfWeek';
import { LIMITS } from './limits';

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export type Day = string;
/** A time of day, `HH:mm`, with no time zone. */
export type ClockTime = string;
/** A date and time, `YYYY-MM-DDTHH:mm`, with no time zone. Sorts chronologically as text. */
export type WallClock = string;
export type WeekStart = 'mon' | 'sun';

/** An inclusive range of days. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const MINUTES_PER_DAY = 1440;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
export const SUPPORTED_DAYS: DayRange = {
  from: `${LIMITS.minYear}-01-01`,
  to: `${LIMITS.maxYear}-12-31`,
};

const DAY_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

const padNumber = (value: number, length = 2) => String(value).padStart(length, '0');

/** Builds a day from its parts without validating it. `month` is 1-based. */
export function buildDay(year: number, month: number, dayOfMonth: number): Day {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(dayOfMonth)}`;
}

export const getYear = (day: Day) => Number(day.slice(0, 4));
/** Returns the 1-based month. */
export const getMonth = (day: Day) => Number(day.slice(5, 7));
export const getDayOfMonth = (day: Day) => Number(day.slice(8, 10));
export const getDayPart = (wallClock: WallClock): Day => wallClock.slice(0, 10);
export const getTimePart = (wallClock: WallClock): ClockTime => wallClock.slice(11);
export const buildWallClock = (day: Day, time: ClockTime): WallClock => `${day}T${time}`;
export const getStartOfDay = (day: Day) => buildWallClock(day, '00:00');
export const getEndOfDay = (day: Day) => buildWallClock(day, '23:59');
export const isClockTime = (text: string) => CLOCK_TIME_PATTERN.test(text);
const isDayInRange = (day: Day, range: DayRange) => day >= range.from && day <= range.to;

/** True when `text` is an existing date within the supported years. */
export function isSupportedDay(text: string): boolean {
  if (!DAY_PATTERN.test(text) || !isDayInRange(text, SUPPORTED_DAYS)) return false;
  const dayOfMonth = getDayOfMonth(text);
  return dayOfMonth <= 28 || dayOfMonth <= getDayOfMonth(getMonthRange(text).to);
}

/** Returns local noon of `day`, which no daylight-saving change moves to another date. */
function toLocalNoon(day: Day): Date {
  return new Date(getYear(day), getMonth(day) - 1, getDayOfMonth(day), 12);
}

function toLocalDay(date: Date): Day {
  return buildDay(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Reads an instant on the clock of the current time zone. */
export function toWallClock(instant: Date): WallClock {
  const time = toClockTime(instant.getHours() * 60 + instant.getMinutes());
  return buildWallClock(toLocalDay(instant), time);
}

/** Returns the instant at which the current time zone's clock shows `wallClock`. */
export function toLocalInstant(wallClock: WallClock): Date {
  const instant = toLocalNoon(getDayPart(wallClock));
  instant.setHours(0, toMinuteOfDay(getTimePart(wallClock)));
  return instant;
}

export function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

/** Converts minutes since midnight to a time; 1440 wraps to `00:00`. */
export function toClockTime(minuteOfDay: number): ClockTime {
  return `${padNumber(Math.floor(minuteOfDay / 60) % 24)}:${padNumber(minuteOfDay % 60)}`;
}

/** Counts wall-clock minutes since 1970-01-01T00:00, with 1440 minutes in every day. */
export function toMinuteIndex(wallClock: WallClock): number {
  const midnight = Date.UTC(getYear(wallClock), getMonth(wallClock) - 1, getDayOfMonth(wallClock));
  return midnight / MS_PER_MINUTE + toMinuteOfDay(getTimePart(wallClock));
}

/** The inverse of `toMinuteIndex`. */
function fromMinuteIndex(minuteIndex: number): WallClock {
  const date = new Date(minuteIndex * MS_PER_MINUTE);
  const day = buildDay(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate());
  return buildWallClock(day, toClockTime(date.getUTCHours() * 60 + date.getUTCMinutes()));
}

export function shiftMinutes(wallClock: WallClock, minuteCount: number): WallClock {
  return fromMinuteIndex(toMinuteIndex(wallClock) + minuteCount);
}

export function shiftDays(day: Day, dayCount: number): Day {
  return getDayPart(shiftMinutes(getStartOfDay(day), dayCount * MINUTES_PER_DAY));
}

/** Moves by whole months, clamping to the last day of a shorter month. */
export function shiftMonths(day: Day, monthCount: number): Day {
  return toLocalDay(addMonths(toLocalNoon(day), monthCount));
}

export function clampToSupportedDays(day: Day): Day {
  if (day < SUPPORTED_DAYS.from) return SUPPORTED_DAYS.from;
  return day > SUPPORTED_DAYS.to ? SUPPORTED_DAYS.to : day;
}

export function countMinutesBetween(from: WallClock, to: WallClock): number {
  return toMinuteIndex(to) - toMinuteIndex(from);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: Day, to: Day): number {
  return countMinutesBetween(getStartOfDay(from), getStartOfDay(to)) / MINUTES_PER_DAY;
}

export function listDays({ from, to }: DayRange): Day[] {
  const length = Math.max(0, countDaysBetween(from, to) + 1);
  return Array.from({ length }, (_, index) => shiftDays(from, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(day: Day): number {
  return getDay(toLocalNoon(day));
}

export function getWeekRange(day: Day, weekStart: WeekStart): DayRange {
  const weekStartsOn = weekStart === 'mon' ? 1 : 0;
  const from = toLocalDay(startOfWeek(toLocalNoon(day), { weekStartsOn }));
  return { from, to: shiftDays(from, 6) };
}

export function getMonthRange(day: Day): DayRange {
  const from = buildDay(getYear(day), getMonth(day), 1);
  return { from, to: toLocalDay(endOfMonth(toLocalNoon(from))) };
}

/** Returns the month of `day`, extended to whole weeks. */
export function getMonthGridRange(day: Day, weekStart: WeekStart): DayRange {
  const { from, to } = getMonthRange(day);
  return { from: getWeekRange(from, weekStart).from, to: getWeekRange(to, weekStart).to };
}

export function getYearRange(day: Day): DayRange {
  return { from: buildDay(getYear(day), 1, 1), to: buildDay(getYear(day), 12, 31) };
}
