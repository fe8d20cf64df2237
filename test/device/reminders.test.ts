import { openSettings } from 'expo-linking';
import type { Notification } from 'expo-notifications';

import { createDeviceScheduler } from '@/services/device/reminders';
import type { ReminderScheduler } from '@/services/reminders';

import {
  AndroidImportance,
  getPermissionsAsync,
  notificationSystem,
  resetNotificationSystem,
  setNotificationChannelAsync,
  tapNotification,
} from '../native/mocks/notifications';
import { describeOnPlatform } from '../native/platform';

const CHANNEL_ID = 'warranty-reminders';
const DUE_DATE = new Date('2027-02-16T09:00:00Z');

let scheduler: ReminderScheduler;

function scheduleReminder(id: string, title = 'Title') {
  return scheduler.schedule('warranty-1', DUE_DATE, title, 'Body', id);
}

beforeEach(() => {
  resetNotificationSystem();
  scheduler = createDeviceScheduler();
});

describe('permission', () => {
  it('reads as denied before the first request, without prompting', async () => {
    expect(await scheduler.readPermission()).toBe('denied');
    expect(notificationSystem.promptCount).toBe(0);
  });

  it.each(['granted', 'denied'] as const)('returns the prompt answer "%s"', async (answer) => {
    notificationSystem.promptAnswer = answer;

    expect(await scheduler.requestPermission()).toBe(answer);
    expect(notificationSystem.promptCount).toBe(1);
  });

  it('reflects a change made in system settings', async () => {
    await scheduler.requestPermission();

    notificationSystem.permission = 'denied';

    expect(await scheduler.readPermission()).toBe('denied');
  });

  it("opens the app's page in system settings", async () => {
    await scheduler.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describeOnPlatform('android', 'notification channel', () => {
  it('is created before the permission prompt', async () => {
    const promptCounts: number[] = [];
    setNotificationChannelAsync.mockImplementationOnce(async (_channelId, channel) => {
      promptCounts.push(notificationSystem.promptCount);
      return channel;
    });

    await scheduler.requestPermission();

    expect(promptCounts).toEqual([0]);
  });

  it('does not block the permission request when its creation rejects', async () => {
    setNotificationChannelAsync.mockRejectedValueOnce(new Error('NullPointerException'));

    expect(await scheduler.requestPermission()).toBe('granted');
  });

  it('makes the permission denied when the user has disabled it', async () => {
    await scheduler.requestPermission();

    notificationSystem.channels.set(CHANNEL_ID, {
      name: 'Warranty reminders',
      importance: AndroidImportance.NONE,
    });

    expect(await scheduler.readPermission()).toBe('denied');
  });
});

describeOnPlatform('android', 'notifications disabled for the whole app', () => {
  it('read as denied although the runtime permission is granted', async () => {
    getPermissionsAsync.mockResolvedValueOnce({ granted: true, status: 'denied' });

    expect(await scheduler.readPermission()).toBe('denied');
  });
});

describeOnPlatform('ios', 'notification channel', () => {
  it('is not created', async () => {
    await scheduler.requestPermission();

    expect(setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('scheduling', () => {
  it('creates a date trigger that carries the warranty id', async () => {
    expect(await scheduleReminder('reminder-1')).toBe('reminder-1');
    expect(notificationSystem.requests.get('reminder-1')).toMatchObject({
      content: { title: 'Title', body: 'Body', data: { warrantyId: 'warranty-1' } },
      trigger: { type: 'date', date: DUE_DATE, channelId: CHANNEL_ID },
    });
  });

  it('omits a null warranty id from the notification data', async () => {
    await scheduler.schedule(null, DUE_DATE, 'Title', 'Body', 'reminder-1');

    expect(notificationSystem.requests.get('reminder-1')?.content.data).toStrictEqual({});
  });

  it('replaces a pending notification with the same id', async () => {
    await scheduleReminder('reminder-1', 'Old title');
    await scheduleReminder('reminder-1', 'New title');

    expect([...notificationSystem.requests.values()]).toMatchObject([
      { content: { title: 'New title' } },
    ]);
  });

  it('cancels only the given ids', async () => {
    await scheduleReminder('reminder-1');
    await scheduleReminder('reminder-2');
    await scheduleReminder('reminder-3');

    await scheduler.cancel(['reminder-1', 'reminder-3']);

    expect(await scheduler.listPendingIds()).toEqual(['reminder-2']);
  });

  it('shows a notification that is due while the app is in the foreground', async () => {
    const behavior = await notificationSystem.handler?.handleNotification({} as Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('onTap', () => {
  const listener = jest.fn();

  it('reports a tap while the app is running', () => {
    scheduler.onTap(listener);

    tapNotification({ warrantyId: 'warranty-1' });

    expect(listener.mock.calls).toEqual([['warranty-1']]);
  });

  it('reports the tap that cold-started the app', () => {
    tapNotification({ warrantyId: 'warranty-1' });

    scheduler.onTap(listener);

    expect(listener.mock.calls).toEqual([['warranty-1']]);
  });

  it('does not repeat a handled tap to a later listener', () => {
    const unsubscribe = scheduler.onTap(jest.fn());
    tapNotification({ warrantyId: 'warranty-1' });
    unsubscribe();

    scheduler.onTap(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a notification without a warranty id', () => {
    scheduler.onTap(listener);

    tapNotification({});

    expect(listener).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribing', () => {
    const unsubscribe = scheduler.onTap(listener);
    unsubscribe();

    tapNotification({ warrantyId: 'warranty-1' });

    expect(listener).not.toHaveBeenCalled();
  });
});
