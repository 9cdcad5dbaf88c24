import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAccount, usePorts } from '../../../shared/hooks/useServices';
import { useAppNavigation } from '../../../shared/navigation/routes';
import { coalesceRuns, reportError } from '../../../shared/utils/async';
import { refreshReminders } from '../services/reminder.service';

const ZONE_POLL_MS = 60_000;

/** Keeps reminders in step with tours and the time zone, and opens the tour of a tapped one. */
export function useReminderSync(): void {
  const account = useAccount();
  const ports = usePorts();
  const navigation = useAppNavigation();

  useEffect(() => {
    if (!ports.notifications) return;
    let zoneOffset: number;
    const runRefresh = coalesceRuns(() => refreshReminders(account, ports));
    function requestRefresh() {
      zoneOffset = ports.getNow().getTimezoneOffset();
      runRefresh().catch(reportError);
    }

    requestRefresh();
    const zoneTimer = setInterval(() => {
      if (ports.getNow().getTimezoneOffset() !== zoneOffset) requestRefresh();
    }, ZONE_POLL_MS);
    const subscriptions = [
      account.database.subscribe(['tours'], requestRefresh),
      ports.subscribeToForeground(requestRefresh),
      // Pushed, so that an editor which is already open keeps its unsaved form.
      ports.notifications.subscribeToTaps((id) =>
        navigation.dispatch(StackActions.push('TourEditor', { id })),
      ),
    ];
    return () => {
      clearInterval(zoneTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [account, ports, navigation]);
}
