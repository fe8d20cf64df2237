import { screen } from '@testing-library/react-native';

import { FakeScheduler } from '../fakes/scheduler';
import { describeOnPlatform } from '../native/platform';
import { renderApp } from '../native/renderApp';
import { returnToForeground } from '../native/systemEvents';
import { openSection, pressButton, pressControl } from '../native/userActions';
import { createWarranty } from '../support/records';

const DENIED_HINT = 'Notifications are off in system settings';
const HIBERNATION_HINT = 'Keep reminders running';

/** Turns notifications on in Settings and responds to the permission prompt with `answer`. */
async function enableNotifications(answer: 'granted' | 'denied') {
  const scheduler = new FakeScheduler({ answer });
  await renderApp({
    warranties: [createWarranty()],
    settings: { notificationsEnabled: false },
    services: { scheduler },
  });
  await openSection('Settings');
  await pressControl('switch', 'Notifications');
  return scheduler;
}

describe('notification permission', () => {
  it('links to system settings after it is denied', async () => {
    const scheduler = await enableNotifications('denied');

    await pressButton('Open settings');

    expect(scheduler.timesSettingsOpened).toBe(1);
  });

  it('takes effect on return from system settings where it was granted', async () => {
    const scheduler = await enableNotifications('denied');

    scheduler.permission = 'granted';
    await returnToForeground();

    expect(screen.queryByRole('alert', { name: DENIED_HINT })).not.toBeOnTheScreen();
    expect(scheduler.pending()).toHaveLength(2);
  });

  it('shows the hint on return from system settings where it was revoked', async () => {
    const scheduler = await enableNotifications('granted');

    scheduler.permission = 'denied';
    await returnToForeground();

    expect(screen.getByRole('alert', { name: DENIED_HINT })).toBeOnTheScreen();
  });
});

describeOnPlatform('android', 'app hibernation hint', () => {
  it('links to system settings', async () => {
    const scheduler = await enableNotifications('granted');

    await pressButton(HIBERNATION_HINT);

    expect(scheduler.timesSettingsOpened).toBe(1);
  });

  it('is hidden while notifications are off', async () => {
    await enableNotifications('granted');

    await pressControl('switch', 'Notifications');

    expect(screen.queryByRole('button', { name: HIBERNATION_HINT })).not.toBeOnTheScreen();
  });
});

describeOnPlatform('ios', 'app hibernation hint', () => {
  it('is not shown', async () => {
    await enableNotifications('granted');

    expect(screen.queryByRole('button', { name: HIBERNATION_HINT })).not.toBeOnTheScreen();
  });
});
