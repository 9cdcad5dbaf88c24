import { getDayPart, toWallClock } from '@guidetally/domain/calendar';
import type { TableName } from '@guidetally/domain/records/types';
import { useCallback } from 'react';
import { ActionButton } from '../../../shared/components/ActionButton';
import { AppText } from '../../../shared/components/AppText';
import { EmptyCard } from '../../../shared/components/EmptyCard';
import { CardList } from '../../../shared/components/layout/CardList';
import { Page } from '../../../shared/components/layout/Page';
import { Panel } from '../../../shared/components/layout/Panel';
import { RowFooter } from '../../../shared/components/layout/RowFooter';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { RecordRow } from '../../../shared/components/RecordRow';
import type { Reader } from '../../../shared/database/database';
import { editRecords, writeRecords } from '../../../shared/database/recordWriter';
import { useAction } from '../../../shared/hooks/useAction';
import { usePagedQuery } from '../../../shared/hooks/useLiveQuery';
import { useAccount, useFormatter } from '../../../shared/hooks/useServices';
import { findRecentlyDeleted, RESTORABLE_TABLES } from '../services/deleted.repository';

export function RecentlyDeletedScreen() {
  const account = useAccount();
  const showNotice = useShowNotice();
  const { formatDay } = useFormatter();
  const { runAction } = useAction();
  const { rows, loadMore } = usePagedQuery(
    RESTORABLE_TABLES,
    useCallback(
      (reader: Reader, limit: number) => findRecentlyDeleted(reader, account.getNow(), limit),
      [account],
    ),
  );

  async function restoreRecord(table: TableName, id: string) {
    showNotice(
      'Restored',
      await writeRecords(account, (writer) =>
        editRecords(writer, table, [id], () => ({ deleted: false })),
      ),
    );
  }

  return (
    <Page title="Recently deleted">
      <CardList
        items={rows}
        getKey={({ table, record }) => `${table}/${record.id}`}
        onEndReached={loadMore}
        renderCard={({ table, record }) => (
          <Panel isFlush>
            <RecordRow table={table} record={record} />
            <RowFooter>
              <AppText isMuted>
                Deleted {formatDay(getDayPart(toWallClock(new Date(record.updatedAt))), 'dayMonth')}
              </AppText>
              <ActionButton
                label="Restore"
                variant="outlined"
                onPress={() => runAction(() => restoreRecord(table, record.id))}
              />
            </RowFooter>
          </Panel>
        )}
        empty={
          <EmptyCard
            icon="delete-restore"
            message="Nothing deleted lately"
            hint="Deleted tours, commitments and reviews can be restored here for 30 days."
          />
        }
      />
    </Page>
  );
}
