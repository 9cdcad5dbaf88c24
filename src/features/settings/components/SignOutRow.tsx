import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../../shared/components/ListRow';
import { useAskQuestion } from '../../../shared/components/overlay/DialogProvider';
import { useAction } from '../../../shared/hooks/useAction';
import { useAccount, useServices } from '../../../shared/hooks/useServices';
import { describeUnsynced } from '../services/describeUnsynced';

/** Syncs, warns if that was not enough, and signs out. */
export function SignOutRow() {
  const { session } = useServices();
  const { database, sync } = useAccount();
  const askQuestion = useAskQuestion();
  const { runAction, isRunning } = useAction();

  async function signOut() {
    const hasSynced = await sync.syncNow();
    const unsynced = await database.read(describeUnsynced);
    if (unsynced || !hasSynced) {
      const message = unsynced
        ? `Not synced yet: ${unsynced}. Your data stays on this device, and syncs when you next sign in here.`
        : 'You will need a connection to sign in and see your agenda again.';
      if (
        !(await askQuestion({
          title: 'Sign out?',
          message,
          answers: ['Sign out anyway'],
          isDestructive: true,
        }))
      )
        return;
    }
    await session.signOut();
  }

  return (
    <ListRow
      icon="logout"
      title="Sign out"
      trailing={isRunning && <ActivityIndicator aria-hidden />}
      onPress={() => runAction(signOut)}
    />
  );
}
