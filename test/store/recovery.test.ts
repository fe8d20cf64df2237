import { ROOT_KEY } from '@/storage/format';

import { generateRecords } from '../../dev/records/generate';
import { FakeScheduler } from '../fakes/scheduler';
import { FakeStorage } from '../fakes/storage';
import {
  createRepairDetails,
  createWarranty,
  createWarrantyDetails,
  NOW,
} from '../support/records';
import {
  createStorage,
  flushPromises,
  ignoreProgress,
  listPageKeys,
  openStore,
} from '../support/store';

type FaultCase = [description: string, injectFault: (storage: FakeStorage) => void];

const records = generateRecords(450, 4, NOW);

function getSecondPageKey(storage: FakeStorage) {
  return listPageKeys(storage)[1];
}

function updateValue(storage: FakeStorage, key: string, transform: (json: string) => string) {
  storage.values.set(key, transform(storage.values.get(key)!));
}

/** Faults that make the second page unreadable. */
const PAGE_FAULTS: FaultCase[] = [
  ['a missing page', (storage) => storage.values.delete(getSecondPageKey(storage))],
  ['a page that is not JSON', (storage) => storage.values.set(getSecondPageKey(storage), '\0\0\0')],
  [
    'a page with an invalid structure',
    (storage) =>
      storage.values.set(getSecondPageKey(storage), '{"warranties":[null],"repairJobs":[]}'),
  ],
  [
    'a page over the read limit',
    (storage) => updateValue(storage, getSecondPageKey(storage), (json) => json.padEnd(3e6)),
  ],
];

/** Faults that leave every page readable. */
const DOCUMENT_FAULTS: FaultCase[] = [
  ['a failed read', (storage) => storage.inject('fail', 2)],
  ['a missing root', (storage) => storage.values.delete(ROOT_KEY)],
  ['a truncated root', (storage) => updateValue(storage, ROOT_KEY, (json) => json.slice(0, 50))],
  [
    'a newer schemaVersion',
    (storage) =>
      updateValue(storage, ROOT_KEY, (json) =>
        json.replace('"schemaVersion":1', '"schemaVersion":2'),
      ),
  ],
];

/** Runs the recovery export on `storage` and returns the result of importing it into a new store. */
async function recoverUserData(storage: FakeStorage) {
  const source = await openStore({ storage });
  await source.exportReadable(ignoreProgress);
  const target = await openStore();
  await target.importFile(source.files.shared[0].text);
  return target.getUserData();
}

/** Returns a storage with no root and one page for each list in `warrantyLists`. */
function createRootlessStorage(warrantyLists: object[][]) {
  return new FakeStorage(
    'android',
    warrantyLists.map((warranties, index) => [
      `covermend:page:${index}`,
      JSON.stringify({ warranties, repairJobs: [] }),
    ]),
  );
}

describe.each([...PAGE_FAULTS, ...DOCUMENT_FAULTS])('after %s', (_description, injectFault) => {
  let storage: FakeStorage;

  beforeEach(async () => {
    storage = await createStorage(records);
    injectFault(storage);
  });

  test('the store enters a recovery phase', async () => {
    const store = await openStore({ storage });
    expect(store.getState().phase).toMatch(/unreadable|damaged|newer/);
  });

  test('no action modifies storage', async () => {
    const initialValues = new Map(storage.values);
    const store = await openStore({ storage });

    await expect(store.saveWarranty('new', createWarrantyDetails())).rejects.toThrow();
    await expect(store.saveRepair('new', createRepairDetails())).rejects.toThrow();
    await expect(store.changeSettings({ theme: 'dark' })).rejects.toThrow();
    await expect(store.importBackup(records, 'replace', ignoreProgress)).rejects.toThrow();
    await expect(store.deleteEverything()).rejects.toThrow();
    await store.resume();
    await store.askForReminders();
    await store.exportReadable(ignoreProgress);

    expect(storage.values).toEqual(initialValues);
  });

  test('pending reminders are not cancelled', async () => {
    const scheduler = new FakeScheduler({ permission: 'granted' });
    await scheduler.schedule('warranty', NOW, 'Title', 'Body', 'pending-id');

    const store = await openStore({ storage, scheduler });
    await store.resume();

    expect(await scheduler.listPendingIds()).toEqual(['pending-id']);
  });
});

describe('the recovery export', () => {
  test.each(DOCUMENT_FAULTS)(
    'contains every record after %s',
    async (_description, injectFault) => {
      const storage = await createStorage(records);
      injectFault(storage);
      expect(await recoverUserData(storage)).toEqual(records);
    },
  );

  test.each(PAGE_FAULTS)(
    'contains the records of all other pages after %s',
    async (_description, injectFault) => {
      const storage = await createStorage(records);
      const lostPage = JSON.parse(storage.values.get(getSecondPageKey(storage))!);
      const lostIds = new Set([...lostPage.warranties, ...lostPage.repairJobs].map(({ id }) => id));
      injectFault(storage);

      expect(await recoverUserData(storage)).toEqual({
        settings: records.settings,
        warranties: records.warranties.filter(({ id }) => !lostIds.has(id)),
        repairs: records.repairs
          .filter(({ id }) => !lostIds.has(id))
          .map((repair) =>
            lostIds.has(repair.warrantyId) ? { ...repair, warrantyId: null } : repair,
          ),
      });
    },
  );

  test('keeps the newest copy of a duplicated record', async () => {
    const older = createWarranty({ productName: 'Older' });
    const newer = { ...older, productName: 'Newer', updatedAt: NOW.toISOString() };
    const { warranties } = await recoverUserData(
      createRootlessStorage([[older], [newer], [older]]),
    );
    expect(warranties).toEqual([newer]);
  });

  test('skips an invalid record and keeps the rest of its page', async () => {
    const validWarranty = createWarranty();
    const { warranties } = await recoverUserData(
      createRootlessStorage([[{ id: 'invalid' }, validWarranty]]),
    );
    expect(warranties).toEqual([validWarranty]);
  });
});

test('a retry opens the store after a transient read failure', async () => {
  const storage = await createStorage(records);
  storage.inject('fail', 1);
  const store = await openStore({ storage });

  await store.open();

  expect(store.getUserData()).toEqual(records);
});

test('the null that iOS returns after a failed read is not treated as an empty store', async () => {
  const storage = await createStorage(records, 'ios');
  storage.inject('fail', 1);
  const store = await openStore({ storage });

  await store.open();

  expect(store.getState().phase).toBe('unreadable');
});

describe('startOver after a missing root', () => {
  async function resetStore() {
    const storage = await createStorage(records);
    storage.values.delete(ROOT_KEY);
    const store = await openStore({ storage });
    await store.startOver();
    await flushPromises();
    return store;
  }

  test('removes every page', async () => {
    const store = await resetStore();
    expect(listPageKeys(store.storage)).toEqual([]);
  });

  test('continues after the highest readable ticket number', async () => {
    const store = await resetStore();
    await store.saveRepair('new', createRepairDetails());
    expect((await store.reopenStore()).getUserData().repairs).toMatchObject([
      { ticketNo: 'R-0451' },
    ]);
  });
});
