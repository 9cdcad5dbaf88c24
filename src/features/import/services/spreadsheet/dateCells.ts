import {
  buildDay,
  isSupportedDay,
  shiftDays,
  SUPPORTED_DAYS,
  type Day,
} from '@guidetally/domain/calendar';
import { foldText, narrowFullWidth } from '@guidetally/domain/text';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** How each month's name starts in English, German, French, Italian, Spanish and Portuguese. */
const MONTH_PREFIXES = [
  /^(jan|gen|ene)/,
  /^(feb|fev)/,
  /^(mar|mrz)/,
  /^(apr|avr|abr)/,
  /^(may|mai|mag)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott|out)/,
  /^nov/,
  /^(dec|dez|dic)/,
];
/** A spreadsheet's day number for 1970-01-01. */
const SERIAL_OF_EPOCH = 25_569;
const TRAILING_TIME =
  /(?:T|\s)(\d{1,2}:\d\d(?::\d\d)?(?:\s?[ap]\.?m\.?)?)(?:\.\d+)?(?:Z|[+-]\d\d:?\d\d)?$/i;

/** Returns the time in a cell that holds both a date and a time. */
export function extractTimeText(cell: string): string | undefined {
  return TRAILING_TIME.exec(cell)?.[1];
}

function toDay(yearText: string, month: number, dayOfMonth: number): Day | null {
  const century = Number(yearText) < 70 ? '20' : '19';
  const day = buildDay(
    Number(yearText.length === 2 ? century + yearText : yearText),
    month,
    dayOfMonth,
  );
  return isSupportedDay(day) ? day : null;
}

/** Reads a date in any usual spelling. `order` decides only numeric dates that end in the year. */
export function parseDateCell(cell: string, order: DateOrder): Day | null {
  const text = foldText(narrowFullWidth(cell).trim().replace(TRAILING_TIME, '')).replace(
    /^(\d{4})(\d\d)(\d\d)$/,
    '$1-$2-$3',
  );
  if (/^\d{5}$/.test(text)) {
    const day = shiftDays(SUPPORTED_DAYS.from, Number(text) - SERIAL_OF_EPOCH);
    return isSupportedDay(day) ? day : null;
  }

  const [first = '', second = '', third, ...surplus] = text.match(/\d+/g) ?? [];
  if (second === '' || surplus.length > 0) return null;
  if (third === undefined) {
    // The last month-like word counts, because a leading weekday ("mardi") can look like one.
    const months = (text.match(/[a-z]+/g) ?? []).map(
      (word) => MONTH_PREFIXES.findIndex((prefix) => prefix.test(word)) + 1,
    );
    const month = months.filter(Boolean).at(-1) ?? 0;
    return first.length === 4
      ? toDay(first, month, Number(second))
      : toDay(second, month, Number(first));
  }
  if (first.length === 4) return toDay(first, Number(second), Number(third));
  return order === 'dayFirst'
    ? toDay(third, Number(second), Number(first))
    : toDay(third, Number(first), Number(second));
}

/** Infers a column's order from the dates that fit only one, or returns a date that stays ambiguous. */
export function inferDateOrder(
  cells: readonly string[],
): { order: DateOrder } | { example: string } {
  const provenOrders = new Set<DateOrder>();
  let example: string | undefined;
  for (const cell of new Set(cells)) {
    const dayFirst = parseDateCell(cell, 'dayFirst');
    const monthFirst = parseDateCell(cell, 'monthFirst');
    if (dayFirst === monthFirst) continue;
    example ??= cell;
    if (!dayFirst || !monthFirst) provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const [order = 'dayFirst'] = provenOrders;
  return example === undefined || provenOrders.size === 1 ? { order } : { example };
}
