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
import { doNothing, yieldToEventLoop } from '../utils/async';
import { applyResponse } from './applyResponse';
import { loadCursor, saveCursor } from './cursor';
import { readPushBatch, type PushBatch } from './pushBatch';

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

/** Sends `batch`, then stores each page of the answer while the next one downloads. */
async function exchangeBatch(
  context: SyncContext,
  batch: PushBatch,
  { onReceived }: SyncOptions,
): Promise<'delivered' | 'paged' | 'reset' | 'aborted'> {
  const { database, backend, signal } = context;
  const { deviceId, since, lastSyncAt } = await loadCursor(context);
  let pendingResponse = backend.exchangeChanges({ changes: batch.changes, since, deviceId });

  for (let pageIndex = 0; ; pageIndex += 1) {
    const response = await pendingResponse;
    if (signal.aborted) return 'aborted';
    if (response.reset) return 'reset';

    const { serverTime, hasMore } = response;
    if (hasMore) {
      pendingResponse = backend.exchangeChanges({ changes: [], since: serverTime, deviceId });
      // A failure surfaces when the response is awaited, on the next turn.
      pendingResponse.catch(doNothing);
      await yieldToEventLoop();
    }

    const sentSequence = pageIndex === 0 ? batch.lastSequence : 0;
    await database.write((transaction) => applyResponse(transaction, response, sentSequence));
    await saveCursor(context, {
      deviceId,
      since: serverTime,
      lastSyncAt: hasMore ? lastSyncAt : context.getNow().toISOString(),
    });
    onReceived?.(response.changes.length);
    if (!hasMore) return pageIndex === 0 ? 'delivered' : 'paged';
  }
}

/** Exchanges changes until both sides have everything. It can be interrupted between any two steps. */
export async function synchronizeDevice(
  context: SyncContext,
  options: SyncOptions = {},
): Promise<void> {
  const { database } = context;
  const readNextBatch = () =>
    database.read((reader) => readPushBatch(reader, options.failureCount ?? 0));
  let batch = await readNextBatch();
  do {
    const outcome = await exchangeBatch(context, batch, options);
    if (outcome === 'aborted') return;
    if (outcome === 'reset') {
      await restartFromScratch(context);
      return synchronizeDevice(context, options);
    }
    await database.write(async (transaction) => {
      // A batch leaves the queue only under a saved cursor from its own response. Otherwise a
      // server restored to just before it would accept the cursor, and the batch would be lost.
      if (outcome === 'delivered') await dequeueThrough(transaction, batch.lastSequence);
      await restoreReferencedOperators(createRecordWriter(context, transaction));
    });
    batch = await readNextBatch();
  } while (batch.changes.length > 0);
}
