import { LIMITS } from '@guidetally/domain/limits';
import type { WireChange } from '@guidetally/domain/sync/protocol';
import { toWireChange } from '@guidetally/domain/sync/wire';
import type { Reader } from '../database/database';
import { findSendableChanges } from '../database/queue.repository';

/** A character is at most 3 bytes of UTF-8, so this stays below the request limit. */
const MAX_BATCH_CHARACTERS = LIMITS.syncRequestBytes / 5;
const MIN_BATCH_CHARACTERS = 16_000;

export interface PushBatch {
  changes: WireChange[];
  /** The queue sequence of the last change, or 0 when there is none. */
  lastSequence: number;
}

/**
 * Reads the oldest queued changes that fit one request. Each failed sync shrinks the batch, so
 * that a weak signal can still carry it within the timeout.
 */
export async function readPushBatch(reader: Reader, failureCount: number): Promise<PushBatch> {
  let remainingCharacters = Math.max(
    MIN_BATCH_CHARACTERS,
    MAX_BATCH_CHARACTERS / 4 ** failureCount,
  );
  const batch: PushBatch = { changes: [], lastSequence: 0 };
  for (const change of await findSendableChanges(reader, LIMITS.syncChangeCount)) {
    if (remainingCharacters <= 0) break;
    remainingCharacters -= change.characterCount;
    batch.changes.push(toWireChange(change));
    batch.lastSequence = change.sequence;
  }
  return batch;
}
