import { setImmediate } from 'node:timers/promises';

import { backupOf, type Backup } from '@/domain/backup/backup';
import type { OnConflict } from '@/domain/backup/merge';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { isPageKey } from '@/storage/format';
import { createAppStore } from '@/store/appStore';

import { storeRecords } from '../../dev/records/store';
import { FakeFiles, fileOf } from '../fakes/files';
import { FakeScheduler } from '../fakes/scheduler';
import { FakeStorage, type Phone } from '../fakes/storage';
import { createId, NOW, US_LOCALE } from './records';

export function ignoreProgress() {}

/** The fakes resolve in microtasks, so background work completes within one event loop turn. */
export function flushPromises() {
  return setImmediate();
}

/** Returns a storage that contains `records`, with its call and byte counters at 0. */
export async function createStorage(records: Partial<Backup>, platform: Phone = 'android') {
  const storage = new FakeStorage(platform);
  const backup = { settings: DEFAULT_SETTINGS, warranties: [], repairs: [], ...records };
  await storeRecords(storage, backup, createId);
  return storage.afterRestart();
}

export function listPageKeys(storage: FakeStorage) {
  return [...storage.values.keys()].filter(isPageKey);
}

/** Opens the app store on fake services. Returns its actions, the fakes and test shortcuts. */
export async function openStore({
  storage = new FakeStorage(),
  scheduler = new FakeScheduler(),
  locale = US_LOCALE,
  now = NOW,
} = {}) {
  const files = new FakeFiles();
  const clock = { now };
  const { state, actions } = createAppStore({
    storage,
    scheduler,
    files,
    readLocale: () => locale,
    now: () => clock.now,
    newId: createId,
  });
  await actions.open();
  await flushPromises();

  return {
    ...actions,
    storage,
    scheduler,
    files,
    clock,
    getState: state.getState,

    /** Returns the records and settings, with the device-specific `notificationIds` cleared. */
    getUserData(): Backup {
      const backup = backupOf(state.getState());
      const warranties = backup.warranties.map((warranty) => ({
        ...warranty,
        notificationIds: [],
      }));
      return { ...backup, warranties };
    },

    /** Simulates an app restart. */
    reopenStore() {
      return openStore({ storage: storage.afterRestart(), scheduler, locale, now: clock.now });
    },

    async exportJson() {
      await actions.exportBackup(ignoreProgress);
      return files.shared.at(-1)!.text;
    },

    async importFile(content: Parameters<typeof fileOf>[0], onConflict: OnConflict = 'replace') {
      const { backup } = await actions.checkBackup(fileOf(content), ignoreProgress);
      return actions.importBackup(backup, onConflict, ignoreProgress);
    },
  };
}

export async function openStoreWithRecords(records: Partial<Backup>, platform?: Phone) {
  return openStore({ storage: await createStorage(records, platform) });
}

export type TestStore = Awaited<ReturnType<typeof openStore>>;
