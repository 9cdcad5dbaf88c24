import type { TableName } from '@guidetally/domain/records/types';
import type { SqlConnection, SqlValue, Unsubscribe } from '../ports';
import { doNothing } from '../utils/async';

export type LocalTable = TableName | 'sync_queue' | 'photo_files' | 'tombstones' | 'device';

export interface Reader {
  selectRows: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** Runs a statement that modifies `table`, which is announced after the commit. */
  modifyRows: (table: LocalTable, sql: string, params?: SqlValue[]) => Promise<void>;
  executeScript: (sql: string) => Promise<void>;
}

export interface Database {
  /** Rejects when the database cannot be opened. Work requested earlier waits for it. */
  opened: Promise<unknown>;
  /** Runs queries against committed data. No write starts until they finish. */
  read: <Result>(work: (reader: Reader) => Promise<Result>) => Promise<Result>;
  /** Runs `work` in a transaction. Writes run one at a time, in the order of the calls. */
  write: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
  /** Calls `listener` after each commit that changed one of `tables`. */
  subscribe: (tables: readonly LocalTable[], listener: () => void) => Unsubscribe;
  /** Closes the connection after the work already requested. */
  close: () => Promise<void>;
}

/** Wraps one SQLite connection with ordering, transactions and change events. */
export function createDatabase(
  pendingConnection: SqlConnection | Promise<SqlConnection>,
): Database {
  const opened = Promise.resolve(pendingConnection);
  const subscriptions = new Set<{ tables: readonly LocalTable[]; listener: () => void }>();
  const reader: Reader = {
    selectRows: async (sql, params = []) => (await opened).getAllAsync(sql, params),
  };
  let writesSettled = opened.then(doNothing, doNothing);
  let allSettled = writesSettled;

  function runExclusively<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = allSettled.then(work);
    writesSettled = result.then(doNothing, doNothing);
    allSettled = writesSettled;
    return result;
  }

  async function runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>) {
    const connection = await opened;
    const changedTables = new Set<LocalTable>();
    await connection.execAsync('BEGIN');
    try {
      const result = await work({
        ...reader,
        executeScript: (sql) => connection.execAsync(sql),
        async modifyRows(table, sql, params = []) {
          const { changes } = await connection.runAsync(sql, params);
          if (changes > 0) changedTables.add(table);
        },
      });
      await connection.execAsync('COMMIT');
      return { result, changedTables };
    } catch (error) {
      // ROLLBACK fails when SQLite has already rolled back, as it does on a full disk.
      await connection.execAsync('ROLLBACK').catch(doNothing);
      throw error;
    }
  }

  return {
    opened,
    read(work) {
      const result = writesSettled.then(() => work(reader));
      allSettled = Promise.allSettled([allSettled, result]).then(doNothing);
      return result;
    },
    async write(work) {
      const { result, changedTables } = await runExclusively(() => runTransaction(work));
      for (const { tables, listener } of [...subscriptions]) {
        if (tables.some((table) => changedTables.has(table))) listener();
      }
      return result;
    },
    subscribe(tables, listener) {
      const subscription = { tables, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
    close: () => runExclusively(async () => (await opened).closeAsync()),
  };
}
