import { buildTour, createUniformStamps, TOUR_PARTS } from './tourParts';
import {
  isTour,
  type FieldsByTable,
  type Instant,
  type RecordByTable,
  type RecordChanges,
  type RecordMetadata,
  type TableName,
  type Tour,
  type TourFields,
} from './types';

/** Returns a stamp that is later than `record`'s last write even when the clock is slow. */
export function getNextStamp(record: RecordMetadata, now: Date): Instant {
  return new Date(Math.max(now.getTime(), Date.parse(record.updatedAt) + 1)).toISOString();
}

/** Builds a live record, with all of its parts stamped `stamp`. */
export function createRecord<Table extends TableName>(
  table: Table,
  id: string,
  fields: FieldsByTable[Table],
  stamp: Instant,
): RecordByTable[Table] {
  const record: RecordMetadata =
    table === 'tours'
      ? buildTour({ ...(fields as TourFields), id, deleted: false }, createUniformStamps(stamp))
      : { ...fields, id, deleted: false, updatedAt: stamp };
  return record as RecordByTable[Table];
}

function editTour(tour: Tour, changes: RecordChanges<'tours'>, stamp: Instant): Tour {
  const stamps = { ...tour.stamps };
  for (const part of TOUR_PARTS) {
    if (part.fields.some((field) => field in changes)) stamps[part.name] = stamp;
  }
  return buildTour({ ...tour, ...changes }, stamps);
}

/**
 * Applies a direct action of the guide. It always writes `deleted`, so an edit restores a record
 * that was deleted earlier. In a tour, only the parts named in `changes` are stamped.
 */
export function editRecord<Table extends TableName>(
  record: RecordByTable[Table],
  changes: RecordChanges<Table>,
  now: Date,
): RecordByTable[Table] {
  const stamp = getNextStamp(record, now);
  const directChanges = { deleted: false, ...changes };
  const edited: RecordMetadata = isTour(record)
    ? editTour(record, directChanges, stamp)
    : { ...record, ...directChanges, updatedAt: stamp };
  return edited as RecordByTable[Table];
}

/** Applies a template's recolouring or deletion, which stamps the `link` part alone. */
export function editTourLink(
  tour: Tour,
  changes: Partial<Pick<TourFields, 'color' | 'templateId'>>,
  now: Date,
): Tour {
  return editTour(tour, changes, getNextStamp(tour, now));
}
