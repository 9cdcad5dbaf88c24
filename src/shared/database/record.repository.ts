import { indexById, splitIntoChunks } from '@guidetally/domain/collections';
import type { RecordByTable, TableName } from '@guidetally/domain/records/types';
import type { SqlValue } from '../ports';
import type { Reader, Transaction } from './database';
import { QUERY_COLUMNS } from './queryColumns';

/** Well below SQLite's 32,766 parameters a statement. */
const ROWS_PER_STATEMENT = 500;

/** SQL that matches the ids in one JSON array parameter, which avoids SQLite's parameter limit. */
export const ID_IN_LIST = 'id IN (SELECT value FROM json_each(?))';

/** Selects records with `clause`, the SQL that follows the table name. */
export async function selectRecords<Table extends TableName>(
  reader: Reader,
  table: Table,
  clause: string,
  params: SqlValue[] = [],
): Promise<RecordByTable[Table][]> {
  const rows = await reader.selectRows<{ body: string }>(
    `SELECT body FROM ${table} ${clause}`,
    params,
  );
  return rows.map(({ body }) => JSON.parse(body) as RecordByTable[Table]);
}

export async function countRows(
  reader: Reader,
  source: string,
  params: SqlValue[] = [],
): Promise<number> {
  const [row] = await reader.selectRows<{ count: number }>(
    `SELECT count(*) AS count FROM ${source}`,
    params,
  );
  return row?.count ?? 0;
}

/** Finds records by id, deleted ones included. */
export async function findRecords<Table extends TableName>(
  reader: Reader,
  table: Table,
  ids: readonly string[],
): Promise<RecordByTable[Table][]> {
  return ids.length === 0
    ? []
    : selectRecords(reader, table, `WHERE ${ID_IN_LIST}`, [JSON.stringify(ids)]);
}

/** Resolves links. A link that is null, or whose record is deleted, has no entry in the result. */
export async function findLinkedRecords<Table extends TableName>(
  reader: Reader,
  table: Table,
  ids: readonly (string | null | undefined)[],
): Promise<ReadonlyMap<string | null | undefined, RecordByTable[Table]>> {
  const distinctIds = [...new Set(ids)].filter((id) => typeof id === 'string');
  const records = await findRecords(reader, table, distinctIds);
  return indexById(records.filter((record) => !record.deleted));
}

export async function findLiveRecord<Table extends TableName>(
  reader: Reader,
  table: Table,
  id: string | null | undefined,
): Promise<RecordByTable[Table] | undefined> {
  return (await findLinkedRecords(reader, table, [id])).get(id);
}

/** Stores records, without queueing them for sync. */
export async function upsertRecords<Table extends TableName>(
  transaction: Transaction,
  table: Table,
  records: readonly RecordByTable[Table][],
): Promise<void> {
  const columns = ['deleted', 'body', ...Object.keys(QUERY_COLUMNS[table])];
  const getters = Object.values<(record: RecordByTable[Table]) => SqlValue>(QUERY_COLUMNS[table]);
  const placeholders = `(?${',?'.repeat(columns.length)})`;
  for (const chunk of splitIntoChunks(records, ROWS_PER_STATEMENT)) {
    const params: SqlValue[] = [];
    for (const record of chunk) {
      params.push(record.id, Number(record.deleted), JSON.stringify(record));
      for (const getValue of getters) params.push(getValue(record));
    }
    await transaction.modifyRows(
      table,
      `INSERT INTO ${table} (id, ${columns.join()}) VALUES ${chunk.map(() => placeholders).join()}
       ON CONFLICT (id) DO UPDATE SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`,
      params,
    );
  }
}
