import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications, Reminder } from '../../shared/ports';
import { doNothing } from '../../shared/utils/async';

const CHANNEL_ID = 'tour-reminders';

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Tour reminders',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

/** An iOS calendar trigger has no zone, so it follows the phone's zone while the app is closed. */
function buildTrigger(firesAt: Date): ExpoNotifications.NotificationTriggerInput {
  const { CALENDAR, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  if (Platform.OS === 'android') return { type: DATE, date: firesAt, channelId: CHANNEL_ID };
  return {
    type: CALENDAR,
    year: firesAt.getFullYear(),
    month: firesAt.getMonth() + 1,
    day: firesAt.getDate(),
    hour: firesAt.getHours(),
    minute: firesAt.getMinutes(),
  };
}

/** Cancels only obsolete reminders, so being suspended halfway leaves the others in place. */
async function replaceScheduled(reminders: Reminder[]) {
  const tourIds = new Set(reminders.map(({ tourId }) => tourId));
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!tourIds.has(identifier))
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { tourId, title, body, firesAt } of reminders) {
    // Scheduling under an existing identifier replaces that notification.
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: tourId,
      content: { title, body, sound: true },
      trigger: buildTrigger(firesAt),
    });
  }
}

async function clearAll() {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await ExpoNotifications.dismissAllNotificationsAsync();
}

function subscribeToTaps(listener: (tourId: string) => void) {
  const handleResponse = (response: ExpoNotifications.NotificationResponse | null) => {
    if (!response) return;
    ExpoNotifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  handleResponse(ExpoNotifications.getLastNotificationResponse());
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPhoneNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Operations run in order, so that scheduling in progress cannot outlast a sign-out.
  let previousOperation = Promise.resolve();
  function runInOrder(operation: () => Promise<void>) {
    const result = previousOperation.then(operation);
    previousOperation = result.catch(doNothing);
    return result;
  }

  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    async requestPermission() {
      await createAndroidChannel();
      const permissions = await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return permissions.granted;
    },
    replaceScheduled: (reminders) => runInOrder(() => replaceScheduled(reminders)),
    clearAll: () => runInOrder(clearAll),
    subscribeToTaps,
  };
}
