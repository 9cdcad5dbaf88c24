import {
  getWeekRange,
  isSupportedDay,
  listDays,
  shiftMinutes,
  shiftMonths,
  toWallClock,
} from '@guidetally/domain/calendar';

test.each([
  ['mon', '2027-07-12', '2027-07-18'],
  ['sun', '2027-07-18', '2027-07-24'],
])('puts Sunday 18 July 2027 in the right week when it starts on %s', (weekStart, from, to) => {
  expect(getWeekRange('2027-07-18', weekStart)).toEqual({ from, to });
});

test('goes from 31 January to February', () => {
  expect(shiftMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('reads 00:30 in Tokyo as the local day', () => {
  setTimeZone('Asia/Tokyo');
  expect(toWallClock(new Date('2027-07-09T15:30:00Z'))).toBe('2027-07-10T00:30');
});

test('adds a duration on the clock across a clock change', () => {
  setTimeZone('Europe/Rome');
  expect(shiftMinutes('2027-03-28T01:30', 60)).toBe('2027-03-28T02:30');
});

test.each([
  ['America/Santiago', '2027-09-04', '2027-09-05', '2027-09-06'],
  ['Pacific/Apia', '2011-12-29', '2011-12-30', '2011-12-31'],
])('lists every day in %s, whose clock skipped a midnight', (zone, from, middle, to) => {
  setTimeZone(zone);
  expect(listDays({ from, to })).toEqual([from, middle, to]);
});

test.each([
  ['1970-01-01', true],
  ['2100-12-31', true],
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-04-31', false],
  ['1969-12-31', false],
  ['2101-01-01', false],
  ['2027-7-1', false],
])('says whether %s is a supported day', (text, expected) => {
  expect(isSupportedDay(text)).toBe(expected);
});
