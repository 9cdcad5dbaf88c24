import type { TableName, Tombstone } from '@guidetally/domain/records/types';
import type { Reader, Transaction } from './database';
import { ID_IN_LIST } from './record.repository';

export async function findTombstones(
  reader: Reader,
  table: TableName,
  ids: readonly string[],
): Promise<Tombstone[]> {
  const rows = await reader.selectRows<{ body: string }>(
    `SELECT body FROM tombstones WHERE tableName = ? AND ${ID_IN_LIST}`,
    [table, JSON.stringify(ids)],
  );
  return rows.map(({ body }) => JSON.parse(body) as Tombstone);
}

/** Removes purged records. A record that is stored again later takes precedence over its tombstone. */
export async function replaceWithTombstones(
  transaction: Transaction,
  table: TableName,
  tombstones: readonly Tombstone[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const ids = JSON.stringify(tombstones.map(({ id }) => id));
  await transaction.modifyRows(table, `DELETE FROM ${table} WHERE ${ID_IN_LIST}`, [ids]);
  await transaction.modifyRows(
    'tombstones',
    `REPLACE INTO tombstones (tableName, id, body) SELECT ?, value ->> 'id', value FROM json_each(?)`,
    [table, JSON.stringify(tombstones)],
  );
}
