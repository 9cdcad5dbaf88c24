import {
  expandRepeatRule,
  getLaterCommitmentChanges,
  getLaterTourChanges,
  moveEntryToDay,
} from '@guidetally/domain/agenda/series';
import { shiftDays } from '@guidetally/domain/calendar';
import { DEFAULT_FIELDS } from '../support/records';

const { tours: tour, commitments: commitment } = DEFAULT_FIELDS;

test('repeats on the chosen weekdays through the last day', () => {
  expect(
    expandRepeatRule('2027-07-14', { mode: 'weekdays', weekdays: [2, 4, 6], until: '2027-07-22' }),
  ).toEqual({
    days: ['2027-07-15', '2027-07-17', '2027-07-20', '2027-07-22'],
  });
});

test('allows 400 dates and refuses 401', () => {
  const expandRun = (dayCount) =>
    expandRepeatRule('2027-01-01', { mode: 'run', until: shiftDays('2027-01-01', dayCount - 1) });
  expect(expandRun(400).days).toHaveLength(400);
  expect(expandRun(401)).toEqual({ error: 'Choose at most 400 dates.' });
});

test('keeps the clock time across a clock change', () => {
  setTimeZone('Europe/Rome');
  expect(moveEntryToDay(commitment, '2027-11-02')).toMatchObject({
    start: '2027-11-02T15:00',
    end: '2027-11-02T16:00',
  });
});

describe('"this and later ones"', () => {
  test('passes on the edited fields and never a payment', () => {
    const edited = {
      ...tour,
      meetingPoint: 'Pier',
      amountReceived: 18_000,
      tips: 500,
      lastPaidOn: '2027-07-14',
    };
    expect(getLaterTourChanges(tour, edited, { ...tour, participants: 7 })).toEqual({
      meetingPoint: 'Pier',
    });
  });

  test('moves later tours by as many days as the edited one', () => {
    expect(
      getLaterTourChanges(tour, { ...tour, date: '2027-07-15' }, { ...tour, date: '2027-07-21' }),
    ).toEqual({ date: '2027-07-22' });
  });

  test('works out a 50% fee from each tour’s own pay', () => {
    const edited = { ...tour, bookingStatus: 'cancelled', cancellationFee: 9000 };
    expect(getLaterTourChanges(tour, edited, { ...tour, payRate: 5000 }).cancellationFee).toBe(
      2500,
    );
  });

  test('gives later commitments the new times on their own days', () => {
    const later = moveEntryToDay(commitment, '2027-07-21');
    expect(
      getLaterCommitmentChanges(commitment, { ...commitment, end: '2027-07-14T17:30' }, later),
    ).toMatchObject({ start: '2027-07-21T15:00', end: '2027-07-21T17:30' });
  });
});
