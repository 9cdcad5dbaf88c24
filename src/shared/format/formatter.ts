import {
  buildWallClock,
  getDayPart,
  getStartOfDay,
  getTimePart,
  MS_PER_MINUTE,
  SUPPORTED_DAYS,
  toMinuteIndex,
  type ClockTime,
  type Day,
  type DayRange,
  type WallClock,
} from '@guidetally/domain/calendar';
import { formatPlainAmount, toDecimalAmount, type Cents } from '@guidetally/domain/money';
import type { DeviceLocale } from '../ports';
import { memoizeByKey } from '../utils/memoize';

const DAY_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDate: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthInitial: { month: 'narrow' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayStyle = keyof typeof DAY_STYLES;

/** Wall-clock values are formatted as UTC, so that the device's zone never shifts them. */
const toUtcDate = (wallClock: WallClock) => new Date(toMinuteIndex(wallClock) * MS_PER_MINUTE);

/** Creates the functions that write dates, times and amounts in the device's locale. */
export function createFormatter(
  { languageTag, decimalSeparator, uses24HourClock }: DeviceLocale,
  currency: string,
) {
  // Building an `Intl` formatter is slow, on Android especially, so each is built on first use.
  const getDayFormat = memoizeByKey(
    (style: DayStyle) =>
      new Intl.DateTimeFormat(languageTag, {
        ...DAY_STYLES[style],
        calendar: 'gregory',
        timeZone: 'UTC',
      }),
  );
  const getTimeFormat = memoizeByKey((hour: 'numeric' | '2-digit') => {
    const clockStyle =
      uses24HourClock === null ? {} : ({ hourCycle: uses24HourClock ? 'h23' : 'h12' } as const);
    return new Intl.DateTimeFormat(languageTag, {
      ...clockStyle,
      hour,
      minute: '2-digit',
      timeZone: 'UTC',
    });
  });
  const getAmountFormat = memoizeByKey(
    (digits: number | undefined) =>
      new Intl.NumberFormat(languageTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  );
  const getFractionDigits = memoizeByKey((hasFraction: boolean) =>
    hasFraction || getAmountFormat(undefined).resolvedOptions().maximumFractionDigits !== 0 ? 2 : 0,
  );

  const formatDay = (day: Day, style: DayStyle = 'date') =>
    getDayFormat(style).format(toUtcDate(getStartOfDay(day)));

  /** A 24-hour clock pads its hour (09:00) and a 12-hour clock does not (9:00 AM). */
  const formatClockTime = memoizeByKey((time: ClockTime) => {
    const formatWith = (hour: 'numeric' | '2-digit', value: ClockTime) =>
      getTimeFormat(hour).format(toUtcDate(buildWallClock(SUPPORTED_DAYS.from, value)));
    return formatWith(formatWith('2-digit', '13:00').includes('13') ? '2-digit' : 'numeric', time);
  });

  return {
    formatDay,
    formatClockTime,
    formatWallClock: (wallClock: WallClock, style: DayStyle = 'date') =>
      `${formatDay(getDayPart(wallClock), style)}, ${formatClockTime(getTimePart(wallClock))}`,
    formatDayRange: ({ from, to }: DayRange, style: DayStyle = 'date') =>
      from === to ? formatDay(from, style) : `${formatDay(from, style)} – ${formatDay(to, style)}`,
    /** A currency with no minor unit shows decimals only where the amount has a fraction. */
    formatAmount: (cents: Cents) =>
      getAmountFormat(getFractionDigits(cents % 100 !== 0)).format(toDecimalAmount(cents)),
    /** Writes an amount as the text of an input field. */
    formatAmountInput: (cents: Cents) =>
      cents % 100 === 0
        ? String(toDecimalAmount(cents))
        : formatPlainAmount(cents, decimalSeparator === ',' ? ',' : '.'),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
