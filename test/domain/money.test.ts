import { formatPlainAmount, parseTypedAmount } from '@guidetally/domain/money';
import { calculatePay, getDebt, getOverpayment } from '@guidetally/domain/pay';
import { editRecord } from '@guidetally/domain/records/edit';
import fc from 'fast-check';
import { buildTour } from '../support/records';

const NOW = new Date('2027-07-14T08:00:00Z');
const anyAmount = fc.integer({ min: 0, max: 9_999_999_999 });

describe('typed amounts', () => {
  describe.each([',', '.', '\u202F'])('in a locale that groups with "%s"', (separator) => {
    test.each([
      ['12,5', 1250],
      ['12.50', 1250],
      [' 12,50 € ', 1250],
      ['$12.50', 1250],
      ['CHF 12.50', 1250],
      ['.5', 50],
      ['１２．５０', 1250],
      ['120,-', 12_000],
      ['1.234,56', 123_456],
      ['1,234.56', 123_456],
      ['1 234,56', 123_456],
      ["1'234.56", 123_456],
      ['1\u202F234,56\u00A0€', 123_456],
      ['1.234.567', 123_456_700],
      ['1,23,456.78', 12_345_678],
      ['99,999,999.99', 9_999_999_999],
    ])('reads %j as %i hundredths', (text, cents) => {
      expect(parseTypedAmount(text, separator)).toEqual({ cents });
    });

    test.each([
      ['-5', 'negative'],
      ['abc', 'invalid'],
      ['1e3', 'invalid'],
      ['12.3456', 'precision'],
      ['0,125', 'precision'],
      ['1,2,3', 'invalid'],
      ['12 50', 'invalid'],
      ['.', 'invalid'],
      ['€', 'invalid'],
      [' ', 'empty'],
      ['100000000', 'tooLarge'],
    ])('refuses %j as %s', (text, error) => {
      expect(parseTypedAmount(text, separator)).toEqual({ error });
    });
  });

  test.each([
    ['1,234', ',', { cents: 123_400 }],
    ['1.234', '.', { cents: 123_400 }],
    ['1,234', '.', { error: 'ambiguous' }],
    ['1.234', ',', { error: 'ambiguous' }],
  ])('reads %j by a locale that groups with "%s"', (text, separator, expected) => {
    expect(parseTypedAmount(text, separator)).toEqual(expected);
  });

  test('reads back every amount that it writes', () => {
    fc.assert(
      fc.property(anyAmount, fc.constantFrom('.', ','), (cents, separator) => {
        expect(parseTypedAmount(formatPlainAmount(cents, separator), ',')).toEqual({ cents });
      }),
      { seed: 1 },
    );
  });
});

describe('pay', () => {
  test('is the rate when fixed', () => {
    expect(buildTour({ payType: 'fixed', payRate: 12_000, participants: 9 }).payAmount).toBe(
      12_000,
    );
  });

  test('multiplies the rate by the participants', () => {
    expect(
      buildTour({ payType: 'perParticipant', payRate: 1500, participants: 12 }).payAmount,
    ).toBe(18_000);
  });

  test.each([
    [6000, 50, 5000],
    [3333, 90, 5000],
    [2295, 90, 3443],
    [1815, 50, 1513],
    [7285, 30, 3643],
  ])('rounds %i an hour for %i min half up to %i', (payRate, durationMin, expected) => {
    expect(buildTour({ payType: 'hourly', payRate, durationMin }).payAmount).toBe(expected);
  });

  test('matches exact integer arithmetic at every hourly rate', () => {
    fc.assert(
      fc.property(anyAmount, fc.integer({ min: 15, max: 1440 }), (payRate, durationMin) => {
        const expected = Number((BigInt(payRate) * BigInt(durationMin) + 30n) / 60n);
        expect(calculatePay({ payType: 'hourly', payRate, durationMin })).toBe(expected);
      }),
      { seed: 2 },
    );
  });

  test('is the fee for a cancelled tour', () => {
    expect(buildTour({ bookingStatus: 'cancelled', cancellationFee: 9000 }).payAmount).toBe(9000);
  });
});

describe('payment on a tour that pays 180.00', () => {
  const paidTour = buildTour({ amountReceived: 18_000 });

  test.each([
    [0, 0, 'unpaid'],
    [10_000, 10_000, 'partial'],
    [18_000, 18_000, 'paid'],
    [20_000, 18_000, 'paid'],
  ])('counts %i received as %i collected, %s', (amountReceived, amountCollected, paymentStatus) => {
    expect(buildTour({ amountReceived })).toMatchObject({ amountCollected, paymentStatus });
  });

  test('is stored as unpaid, with no debt, when the pay is 0', () => {
    const tour = buildTour({ payRate: 0 });
    expect([tour.paymentStatus, getDebt(tour)]).toEqual(['unpaid', 0]);
  });

  test('shows an overpayment when the pay drops', () => {
    const tour = editRecord(paidTour, { payRate: 15_000 }, NOW);
    expect([tour.amountCollected, getOverpayment(tour)]).toEqual([15_000, 3000]);
  });

  test('is paid in full again when the pay returns', () => {
    const lowered = editRecord(paidTour, { payRate: 15_000 }, NOW);
    expect(editRecord(lowered, { payRate: 18_000 }, NOW)).toMatchObject({
      amountCollected: 18_000,
      paymentStatus: 'paid',
    });
  });

  test('becomes partial when the pay rises', () => {
    const tour = editRecord(paidTour, { payRate: 21_000 }, NOW);
    expect([tour.paymentStatus, getDebt(tour)]).toEqual(['partial', 3000]);
  });

  test('is remembered when the tour is cancelled', () => {
    expect(getOverpayment(editRecord(paidTour, { bookingStatus: 'cancelled' }, NOW))).toBe(18_000);
  });

  test('leaves a debt of unpaid pay and expenses, whatever the tips', () => {
    expect(
      getDebt(
        buildTour({ amountReceived: 10_000, expenses: 4500, expensesRepaid: 500, tips: 2000 }),
      ),
    ).toBe(12_000);
  });
});
