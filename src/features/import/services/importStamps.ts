import { indexById } from '@guidetally/domain/collections';
import { getNextStamp } from '@guidetally/domain/records/edit';
import type { Instant, RecordMetadata, TableName } from '@guidetally/domain/records/types';
import { getDeletionStamp } from '@guidetally/domain/sync/merge';
import type { Reader } from '../../../shared/database/database';
import { findRecords } from '../../../shared/database/record.repository';
import { findTombstones } from '../../../shared/database/tombstone.repository';

/** An import and its Undo are stamped from this time, so that any edit by the guide beats them. */
export const IMPORT_TIME = new Date(0);

/** Returns what the device knows under each of `ids`: a record, or a purged one's tombstone. */
export async function findKnownRecords(
  reader: Reader,
  table: TableName,
  ids: readonly string[],
): Promise<Map<string, RecordMetadata>> {
  const [tombstones, records] = await Promise.all([
    findTombstones(reader, table, ids),
    findRecords(reader, table, ids),
  ]);
  return indexById<RecordMetadata>([...tombstones, ...records]);
}

/** True when nothing but an undone import stands under an id. What the guide deleted stays deleted. */
export function isImportable(known: RecordMetadata | undefined): boolean {
  return !known || (known.deleted && getDeletionStamp(known).startsWith('1970-01-01'));
}

export function getImportStamp(known: RecordMetadata | undefined): Instant {
  return known ? getNextStamp(known, IMPORT_TIME) : IMPORT_TIME.toISOString();
}
