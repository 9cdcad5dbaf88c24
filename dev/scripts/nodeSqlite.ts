import type { Database } from 'better-sqlite3';
import type { SqlConnection } from '../../src/shared/ports';

/** Rethrows as a plain `Error`, since the native module's belong to another realm under Jest. */
function runAsPromise<Result>(work: () => Result): Promise<Result> {
  try {
    return Promise.resolve(work());
  } catch (error) {
    return Promise.reject(new Error((error as Error).message));
  }
}

/** Gives a better-sqlite3 database the interface of expo-sqlite's. Closing it is up to the caller. */
export function wrapNodeSqlite(sqlite: Database): SqlConnection {
  return {
    execAsync: (sql) => runAsPromise(() => void sqlite.exec(sql)),
    runAsync: (sql, params) => runAsPromise(() => sqlite.prepare(sql).run(params)),
    getAllAsync: <Row>(sql: string, params: unknown[]) =>
      runAsPromise(() => sqlite.prepare(sql).all(params) as Row[]),
    closeAsync: () => Promise.resolve(),
  };
}
