import { StyleSheet, View } from 'react-native';
import { useColors } from '../../design/theme';
import { spacing } from '../../design/tokens';
import { useSyncStatus } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';
import type { SyncProblem } from '../../sync/syncScheduler';
import { ActionButton } from '../ActionButton';
import { AppIcon, type IconName } from '../AppIcon';
import { AppText } from '../AppText';

const PROBLEM_DISPLAY: Record<SyncProblem, { icon: IconName; message: string }> = {
  offline: { icon: 'cloud-off-outline', message: 'Offline – changes will sync' },
  expired: { icon: 'lock-clock', message: 'Session expired – sign in again to sync' },
  device: { icon: 'alert-outline', message: 'Sync is paused – check this device’s free space' },
};

/** Says why changes are not reaching the server, while they are not. */
export function SyncBanner() {
  const { ink, tint } = useColors().tones.warning;
  const navigation = useAppNavigation();
  const problem = useSyncStatus((status) => status.problem);
  if (!problem) return null;
  const { icon, message } = PROBLEM_DISPLAY[problem];
  return (
    <View role="status" aria-live="polite" style={[styles.banner, { backgroundColor: tint }]}>
      <AppIcon name={icon} size={18} color={ink} />
      <AppText variant="strong" color={ink} isCompact style={styles.message}>
        {message}
      </AppText>
      {problem === 'expired' && (
        <ActionButton
          label="Sign in"
          variant="text"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  message: { paddingVertical: spacing.sm },
});
