import { TABLE_NAMES } from '@guidetally/domain/records/types';
import { fromWireChange, parseWireChange, toWireChange } from '@guidetally/domain/sync/wire';
import { buildChange, buildRecord, buildTour } from '../support/records';

const parseWith = (table, fields) =>
  parseWireChange({ table, record: { ...buildChange(table).record, ...fields } });

test.each(TABLE_NAMES)('carries a record of %s unchanged', (table) => {
  const change = { table, record: buildRecord(table) };
  expect(parseWireChange(toWireChange(change))).toEqual(change);
  expect(fromWireChange(toWireChange(change))).toEqual(change);
});

test('carries the largest possible payment to the cent', () => {
  const record = buildTour({
    payType: 'perParticipant',
    payRate: 9_999_999_999,
    participants: 999,
    amountReceived: 9_989_999_999_001,
  });
  expect(parseWireChange(toWireChange({ table: 'tours', record })).record).toEqual(record);
});

test('normalises a time with an offset', () => {
  expect(parseWith('reviews', { updatedAt: '2027-07-14T10:00:00+02:00' }).record.updatedAt).toBe(
    '2027-07-14T08:00:00.000Z',
  );
});

test('counts an emoji as one character', () => {
  expect(parseWith('operators', { name: '🏛'.repeat(80) })).toHaveProperty('record');
});

test.each([
  ['operators', 'name', ' '],
  ['operators', 'name', 'x'.repeat(81)],
  ['operators', 'id', 'a/b'],
  ['operators', 'id', 'x'.repeat(65)],
  ['operators', 'updatedAt', 'yesterday'],
  ['operators', 'updatedAt', '2027-02-30T00:00:00.000Z'],
  ['tours', 'title', 'x'.repeat(301)],
  ['tours', 'notes', 'x'.repeat(10_001)],
  ['tours', 'notes', 'a\0b'],
  ['tours', 'notes', '\uD800'],
  ['tours', 'participants', -3],
  ['tours', 'participants', 2.5],
  ['tours', 'participants', 1000],
  ['tours', 'durationMin', 14],
  ['tours', 'durationMin', 1441],
  ['tours', 'payRate', -1],
  ['tours', 'payRate', 1.005],
  ['tours', 'payRate', 1e8],
  ['tours', 'payRate', '12'],
  ['tours', 'date', '2101-01-01'],
  ['tours', 'meetingTime', '24:00'],
  ['tours', 'operatorId', null],
  ['tours', 'color', 'red'],
  ['commitments', 'end', '2027-07-14T14:59'],
  ['commitments', 'end', '2028-07-14T16:00'],
  ['commitments', 'start', '2027-07-14T13:00:00.000Z'],
  ['reviews', 'rating', 6],
  ['settings', 'currency', 'euro'],
])('rejects an invalid %s.%s by name (case %#)', (table, field, value) => {
  expect(parseWith(table, { [field]: value }).reason).toMatch(new RegExp(`^${field}: `));
});
