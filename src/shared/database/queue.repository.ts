import { TABLE_NAMES, type TableName } from '@guidetally/domain/records/types';
import { getRecordKey, type Change, type Rejection } from '@guidetally/domain/sync/protocol';
import type { Reader, Transaction } from './database';
import { countRows } from './record.repository';

/** A record that waits to be pushed. Each edit gives it a new, higher `sequence`. */
export interface QueuedChange extends Change {
  sequence: number;
  rejection: string | null;
  /** The length of the record's JSON. */
  characterCount: number;
}

const QUEUED_BODY = `coalesce(
  CASE queue.tableName
    ${TABLE_NAMES.map((table) => `WHEN '${table}' THEN (SELECT body FROM ${table} WHERE id = queue.id)`).join(' ')}
  END,
  (SELECT body FROM tombstones WHERE tableName = queue.tableName AND id = queue.id))`;

async function selectQueuedChanges(
  reader: Reader,
  condition: string,
  limit: number,
): Promise<QueuedChange[]> {
  const rows = await reader.selectRows<{
    sequence: number;
    tableName: TableName;
    rejection: string | null;
    body: string;
  }>(
    `SELECT sequence, tableName, rejection, ${QUEUED_BODY} AS body
     FROM sync_queue AS queue WHERE ${condition} ORDER BY sequence LIMIT ?`,
    [limit],
  );
  return rows.map(({ sequence, tableName, rejection, body }) => ({
    table: tableName,
    record: JSON.parse(body) as Change['record'],
    sequence,
    rejection,
    characterCount: body.length,
  }));
}

export function findSendableChanges(reader: Reader, limit: number): Promise<QueuedChange[]> {
  return selectQueuedChanges(reader, 'rejection IS NULL', limit);
}

export function findRejectedChanges(reader: Reader, limit: number): Promise<QueuedChange[]> {
  return selectQueuedChanges(reader, 'rejection IS NOT NULL', limit);
}

export function countSendableChanges(reader: Reader): Promise<number> {
  return countRows(reader, 'sync_queue WHERE rejection IS NULL');
}

/** Counts every change that the server does not have, rejected ones included. */
export function countQueuedChanges(reader: Reader): Promise<number> {
  return countRows(reader, 'sync_queue');
}

/** Returns the keys of the records that a push through `sentSequence` did not deliver. */
export async function findUndeliveredKeys(
  reader: Reader,
  sentSequence: number,
): Promise<Set<string>> {
  const rows = await reader.selectRows<{ tableName: string; id: string }>(
    'SELECT tableName, id FROM sync_queue WHERE sequence > ? OR rejection IS NOT NULL',
    [sentSequence],
  );
  return new Set(rows.map(({ tableName, id }) => getRecordKey(tableName, id)));
}

export function enqueueRecords(
  transaction: Transaction,
  table: TableName,
  ids: readonly string[],
): Promise<void> {
  return transaction.modifyRows(
    'sync_queue',
    'REPLACE INTO sync_queue (tableName, id) SELECT ?, value FROM json_each(?)',
    [table, JSON.stringify(ids)],
  );
}

export function enqueueAllRecords(transaction: Transaction): Promise<void> {
  const selects = TABLE_NAMES.map((table) => `SELECT '${table}', id FROM ${table}`);
  return transaction.modifyRows(
    'sync_queue',
    `REPLACE INTO sync_queue (tableName, id)
     ${selects.join(' UNION ALL ')} UNION ALL SELECT tableName, id FROM tombstones`,
  );
}

/** Records why the server refused records, unless they were edited after being sent. */
export async function markRejected(
  transaction: Transaction,
  rejections: readonly Rejection[],
  sentSequence: number,
): Promise<void> {
  for (const { table, id, reason } of rejections) {
    await transaction.modifyRows(
      'sync_queue',
      'UPDATE sync_queue SET rejection = ? WHERE tableName = ? AND id = ? AND sequence <= ?',
      [reason, table, id, sentSequence],
    );
  }
}

/** Removes delivered records. One that was edited after being sent has a higher sequence. */
export function dequeueThrough(transaction: Transaction, sentSequence: number): Promise<void> {
  return transaction.modifyRows(
    'sync_queue',
    'DELETE FROM sync_queue WHERE sequence <= ? AND rejection IS NULL',
    [sentSequence],
  );
}

export function requeueRejected(transaction: Transaction): Promise<void> {
  return transaction.modifyRows(
    'sync_queue',
    'REPLACE INTO sync_queue (tableName, id) SELECT tableName, id FROM sync_queue WHERE rejection IS NOT NULL',
  );
}
