import { Buffer } from 'node:buffer';

import { generateRecords } from '../../dev/records/generate';
import {
  createRepair,
  createRepairDetails,
  createWarranty,
  createWarrantyDetails,
  NOW,
} from '../support/records';
import {
  createStorage,
  flushPromises,
  listPageKeys,
  openStore,
  openStoreWithRecords,
  type TestStore,
} from '../support/store';

const ROOT_KEY = 'covermend';
const MAX_PAGE_BYTES = 256 * 1024;

function createNoteEvents(count: number) {
  return Array(count).fill({ toStage: 'Received', note: '€'.repeat(200), at: NOW.toISOString() });
}

async function listStoredWarrantyIds(store: TestStore) {
  const reopened = await store.reopenStore();
  return [...reopened.getState().warranties.keys()];
}

test('opening an empty store writes nothing', async () => {
  const store = await openStore();
  expect(store.storage.values.size).toBe(0);
});

test('a small store is a single value', async () => {
  const storage = await createStorage({ warranties: [createWarranty()] });
  expect([...storage.values.keys()]).toEqual([ROOT_KEY]);
});

test('the root is padded past the iOS inline limit of 1,024 characters', async () => {
  const storage = await createStorage({});
  expect(storage.values.get(ROOT_KEY)!.length).toBeGreaterThan(1024);
});

describe('a store larger than the Android read limit of 2 MB', () => {
  const records = generateRecords(2000, 1, NOW);

  test('loads completely', async () => {
    const store = await openStoreWithRecords(records, 'android');
    expect(store.storage.bytesStored()).toBeGreaterThan(3e6);
    expect(store.getUserData()).toEqual(records);
  });

  test('replaces one page on a stage move', async () => {
    const store = await openStoreWithRecords(records);
    const initialPageKeys = listPageKeys(store.storage);

    await store.moveStage(records.repairs[700].id, { from: 'Delivered', step: -1, note: '' });
    await flushPromises();

    expect(initialPageKeys.filter((key) => !store.storage.values.has(key))).toHaveLength(1);
  });
});

describe('after 200 saves of multi-byte text', () => {
  const ids = Array.from({ length: 200 }, (_, index) => `warranty-${index}`);
  let store: TestStore;

  beforeEach(async () => {
    store = await openStore();
    const details = createWarrantyDetails({ notes: '語'.repeat(1000), reminderEnabled: false });
    for (const id of ids) await store.saveWarranty(id, details);
    await flushPromises();
  });

  test('no page exceeds 256 KB in UTF-8', () => {
    const pageSizes = listPageKeys(store.storage).map((key) =>
      Buffer.byteLength(store.storage.values.get(key)!),
    );
    expect(pageSizes.length).toBeGreaterThan(2);
    expect(Math.max(...pageSizes)).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  });

  test('records load in insertion order', async () => {
    expect(await listStoredWarrantyIds(store)).toEqual(ids);
  });

  test('the last remaining page moves into the root', async () => {
    for (const id of ids.slice(1)) await store.deleteWarranty(id);
    await flushPromises();

    expect([...store.storage.values.keys()]).toEqual([ROOT_KEY]);
    expect(await listStoredWarrantyIds(store)).toEqual(['warranty-0']);
  });
});

test('a job larger than 256 KB is stored alone on one page', async () => {
  const largeRepair = createRepair({ ticketNo: 'R-0002' }, createNoteEvents(600));
  const storage = await createStorage({
    warranties: [createWarranty()],
    repairs: [createRepair(), largeRepair, createRepair({ ticketNo: 'R-0003' })],
  });

  const oversizePages = [...storage.values.values()].filter(
    (json) => Buffer.byteLength(json) > MAX_PAGE_BYTES,
  );

  expect(oversizePages.map((json) => JSON.parse(json))).toEqual([
    { warranties: [], repairJobs: [largeRepair] },
  ]);
});

test('a job larger than the Android read limit is rejected', async () => {
  await expect(
    createStorage({ repairs: [createRepair({}, createNoteEvents(3000))] }),
  ).rejects.toThrow('too large');
});

test('deleting a warranty keeps a job that has the same id', async () => {
  const store = await openStoreWithRecords({
    warranties: [createWarranty({ id: '1' })],
    repairs: [createRepair({ id: '1' })],
  });
  await store.deleteWarranty('1');
  expect((await store.reopenStore()).getUserData()).toMatchObject({
    warranties: [],
    repairs: [{ id: '1' }],
  });
});

test('100 concurrent saves are all stored in call order', async () => {
  const store = await openStoreWithRecords(generateRecords(300, 2, NOW));
  const expectedJobs = Array.from({ length: 100 }, (_, index) => ({
    id: `job-${index}`,
    ticketNo: `R-0${301 + index}`,
  }));
  const details = createRepairDetails({ notes: 'x'.repeat(1000) });

  await Promise.all(expectedJobs.map(({ id }) => store.saveRepair(id, details)));

  expect((await store.reopenStore()).getUserData().repairs.slice(300)).toMatchObject(expectedJobs);
});
