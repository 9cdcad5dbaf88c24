import { assignColumns } from '@guidetally/domain/agenda/columnLayout';
import { buildSchedules } from '@guidetally/domain/agenda/daySchedule';
import { areOverlapping } from '@guidetally/domain/agenda/overlaps';
import { buildTimeline } from '@guidetally/domain/agenda/timeline';
import { buildAllDayFields, buildCommitment, buildTour, TODAY } from '../support/records';

const getSchedule = (entries, day = TODAY) => buildSchedules(entries, { from: day, to: day })[0];
const listBusyDays = (entries) =>
  buildSchedules(entries, { from: '2027-07-01', to: '2027-08-05' })
    .filter(({ availability }) => availability !== 'free')
    .map(({ day }) => day);

const morningTour = buildTour({ meetingTime: '09:00', durationMin: 180 });
const nightTour = buildTour({ date: '2027-07-31', meetingTime: '22:30', durationMin: 180 });

describe('days', () => {
  test('leaves the next day free after a tour that ends at midnight', () => {
    expect(listBusyDays([buildTour({ date: '2027-07-16', meetingTime: '21:00' })])).toEqual([
      '2027-07-16',
    ]);
  });

  test('shows a tour that passes midnight on both days', () => {
    expect(listBusyDays([nightTour])).toEqual(['2027-07-31', '2027-08-01']);
  });

  test('shows an all-day commitment on each of its days', () => {
    const trip = buildCommitment(buildAllDayFields('travel', '2027-07-10', '2027-07-12'));
    expect(listBusyDays([trip])).toEqual(['2027-07-10', '2027-07-11', '2027-07-12']);
  });

  test.each(['Europe/Rome', 'America/New_York'])('keeps days and times in %s', (zone) => {
    setTimeZone(zone);
    const entries = [
      buildCommitment(buildAllDayFields('rest', '2027-07-10')),
      buildTour({ date: '2027-07-11', meetingTime: '05:00' }),
    ];
    expect(listBusyDays(entries)).toEqual(['2027-07-10', '2027-07-11']);
    expect(getSchedule(entries, '2027-07-11').timedItems).toMatchObject([
      { startMinute: 300, overlaps: [] },
    ]);
  });

  test.each([
    ['free', { bookingStatus: 'cancelled' }],
    ['afternoonFree', { durationMin: 240 }],
    ['afternoonFree', { bookingStatus: 'tentative' }],
    ['morningFree', { meetingTime: '13:00' }],
    ['busy', { meetingTime: '11:00' }],
  ])('is %s with a tour of %j', (expected, fields) => {
    expect(getSchedule([buildTour(fields)]).availability).toBe(expected);
  });

  test('shades the whole day for a timed rest entry', () => {
    expect(getSchedule([buildCommitment({ type: 'rest' })])).toMatchObject({
      hasRest: true,
      availability: 'busy',
    });
  });
});

describe('overlaps', () => {
  test.each([
    ['a tour that starts as it ends', buildTour({ meetingTime: '12:00' }), false],
    ['a tour that starts a minute before it ends', buildTour({ meetingTime: '11:59' }), true],
    ['a tentative tour', buildTour({ bookingStatus: 'tentative' }), true],
    ['a cancelled tour', buildTour({ bookingStatus: 'cancelled' }), false],
    ['a rest entry later that day', buildCommitment({ type: 'rest' }), true],
    ['a personal entry later that day', buildCommitment(), false],
  ])('compares a morning tour with %s', (_name, other, expected) => {
    expect(areOverlapping(morningTour, other)).toBe(expected);
  });

  test('marks each of many simultaneous tours without listing every pair', () => {
    const { timedItems } = getSchedule(Array.from({ length: 500 }, () => buildTour()));
    expect(timedItems.map(({ overlaps }) => overlaps.length)).toEqual(Array(500).fill(5));
  });

  test('ignores two commitments at one time', () => {
    expect(areOverlapping(buildCommitment(), buildCommitment())).toBe(false);
  });

  test('marks both entries of a collision after midnight, on both days', () => {
    const travel = buildCommitment({
      type: 'travel',
      start: '2027-08-01T01:00',
      end: '2027-08-01T02:00',
    });
    const listOverlaps = (day) =>
      getSchedule([nightTour, travel], day).timedItems.map(({ overlaps }) => overlaps);
    expect(listOverlaps('2027-07-31')).toEqual([[travel]]);
    expect(listOverlaps('2027-08-01')).toEqual([[travel], [nightTour]]);
  });
});

describe('layout', () => {
  test('starts a gap where the longest of nested entries ends', () => {
    const schedule = getSchedule([
      morningTour,
      buildTour({ meetingTime: '10:00', durationMin: 30 }),
      buildCommitment(),
    ]);
    expect(buildTimeline(schedule, null).filter(({ kind }) => kind === 'gap')).toEqual([
      { kind: 'gap', startMinute: 720, endMinute: 900 },
    ]);
  });

  test('places the now mark in time order', () => {
    const rows = buildTimeline(getSchedule([buildCommitment(), morningTour]), 13 * 60);
    expect(rows.map(({ kind }) => kind)).toEqual(['item', 'gap', 'now', 'item']);
  });

  test('puts only overlapping blocks side by side', () => {
    const items = [
      [540, 720],
      [600, 660],
      [660, 700],
      [720, 780],
    ].map(([startMinute, endMinute]) => ({ startMinute, endMinute }));
    expect(
      assignColumns(items, 30).map(({ columnIndex, columnCount }) => [columnIndex, columnCount]),
    ).toEqual([
      [0, 2],
      [1, 2],
      [1, 2],
      [0, 1],
    ]);
  });
});
