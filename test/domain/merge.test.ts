import { editRecord, editTourLink } from '@guidetally/domain/records/edit';
import { TOUR_PARTS } from '@guidetally/domain/records/tourParts';
import { createTombstone, mergeRecords } from '@guidetally/domain/sync/merge';
import fc from 'fast-check';
import { buildTour, DEFAULT_FIELDS } from '../support/records';

const getTime = (hour) => new Date(Date.UTC(2027, 6, 14, hour));
const tour = buildTour();

test('puts every field of a tour in exactly one part', () => {
  expect(TOUR_PARTS.flatMap(({ fields }) => fields).sort()).toEqual(
    [...Object.keys(DEFAULT_FIELDS.tours), 'deleted'].sort(),
  );
});

test('stamps an edit after what it replaces when the clock is slow', () => {
  expect(editRecord(tour, { notes: 'x' }, new Date(0)).updatedAt).toBe('2027-01-01T00:00:00.001Z');
});

test('lets a later edit restore a deleted tour', () => {
  const deleted = editRecord(tour, { deleted: true }, getTime(1));
  expect(mergeRecords(deleted, editRecord(tour, { notes: 'x' }, getTime(2))).deleted).toBe(false);
});

test('does not let a recolouring restore a deleted tour', () => {
  const deleted = editRecord(tour, { deleted: true }, getTime(1));
  expect(mergeRecords(deleted, editTourLink(tour, { color: '#000000' }, getTime(2)))).toMatchObject(
    { deleted: true, color: '#000000' },
  );
});

test('does not let a recolouring restore a purged tour', () => {
  const tombstone = createTombstone(editRecord(tour, { deleted: true }, getTime(1)));
  expect(mergeRecords(tombstone, editTourLink(tour, { color: '#000000' }, getTime(2)))).toBe(
    tombstone,
  );
});

test('reaches one result in whatever order edits arrive', () => {
  const edits = [
    { notes: 'a' },
    { title: 'b' },
    { participants: 3 },
    { payRate: 100 },
    { amountReceived: 50 },
    { deleted: true },
    { color: '#111111' },
  ].map((changes, hour) => editRecord(tour, changes, getTime(hour)));
  fc.assert(
    fc.property(fc.shuffledSubarray(edits, { minLength: edits.length }), (shuffled) => {
      expect(shuffled.reduce(mergeRecords, tour)).toEqual(edits.reduce(mergeRecords, tour));
    }),
    { seed: 3 },
  );
});
