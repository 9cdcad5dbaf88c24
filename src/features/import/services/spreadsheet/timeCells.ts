import { toClockTime, type ClockTime } from '@guidetally/domain/calendar';
import { LIMITS } from '@guidetally/domain/limits';
import { foldText } from '@guidetally/domain/text';

const TIME = /^(\d{1,2})(?:\s?[:.,h]?\s?([0-5]\d)(?::\d\d)?)?\s*(?:([ap])\.?\s?m\.?|h|uhr)?$/i;
const HOURS_AND_MINUTES = /^(\d+)\s*(?::|h[a-z]*)\s*([0-5]?\d)(?::00|\s*m[a-z]*)?$/i;
const NUMBER_WITH_UNIT = /^(\d+(?:[.,]\d+)?)\s*([a-z']*)\.?$/i;
const HOUR_UNIT = /\b(h|hrs?|hours?|std|stunden?|or[ae]|heures?|horas?)\b/;
const MINUTE_UNIT = /\b(m|mins?|minut[a-z]*)\b|'/;

/** Reads `9:00`, `09.00`, `0900`, `9h30` or `9:00 AM`. */
export function parseTimeCell(cell: string): ClockTime | null {
  const [, hourText, minuteText = '0', meridiem] = TIME.exec(cell) ?? [];
  const hour = Number(hourText);
  if (hourText === undefined || hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour;
  return toClockTime(hourOfDay * 60 + Number(minuteText));
}

/**
 * Reads `90`, `1:30`, `1h30` or `1.5 h` as minutes. A bare number takes its unit from `header`;
 * without one, a number too small to be a tour's minutes is hours.
 */
export function parseDurationCell(cell: string, header: string): number | null {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(cell) ?? [];
  if (hours !== undefined) return Number(hours) * 60 + Number(minutes);

  const [, numberText, cellUnit] = NUMBER_WITH_UNIT.exec(cell) ?? [];
  if (numberText === undefined) return null;
  const value = Number(numberText.replace(',', '.'));
  const unit = foldText(cellUnit || header).replace(/_/g, ' ');
  if (HOUR_UNIT.test(unit)) return Math.round(value * 60);
  if (MINUTE_UNIT.test(unit)) return Math.round(value);
  return cellUnit ? null : Math.round(value < LIMITS.minDurationMin ? value * 60 : value);
}
