import { StyleSheet } from 'react-native';
import { StatusPill } from '../../../shared/components/StatusPill';
import { Tappable } from '../../../shared/components/Tappable';
import type { UploadState } from '../../../shared/database/photoFile.repository';
import { sizes } from '../../../shared/design/tokens';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount } from '../../../shared/hooks/useServices';
import { retryFailedUploads } from '../services/photo.service';

function RetryBadge() {
  const account = useAccount();
  const { runAction } = useAction();
  return (
    <Tappable onPress={() => runAction(() => retryFailedUploads(account))} style={styles.retry}>
      <StatusPill tone="error" label="Failed · Retry" />
    </Tappable>
  );
}

interface UploadBadgeProps {
  uploadState: UploadState | undefined;
}

/** Marks a photo that the server does not have yet. */
export function UploadBadge({ uploadState }: UploadBadgeProps) {
  if (uploadState === 'failed') return <RetryBadge />;
  return uploadState === 'pending' && <StatusPill tone="neutral" label="Pending" />;
}

const styles = StyleSheet.create({
  retry: { minHeight: sizes.touchTarget, maxWidth: '100%' },
});
