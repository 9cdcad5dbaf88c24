import type { RecordByTable, TableName } from '@guidetally/domain/records/types';
import { Fragment, useCallback, type ReactNode } from 'react';
import type { Reader } from '../../database/database';
import { findLiveRecord } from '../../database/record.repository';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useAccount } from '../../hooks/useServices';
import { EmptyCard } from '../EmptyCard';
import { Page } from '../layout/Page';
import { ScrollColumn } from '../layout/ScrollColumn';

export interface EditedRecord<Table extends TableName> {
  /** A new record's id is chosen once, so that saving twice cannot make two. */
  id: string;
  /** The record as it was when the editor opened. Undefined for a new one. */
  stored: RecordByTable[Table] | undefined;
}

interface RecordLoaderProps<Table extends TableName> {
  table: Table;
  id: string | undefined;
  children: (record: EditedRecord<Table>) => ReactNode;
}

/** Loads an editor's record once, or says that it no longer exists. */
export function RecordLoader<Table extends TableName>({
  table,
  id,
  children,
}: RecordLoaderProps<Table>) {
  const { createId } = useAccount();
  const loadRecord = useCallback(
    async (reader: Reader) => ({
      id: id ?? createId(),
      stored: await findLiveRecord(reader, table, id),
    }),
    [table, id, createId],
  );
  const record = useLiveQuery([], loadRecord);

  if (!record) return null;
  if (id === undefined || record.stored)
    return <Fragment key={record.id}>{children(record)}</Fragment>;
  return (
    <Page title="Not found">
      <ScrollColumn>
        <EmptyCard
          icon="trash-can-outline"
          message="This was deleted."
          hint="Tours, commitments and reviews can be restored from Recently deleted, in Settings."
        />
      </ScrollColumn>
    </Page>
  );
}
