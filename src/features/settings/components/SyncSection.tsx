import { toWallClock } from '@guidetally/domain/calendar';
import { isTombstone } from '@guidetally/domain/records/types';
import { ActionButton } from '../../../shared/components/ActionButton';
import { LongSection } from '../../../shared/components/layout/LongSection';
import { Section, SectionBlock } from '../../../shared/components/layout/Section';
import { ListRow } from '../../../shared/components/ListRow';
import { useShowNotice } from '../../../shared/components/overlay/NoticeProvider';
import { RecordRow } from '../../../shared/components/RecordRow';
import type { Reader } from '../../../shared/database/database';
import { requeueFailedUploads } from '../../../shared/database/photoFile.repository';
import { findRejectedChanges, requeueRejected } from '../../../shared/database/queue.repository';
import { useAction } from '../../../shared/hooks/useAction';
import { useLiveQuery } from '../../../shared/hooks/useLiveQuery';
import { useAccount, useFormatter, useSyncStatus } from '../../../shared/hooks/useServices';
import { useOpenEditor } from '../../../shared/navigation/useOpenEditor';
import { describeUnsynced } from '../services/describeUnsynced';

const findRejections = (reader: Reader) => findRejectedChanges(reader, 200);

/** The last sync, what is waiting, "Sync now", and each record that the server refused. */
export function SyncSection() {
  const { database, sync } = useAccount();
  const { formatWallClock } = useFormatter();
  const { openRecord } = useOpenEditor();
  const showNotice = useShowNotice();
  const { runAction, isRunning } = useAction();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  const unsynced = useLiveQuery(['sync_queue', 'photo_files'], describeUnsynced);
  const rejections = useLiveQuery(['sync_queue'], findRejections) ?? [];

  async function syncNow() {
    await database.write(requeueRejected);
    await database.write(requeueFailedUploads);
    if (!(await sync.syncNow())) showNotice('Couldn’t sync. Your changes are safe on this device.');
  }

  return (
    <>
      <Section label="Sync">
        <ListRow
          icon={unsynced ? 'cloud-upload-outline' : 'cloud-check-outline'}
          title={unsynced ? `${unsynced} waiting` : 'No changes waiting'}
          subtitle={
            lastSyncAt
              ? `Last sync: ${formatWallClock(toWallClock(new Date(lastSyncAt)))}`
              : 'Not synced yet'
          }
        />
        <SectionBlock>
          <ActionButton
            label="Sync now"
            icon="sync"
            variant="outlined"
            isBusy={isRunning}
            onPress={() => runAction(syncNow)}
          />
        </SectionBlock>
      </Section>
      <LongSection
        label="Rejected by the server: open each to correct it"
        items={rejections}
        initialCount={5}
        renderRow={({ table, record, rejection, sequence }) =>
          isTombstone(record) ? (
            <ListRow key={sequence} title="A deletion" subtitle={rejection ?? ''} />
          ) : (
            <RecordRow
              key={sequence}
              table={table}
              record={record}
              detail={rejection ?? ''}
              onPress={() => openRecord(table, record.id)}
            />
          )
        }
      />
    </>
  );
}
