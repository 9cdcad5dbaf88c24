import { z } from 'zod';
import { getDayPart, getTimePart, isClockTime, isSupportedDay } from '../calendar';
import { LIMITS } from '../limits';
import { AMOUNT_ERROR_MESSAGES, toCents, toDecimalAmount, type Cents } from '../money';

/** NUL or an unpaired surrogate, which PostgreSQL cannot store as text. */
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const ISO_INSTANT_LENGTH = '1970-01-01T00:00:00.000Z'.length;
const DAY_MESSAGE = `Enter a date from ${LIMITS.minYear} to ${LIMITS.maxYear}.`;

/** Counts code points, so that an emoji is one character. */
export function isWithinLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return true;
  return text.length <= maxLength * 2 && Array.from(text).length <= maxLength;
}

function findTextError(text: string, maxLength: number, requiredMessage?: string) {
  if (requiredMessage && text.trim() === '') return requiredMessage;
  if (!isWithinLength(text, maxLength)) {
    return `Use at most ${maxLength.toLocaleString('en')} characters.`;
  }
  return UNSTORABLE_CHARACTER.test(text) ? 'Remove the character that can’t be saved.' : undefined;
}

/** Text of at most `maxLength` characters. With `requiredMessage`, blank text is an error. */
export function createTextSchema(maxLength: number, requiredMessage?: string) {
  return z.string().check(({ value, issues }) => {
    const message = findTextError(value, maxLength, requiredMessage);
    if (message) issues.push({ code: 'custom', message, input: value, continue: true });
  });
}

export function createIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.number(message).int(message).min(min, message).max(max, message);
}

/** Reads a decimal wire amount into hundredths. */
export function createWireAmountSchema(maxCents: Cents = LIMITS.typedAmount) {
  return z
    .number()
    .min(0, AMOUNT_ERROR_MESSAGES.negative)
    .max(toDecimalAmount(maxCents), AMOUNT_ERROR_MESSAGES.tooLarge)
    .refine(
      (amount) => Math.abs(amount - toDecimalAmount(toCents(amount))) < 1e-7,
      AMOUNT_ERROR_MESSAGES.precision,
    )
    .overwrite(toCents);
}

export const idSchema = z
  .string()
  .regex(
    new RegExp(`^[A-Za-z0-9_-]{1,${LIMITS.idLength}}$`),
    `Expected 1 to ${LIMITS.idLength} letters, digits, "-" or "_".`,
  );
export const lineSchema = createTextSchema(LIMITS.lineLength);
export const notesSchema = createTextSchema(LIMITS.notesLength);
export const daySchema = z.string().refine(isSupportedDay, DAY_MESSAGE);
export const clockTimeSchema = z.string().refine(isClockTime, 'Enter a time.');
export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/, 'Expected a colour as #RRGGBB.');

export const wallClockSchema = z
  .string()
  .refine(
    (text) =>
      text[10] === 'T' && isSupportedDay(getDayPart(text)) && isClockTime(getTimePart(text)),
    `Expected YYYY-MM-DDTHH:mm with no time zone, from ${LIMITS.minYear} to ${LIMITS.maxYear}.`,
  );

function toCanonicalInstant(text: string): string {
  if (text.length === ISO_INSTANT_LENGTH && text.endsWith('Z')) return text;
  return new Date(text).toJSON() ?? text;
}

/** An ISO 8601 instant, normalised to UTC with milliseconds so that instants compare as text. */
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true, error: 'Expected an ISO 8601 time with a zone.' })
  .overwrite(toCanonicalInstant)
  .refine((instant) => instant >= '1970' && instant < '9999', 'Expected a year from 1970 to 9998.');
