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

/** Reads the cursor. One that was saved for another copy of the database counts as none. */
export async function loadCursor({
  userId,
  database,
  keyValueStore,
}: CursorOwner): Promise<SyncCursor> {
  const deviceId = await database.read(findDeviceId);
  const saved = await readJson<SyncCursor>(keyValueStore, getAccountKey(userId, 'cursor'));
  return saved && saved.deviceId === deviceId ? saved : { deviceId, since: null, lastSyncAt: null };
}

export function saveCursor(
  { userId, keyValueStore }: CursorOwner,
  cursor: SyncCursor,
): Promise<void> {
  return writeJson(keyValueStore, getAccountKey(userId, 'cursor'), cursor);
}
