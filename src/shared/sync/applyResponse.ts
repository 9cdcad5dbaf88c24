import { groupBy } from '@guidetally/domain/collections';
import { isTombstone, type AnyRecord } from '@guidetally/domain/records/types';
import { getChangeKey, type SyncResponse } from '@guidetally/domain/sync/protocol';
import { fromWireChange } from '@guidetally/domain/sync/wire';
import type { Transaction } from '../database/database';
import { findUndeliveredKeys, markRejected } from '../database/queue.repository';
import { upsertRecords } from '../database/record.repository';
import { replaceWithTombstones } from '../database/tombstone.repository';

/** Overwrites local rows with the server's, except those with edits that the server has not merged. */
export async function applyResponse(
  transaction: Transaction,
  response: SyncResponse,
  sentSequence: number,
): Promise<void> {
  await markRejected(transaction, response.rejected, sentSequence);
  if (response.changes.length === 0) return;

  const undeliveredKeys = await findUndeliveredKeys(transaction, sentSequence);
  const changes = response.changes
    .map(fromWireChange)
    .filter((change) => !undeliveredKeys.has(getChangeKey(change)));
  for (const [table, tableChanges] of groupBy(changes, (change) => change.table)) {
    const records = tableChanges.map(({ record }) => record);
    await replaceWithTombstones(transaction, table, records.filter(isTombstone));
    await upsertRecords(
      transaction,
      table,
      records.filter((record): record is AnyRecord => !isTombstone(record)),
    );
  }
}
