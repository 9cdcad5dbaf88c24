import type { TableName } from '@guidetally/domain/records/types';
import { useCallback, useEffect, useState } from 'react';
import type { LocalTable, Reader } from '../database/database';
import { findLiveRecord } from '../database/record.repository';
import { coalesceRuns } from '../utils/async';
import { useAccount } from './useServices';

/**
 * Runs `query`, and again whenever one of `tables` changes. `query` must keep its identity between
 * renders. The result is undefined at first, and stays at its last value while a new one loads.
 */
export function useLiveQuery<Result>(
  tables: readonly LocalTable[],
  query: (reader: Reader) => Promise<Result>,
): Result | undefined {
  const { database, signal } = useAccount();
  const [state, setState] = useState<{ result?: Result; error?: Error }>({});
  const tableList = tables.join();

  useEffect(() => {
    let isCurrent = true;
    const runQuery = coalesceRuns(async () => {
      const nextState = await database.read(query).then(
        (result) => ({ result }),
        (error: Error) => ({ error }),
      );
      if (isCurrent && !signal.aborted) setState(nextState);
    });
    void runQuery();
    const unsubscribe = database.subscribe(
      tableList.split(',') as LocalTable[],
      () => void runQuery(),
    );
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [database, signal, query, tableList]);

  if (state.error) throw state.error;
  return state.result;
}

/** A live query for a long list. `loadMore` doubles the row limit, so total work stays linear. */
export function usePagedQuery<Row>(
  tables: readonly LocalTable[],
  query: (reader: Reader, limit: number) => Promise<Row[]>,
  firstLimit = 30,
) {
  const [limit, setLimit] = useState(firstLimit);
  const rows = useLiveQuery(
    tables,
    useCallback((reader: Reader) => query(reader, limit), [query, limit]),
  );
  const loadMore = () => {
    if (rows && rows.length >= limit) setLimit(limit * 2);
  };
  return { rows, loadMore };
}

/** Follows one record. It is undefined while loading, and when the link leads nowhere. */
export function useLiveRecord<Table extends TableName>(
  table: Table,
  id: string | null | undefined,
) {
  return useLiveQuery(
    [table],
    useCallback((reader: Reader) => findLiveRecord(reader, table, id), [table, id]),
  );
}
