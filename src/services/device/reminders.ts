import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission, ReminderScheduler } from '../reminders';

const CHANNEL_ID = 'warranty-reminders';

/** Android 13 shows no permission prompt until a channel exists. Without ours, it uses a default one. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Warranty reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(() => undefined);
}

async function permissionFrom(ask: () => Promise<{ granted: boolean }>): Promise<Permission> {
  await createChannel();
  return (await ask()).granted ? 'granted' : 'denied';
}

export function createDeviceScheduler(): ReminderScheduler {
  // Without a handler, a reminder that falls due while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    requestPermission: () => permissionFrom(Notifications.requestPermissionsAsync),
    readPermission: () => permissionFrom(Notifications.getPermissionsAsync),

    schedule: (warrantyId, date, title, body, identifier) =>
      Notifications.scheduleNotificationAsync({
        identifier,
        content: { title, body, sound: true, data: warrantyId ? { warrantyId } : {} },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      }),

    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    async listPendingIds() {
      return (await Notifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      );
    },

    onTap(listener) {
      const report = (response: Notifications.NotificationResponse | null): void => {
        const warrantyId = response?.notification.request.content.data?.warrantyId;
        if (typeof warrantyId !== 'string') return;
        // Otherwise the next listener would be told of the same tap.
        Notifications.clearLastNotificationResponse();
        listener(warrantyId);
      };
      report(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },

    openSystemSettings: openSettings,
  };
}
