import { buildTour, TOUR_PARTS } from '../records/tourParts';
import {
  isTombstone,
  isTour,
  type Instant,
  type RecordMetadata,
  type Tombstone,
  type Tour,
} from '../records/types';
import { getChangeKey, type Change } from './protocol';

type SyncedRecord = Change['record'];

export interface PushResult {
  /** The records to store, each of which needs a new sync stamp. */
  writes: Change[];
  /** The server's version of each pushed record that differs from what was pushed. */
  corrections: Change[];
}

/** Returns when `record`'s `deleted` flag was last written. */
export function getDeletionStamp(record: RecordMetadata): Instant {
  return isTour(record) ? record.stamps.deleted : record.updatedAt;
}

export function createTombstone(record: RecordMetadata): Tombstone {
  return { id: record.id, updatedAt: getDeletionStamp(record), deleted: true, purged: true };
}

function mergeTours(stored: Tour, incoming: Tour): Tour {
  const merged = { ...stored };
  const stamps = { ...stored.stamps };
  for (const { name, fields } of TOUR_PARTS) {
    if (incoming.stamps[name] <= stored.stamps[name]) continue;
    stamps[name] = incoming.stamps[name];
    for (const field of fields) Object.assign(merged, { [field]: incoming[field] });
  }
  return buildTour(merged, stamps);
}

/** Last writer wins: part by part for tours, whole otherwise. A tie keeps `stored`. */
export function mergeRecords(stored: SyncedRecord, incoming: SyncedRecord): SyncedRecord {
  if (isTour(stored) && isTour(incoming)) return mergeTours(stored, incoming);
  return getDeletionStamp(incoming) > getDeletionStamp(stored) ? incoming : stored;
}

/** Relies on key order, which is the same for all records that went through the wire schemas. */
function areRecordsEqual(left: SyncedRecord | undefined, right: SyncedRecord): boolean {
  return left === right || (left !== undefined && JSON.stringify(left) === JSON.stringify(right));
}

/** Merges pushed changes into the stored ones. `getRemoteUrl` supplies the server-owned field. */
export function mergePush(
  pushedChanges: readonly Change[],
  storedChanges: readonly Change[],
  getRemoteUrl: (photoId: string) => string | null,
): PushResult {
  const storedByKey = new Map(storedChanges.map((change) => [getChangeKey(change), change.record]));
  const resultsByKey = new Map<string, { pushed: Change; merged: SyncedRecord }>();
  for (const pushed of pushedChanges) {
    const key = getChangeKey(pushed);
    const current = resultsByKey.get(key)?.merged ?? storedByKey.get(key);
    let merged = current ? mergeRecords(current, pushed.record) : pushed.record;
    if (!isTombstone(merged) && 'remoteUrl' in merged) {
      merged = { ...merged, remoteUrl: getRemoteUrl(merged.id) };
    }
    resultsByKey.set(key, { pushed, merged });
  }

  const result: PushResult = { writes: [], corrections: [] };
  for (const [key, { pushed, merged }] of resultsByKey) {
    const change = { table: pushed.table, record: merged };
    if (!areRecordsEqual(storedByKey.get(key), merged)) result.writes.push(change);
    if (!areRecordsEqual(pushed.record, merged)) result.corrections.push(change);
  }
  return result;
}
