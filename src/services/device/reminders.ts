import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Permission, ReminderScheduler } from '../reminders';

const CHANNEL_ID = 'warranty-reminders';

/**
 * Android 13 shows no permission prompt until a channel exists. Returns the channel with the user's
 * settings, or null on iOS and on failure, where expo-notifications uses its fallback channel.
 */
async function createChannel(): Promise<Notifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Warranty reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(() => null);
}

async function resolvePermission(
  getResponse: () => Promise<Notifications.PermissionResponse>,
): Promise<Permission> {
  const channel = await createChannel();
  // On Android 13, `granted` covers only the runtime permission. `status` also covers the app setting.
  const { status } = await getResponse();
  // Android users can also disable this one channel, which leaves the permission granted.
  const isChannelDisabled = channel?.importance === Notifications.AndroidImportance.NONE;
  return status === Notifications.PermissionStatus.GRANTED && !isChannelDisabled
    ? 'granted'
    : 'denied';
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
    requestPermission: () => resolvePermission(Notifications.requestPermissionsAsync),
    readPermission: () => resolvePermission(Notifications.getPermissionsAsync),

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
