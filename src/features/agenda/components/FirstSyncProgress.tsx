import { ProgressCard } from '../../../shared/components/ProgressCard';
import { formatCount } from '../../../shared/format/phrases';
import { useSyncStatus } from '../../../shared/hooks/useServices';

/** Stands in for the agenda while a new device downloads the account. */
export function FirstSyncProgress() {
  const receivedCount = useSyncStatus((status) => status.receivedCount);
  return (
    <ProgressCard
      title="Fetching your agenda…"
      detail={`${formatCount(receivedCount, 'entry', 'entries')} so far`}
    />
  );
}
