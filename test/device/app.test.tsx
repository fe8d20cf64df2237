import { render, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { App } from '@/App';
import type { Backup } from '@/domain/backup/backup';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createDeviceServices } from '@/services/device';
import { loadDocument } from '@/storage/load';
import { DARK } from '@/theme/palettes';

import { storeRecords } from '../../dev/records/store';
import type { FakeStorage } from '../fakes/storage';
import { resetNativeDatabase } from '../native/mocks/asyncStorage';
import { selectDocumentOnce } from '../native/mocks/documentPicker';
import {
  notificationSystem,
  resetNotificationSystem,
  tapNotification,
} from '../native/mocks/notifications';
import { getLastSharedFile } from '../native/mocks/sharing';
import { pickDateTime } from '../native/pickers';
import {
  enterText,
  flushTransitions,
  openSection,
  pressButton,
  pressControl,
} from '../native/userActions';
import { createId, createWarranty } from '../support/records';

const DARK_SETTINGS = { ...DEFAULT_SETTINGS, theme: 'dark' } as const;

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
let database: FakeStorage;

function seedDatabase(records: Partial<Backup>) {
  return storeRecords(
    database,
    { settings: DEFAULT_SETTINGS, warranties: [], repairs: [], ...records },
    createId,
  );
}

async function launchApp() {
  render(<App services={createDeviceServices()} />);
  await flushTransitions();
}

async function saveWarranty() {
  await pressButton('Add warranty');
  await enterText('Product name', 'Kettle');
  await pickDateTime('date', 'Purchase date', new Date('2026-02-16T12:00'));
  await pressButton('Save');
}

async function loadStoredWarranties() {
  const { ledger } = await loadDocument(database);
  return [...ledger.warranties.values()];
}

beforeEach(() => {
  database = resetNativeDatabase();
  resetNotificationSystem();
});

describe('the app with the device services', () => {
  it('stores a saved warranty and schedules its two notifications', async () => {
    await launchApp();

    await saveWarranty();

    expect(await loadStoredWarranties()).toMatchObject([
      { productName: 'Kettle', expiryDate: '2027-02-16' },
    ]);
    expect([...notificationSystem.requests.values()]).toMatchObject([
      {
        content: { title: "Kettle's warranty ends in 30 days" },
        trigger: { date: new Date('2027-01-17T09:00') },
      },
      {
        content: { title: "Kettle's warranty ends today" },
        trigger: { date: new Date('2027-02-16T09:00') },
      },
    ]);
  });

  it('stores the warranty without notifications when the permission is denied', async () => {
    notificationSystem.promptAnswer = 'denied';
    await launchApp();

    await saveWarranty();

    expect(await loadStoredWarranties()).toHaveLength(1);
    expect(notificationSystem.requests.size).toBe(0);
  });

  it('restores an exported file on a fresh install', async () => {
    await seedDatabase({ warranties: [createWarranty({ productName: 'Étagère' })] });
    await launchApp();
    await openSection('Settings');
    await pressButton('Export data');
    screen.unmount();
    database = resetNativeDatabase();
    await launchApp();

    selectDocumentOnce(await getLastSharedFile().bytes());
    await pressButton('Restore a backup');

    expect(await loadStoredWarranties()).toMatchObject([{ productName: 'Étagère' }]);
  });
});

describe('launch', () => {
  it('does not prompt for the notification permission', async () => {
    await seedDatabase({ warranties: [createWarranty()] });

    await launchApp();

    expect(screen.getByRole('button', { name: /^Kettle/ })).toBeOnTheScreen();
    expect(notificationSystem.promptCount).toBe(0);
  });

  it('opens the warranty whose reminder cold-started the app', async () => {
    const warranty = createWarranty({ productName: 'Kettle' });
    await seedDatabase({ warranties: [warranty] });
    tapNotification({ warrantyId: warranty.id });

    await launchApp();

    expect(screen.getByRole('heading', { name: 'Kettle' })).toBeOnTheScreen();
  });

  it('keeps the splash screen while the records are loading', async () => {
    jest.spyOn(database, 'read').mockReturnValue(new Promise(() => undefined));

    await launchApp();

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });

  it('applies the stored theme before it hides the splash screen', async () => {
    await seedDatabase({ settings: DARK_SETTINGS });

    await launchApp();

    const [themeCallIndex] = setColorScheme.mock.invocationCallOrder;
    const [splashCallIndex] = jest.mocked(hideSplashScreen).mock.invocationCallOrder;
    expect(setColorScheme.mock.calls).toEqual([['dark']]);
    expect(themeCallIndex).toBeLessThan(splashCallIndex);
  });

  it('hides the splash screen over the recovery screen after a failed read', async () => {
    database.rejectsReads = true;

    await launchApp();

    expect(screen.getByRole('heading', { name: "Couldn't open your records" })).toBeOnTheScreen();
    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });
});

describe('native appearance', () => {
  it('follows a switch to Dark', async () => {
    await launchApp();
    await openSection('Settings');

    await pressControl('radio', 'Dark');

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
    expect(setBackgroundColorAsync).toHaveBeenLastCalledWith(DARK.page);
  });

  it('removes the override on a switch to System', async () => {
    await seedDatabase({ settings: DARK_SETTINGS });
    await launchApp();
    await openSection('Settings');

    await pressControl('radio', 'System');

    expect(setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });
});
