import { isTombstone, type TableName } from '@guidetally/domain/records/types';
import type { Change, WireChange } from '@guidetally/domain/sync/protocol';
import { fromWireChange, toWireChange } from '@guidetally/domain/sync/wire';
import type { EntityManager } from 'typeorm';
import type { AccountSnapshot, LockedAccount } from '../database/accountLock';

const PAGE_ROW_LIMIT = 2000;
const PAGE_BYTE_LIMIT = 2 * 1024 * 1024;

/** A stored record, left as JSON text so that a page is sent without being parsed. */
export interface SerializedRecord {
  table: TableName;
  id: string;
  syncStamp: number;
  json: string;
}

export async function findRecords(
  { manager, userId }: LockedAccount,
  keys: readonly { table: TableName; id: string }[],
): Promise<Change[]> {
  if (keys.length === 0) return [];
  // The subquery's LIMIT forces one index lookup a key, whatever the table's statistics say.
  const rows = await manager.query<WireChange[]>(
    `SELECT keys.table_name AS "table", stored.body AS record
     FROM unnest($2::text[], $3::text[]) AS keys (table_name, id),
       LATERAL (
         SELECT body FROM records
         WHERE user_id = $1 AND table_name = keys.table_name AND id = keys.id LIMIT 1
       ) AS stored`,
    [userId, keys.map(({ table }) => table), keys.map(({ id }) => id)],
  );
  return rows.map(fromWireChange);
}

/** Returns the next page of records whose sync stamp is above `cursor`, in stamp order. */
export function findRecordPage(
  account: AccountSnapshot,
  cursor: number,
): Promise<SerializedRecord[]> {
  if (cursor >= account.syncStamp) return Promise.resolve([]);
  // Walks the index row by row. Given one large LIMIT and stale statistics, the planner would
  // sort the whole account for every page.
  return account.manager.query(
    `WITH RECURSIVE page (table_name, id, sync_stamp, json, row_count, byte_count) AS (
       SELECT '' COLLATE "C", '' COLLATE "C", $2::bigint, '', 0, 0
       UNION ALL
       SELECT successor.*, row_count + 1, byte_count + octet_length(successor.json)
       FROM page, LATERAL (
         SELECT table_name, id, sync_stamp, body::text AS json FROM records
         WHERE user_id = $1 AND sync_stamp > 0 AND sync_stamp > page.sync_stamp
         ORDER BY sync_stamp LIMIT 1
       ) AS successor
       WHERE successor.sync_stamp <= $3
         AND row_count < ${PAGE_ROW_LIMIT} AND byte_count < ${PAGE_BYTE_LIMIT}
     )
     SELECT table_name AS "table", id, sync_stamp AS "syncStamp", json
     FROM page WHERE row_count > 0 ORDER BY row_count`,
    [account.userId, cursor, account.syncStamp],
  );
}

/** Upserts `changes`, which must have distinct keys, giving each the account's next sync stamp. */
export async function storeRecords(
  account: LockedAccount,
  changes: readonly Change[],
): Promise<void> {
  if (changes.length === 0) return;
  const baseStamp = Math.max(account.syncStamp, account.now.getTime());
  account.syncStamp = baseStamp + changes.length;
  await account.manager.query(
    `WITH advanced AS (UPDATE users SET sync_stamp = $3 WHERE id = $1)
     INSERT INTO records (user_id, table_name, id, sync_stamp, deletion_received_at, body)
     SELECT $1, table_name, id, $2 + position, CASE WHEN awaits_purge THEN $4::timestamptz END, body::json
     FROM unnest($5::text[], $6::text[], $7::boolean[], string_to_array($8, E'\\n'))
       WITH ORDINALITY AS changes (table_name, id, awaits_purge, body, position)
     ON CONFLICT (user_id, table_name, id) DO UPDATE SET
       sync_stamp = excluded.sync_stamp,
       deletion_received_at = excluded.deletion_received_at,
       body = excluded.body`,
    [
      account.userId,
      baseStamp,
      account.syncStamp,
      account.now,
      changes.map(({ table }) => table),
      changes.map(({ record }) => record.id),
      changes.map(({ record }) => record.deleted && !isTombstone(record)),
      // JSON.stringify escapes newlines, so one body a line avoids array-literal escaping.
      changes.map((change) => JSON.stringify(toWireChange(change).record)).join('\n'),
    ],
  );
}

export async function findUsersWithExpiredDeletions(
  manager: EntityManager,
  cutoff: Date,
): Promise<string[]> {
  const rows = await manager.query<{ user_id: string }[]>(
    'SELECT DISTINCT user_id FROM records WHERE deletion_received_at <= $1',
    [cutoff],
  );
  return rows.map((row) => row.user_id);
}

/** Returns up to one page of the records whose deletion arrived at or before `cutoff`. */
export async function findExpiredDeletions(
  account: LockedAccount,
  cutoff: Date,
): Promise<Change[]> {
  const rows = await account.manager.query<WireChange[]>(
    `SELECT table_name AS "table", body AS record FROM records
     WHERE user_id = $1 AND deletion_received_at <= $2 LIMIT ${PAGE_ROW_LIMIT}`,
    [account.userId, cutoff],
  );
  return rows.map(fromWireChange);
}
