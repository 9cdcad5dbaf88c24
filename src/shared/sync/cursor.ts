import type { Instant } from '@guidetally/domain/records/types';
import type { Database } from '../database/database';
import { findDeviceId } from '../database/device.repository';
import type { KeyValueStore } from '../ports';
import { getAccountKey, readJson, writeJson } from '../utils/storage';

interface CursorOwner {
  userId: string;
  database: Database;
  keyValueStore: KeyValueStore;
}

export interface SyncCursor {
  deviceId: string | undefined;
  since: Instant | null;
  /** When the device last caught up with the server, by its own clock. */
  lastSyncAt: Instant | null;
}

/** Reads the cursor as it was saved, without checking that it belongs to the database. */
export function loadSavedCursor({
  userId,
  keyValueStore,
}: CursorOwner): Promise<SyncCursor | null> {
  return readJson(keyValueStore, getAccountKey(userId, 'cursor'));
}

/** Reads the cursor. One that was saved for another copy of the database counts as none. */
export async function loadCursor(owner: CursorOwner): Promise<SyncCursor> {
  const deviceId = await owner.database.read(findDeviceId);
  const saved = await loadSavedCursor(owner);
  return saved && saved.deviceId === deviceId ? saved : { deviceId, since: null, lastSyncAt: null };
}

export function saveCursor(
  { userId, keyValueStore }: CursorOwner,
  cursor: SyncCursor,
): Promise<void> {
  return writeJson(keyValueStore, getAccountKey(userId, 'cursor'), cursor);
}
