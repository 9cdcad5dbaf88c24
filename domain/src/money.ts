import { LIMITS } from './limits';
import { narrowFullWidth } from './text';

/** An amount of money as integer hundredths of the currency unit. */
export type Cents = number;

export type AmountError = 'empty' | 'invalid' | 'negative' | 'ambiguous' | 'precision' | 'tooLarge';
export type ParsedAmount = { cents: Cents } | { error: AmountError };

export const AMOUNT_ERROR_MESSAGES: Record<AmountError, string> = {
  empty: 'Enter an amount.',
  invalid: 'Enter an amount in figures, such as 120 or 12.50.',
  negative: 'Enter an amount of 0 or more.',
  ambiguous: 'Use at most 2 decimals, and leave out the thousands separator.',
  precision: 'Use at most 2 decimals.',
  tooLarge: 'Enter at most 99,999,999.99.',
};

const CURRENCY_MARK =
  /[A-Z]{0,3}[$¢£¤¥฿\u20A0-\u20C0\uFFE5円元]|[A-Z]{3}|[Ee]uros?|eur|usd|gbp|chf|kr\.?|Fr\.?|zł|Kč|Ft|lei/
    .source;
const SURROUNDING_CURRENCY_MARK = new RegExp(`^(?:${CURRENCY_MARK})|(?:${CURRENCY_MARK})$`);
const ZERO_CENTS_SUFFIX = /[.,][-–]+$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;
const SINGLE_GROUP = /^[1-9]\d{0,2}([.,])\d{3}$/;

function normalizeAmountText(text: string): string {
  return narrowFullWidth(text)
    .trim()
    .replace(SURROUNDING_CURRENCY_MARK, '')
    .trim()
    .replace(ZERO_CENTS_SUFFIX, '')
    .replace(/\s/g, ' ')
    .replace(/’/g, "'");
}

function splitAmountText(text: string): { units: string; fraction: string } | null {
  if (/^\d+$/.test(text) || GROUPED_INTEGER.test(text)) return { units: text, fraction: '' };
  const [, units = '', separator = '', fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (units + fraction === '' || units.includes(separator)) return null;
  return /^\d*$/.test(units) || GROUPED_INTEGER.test(units) ? { units, fraction } : null;
}

/**
 * Parses an amount typed in any common notation. `groupingSeparator` decides only the ambiguous
 * form of one separator followed by three digits, such as `1.234`.
 */
export function parseTypedAmount(typedText: string, groupingSeparator: string): ParsedAmount {
  if (typedText.trim() === '') return { error: 'empty' };
  const text = normalizeAmountText(typedText);
  if (/^[-−–].*\d/.test(text)) return { error: 'negative' };
  const singleSeparator = SINGLE_GROUP.exec(text)?.[1];
  if (singleSeparator && singleSeparator !== groupingSeparator) return { error: 'ambiguous' };

  const parts = splitAmountText(text);
  if (!parts) return { error: 'invalid' };
  if (parts.fraction.length > 2) return { error: 'precision' };
  const cents = Number(parts.units.replace(/\D/g, '') + parts.fraction.padEnd(2, '0'));
  return cents > LIMITS.typedAmount ? { error: 'tooLarge' } : { cents };
}

/** Writes a non-negative amount with two decimals and no grouping. */
export function formatPlainAmount(cents: Cents, decimalSeparator: string): string {
  return `${Math.floor(cents / 100)}${decimalSeparator}${String(cents % 100).padStart(2, '0')}`;
}

/** Divides non-negative integers exactly, rounding half up. */
export function divideHalfUp(dividend: number, divisor: number): number {
  const remainder = dividend % divisor;
  return (dividend - remainder) / divisor + (remainder * 2 >= divisor ? 1 : 0);
}

export function toCents(decimalAmount: number): Cents {
  return Math.round(decimalAmount * 100);
}

export function toDecimalAmount(cents: Cents): number {
  return cents / 100;
}
