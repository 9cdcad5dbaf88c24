import { createFormatter } from '../../src/shared/format/formatter';
import { BRITISH_LOCALE, GERMAN_LOCALE } from '../support/testPorts';

const AMERICAN_LOCALE = { ...BRITISH_LOCALE, languageTag: 'en-US', uses24HourClock: null };
const normalizeSpaces = (text) => text.replace(/\s/g, ' ');

test.each([
  [BRITISH_LOCALE, 'EUR', 0, '€0.00'],
  [GERMAN_LOCALE, 'EUR', 123_456, '1.234,56 €'],
  [AMERICAN_LOCALE, 'JPY', 1_200_000, '¥12,000'],
  [AMERICAN_LOCALE, 'JPY', 83_333, '¥833.33'],
])('writes an amount in the locale (case %#)', (locale, currency, cents, expected) => {
  expect(normalizeSpaces(createFormatter(locale, currency).formatAmount(cents))).toBe(expected);
});

test.each([
  [BRITISH_LOCALE, '09:00', '09:00'],
  [AMERICAN_LOCALE, '09:00', '9:00 AM'],
  [{ ...AMERICAN_LOCALE, uses24HourClock: true }, '00:30', '00:30'],
])('writes a time in the device’s clock style (case %#)', (locale, time, expected) => {
  expect(normalizeSpaces(createFormatter(locale, 'EUR').formatClockTime(time))).toBe(expected);
});

test('writes a day without shifting it by the zone', () => {
  expect(createFormatter(GERMAN_LOCALE, 'EUR').formatDay('2027-07-01', 'full')).toBe(
    'Donnerstag, 1. Juli 2027',
  );
});
