import type { Backend } from '../api/backend';
import { replaceDeviceId } from '../database/device.repository';
import { requeueAllUploads } from '../database/photoFile.repository';
import { dequeueThrough, enqueueAllRecords } from '../database/queue.repository';
import {
  createRecordWriter,
  restoreReferencedOperators,
  type RecordStore,
} from '../database/recordWriter';
import type { KeyValueStore } from '../ports';
import { applyResponse } from './applyResponse';
import { loadCursor, saveCursor } from './cursor';
import { EMPTY_BATCH, readPushBatch } from './pushBatch';

export interface SyncContext extends RecordStore {
  userId: string;
  backend: Backend;
  keyValueStore: KeyValueStore;
  /** Aborted at sign-out, after which responses are dropped. */
  signal: AbortSignal;
}

interface SyncOptions {
  /** How many syncs in a row have failed before this one. */
  failureCount?: number;
  onReceived?: (recordCount: number) => void;
}

/** Queues everything under a new device id, which makes the next exchange start from nothing. */
function restartFromScratch({ database, createId }: SyncContext): Promise<void> {
  return database.write(async (transaction) => {
    await enqueueAllRecords(transaction);
    await requeueAllUploads(transaction);
    await replaceDeviceId(transaction, createId());
  });
}

/** Exchanges changes until both sides have everything. It can be interrupted between any two steps. */
export async function synchronize(
  context: SyncContext,
  { failureCount = 0, onReceived }: SyncOptions = {},
): Promise<void> {
  const { database, backend, signal } = context;
  const readNextBatch = () => database.read((reader) => readPushBatch(reader, failureCount));
  let cursor = await loadCursor(context);
  let batch = await readNextBatch();

  for (;;) {
    const { deviceId, since } = cursor;
    const response = await backend.exchangeChanges({ changes: batch.changes, since, deviceId });
    if (signal.aborted) return;
    if (response.reset) {
      await restartFromScratch(context);
      return synchronize(context, { failureCount, onReceived });
    }

    await database.write((transaction) => applyResponse(transaction, response, batch.lastSequence));
    const lastSyncAt = response.hasMore ? cursor.lastSyncAt : context.getNow().toISOString();
    cursor = { deviceId, since: response.serverTime, lastSyncAt };
    await saveCursor(context, cursor);
    onReceived?.(response.changes.length);
    if (response.hasMore) {
      batch = EMPTY_BATCH;
      continue;
    }

    // A batch leaves the queue only once a saved cursor covers it. Otherwise a server restored
    // to just before the batch would accept the cursor, and the batch would be lost.
    await database.write(async (transaction) => {
      await dequeueThrough(transaction, batch.lastSequence);
      await restoreReferencedOperators(createRecordWriter(context, transaction));
    });
    batch = await readNextBatch();
    if (batch.changes.length === 0) return;
  }
}
