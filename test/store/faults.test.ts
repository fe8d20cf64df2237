import { createHash } from 'node:crypto';

import { generateRecords } from '../../dev/records/generate';
import { FakeStorage, type Fault } from '../fakes/storage';
import { createRepairDetails, createWarrantyDetails, NOW } from '../support/records';
import {
  createStorage,
  flushPromises,
  ignoreProgress,
  listPageKeys,
  openStore,
  openStoreWithRecords,
  type TestStore,
} from '../support/store';

type Action = (store: TestStore) => Promise<unknown>;

const singlePageRecords = generateRecords(20, 1, NOW);
const multiPageRecords = generateRecords(450, 1, NOW);
const importedRecords = generateRecords(200, 2, NOW);

const ACTIONS: Record<string, Action> = {
  saveWarranty: (store) => store.saveWarranty('new', createWarrantyDetails()),
  saveRepair: (store) => store.saveRepair('new', createRepairDetails()),
  moveStage(store) {
    const { id, stage } = store
      .getUserData()
      .repairs.find((repair) => repair.stage !== 'Received')!;
    return store.moveStage(id, { from: stage, step: -1, note: 'Back' });
  },
  deleteLinkedWarranty(store) {
    const { warrantyId } = store.getUserData().repairs.findLast((repair) => repair.warrantyId)!;
    return store.deleteWarranty(warrantyId!);
  },
  importBackup: (store) => store.importBackup(importedRecords, 'replace', ignoreProgress),
  deleteEverything: (store) => store.deleteEverything(),
};

const CASES = [
  { actionName: 'saveWarranty', layout: 'empty', records: null },
  { actionName: 'importBackup', layout: 'empty', records: null },
  ...Object.keys(ACTIONS).flatMap((actionName) => [
    { actionName, layout: 'single-page', records: singlePageRecords },
    { actionName, layout: 'multi-page', records: multiPageRecords },
  ]),
];

/** Ids generated during an action differ between runs, so the hash excludes them. */
function hashUserData(store: TestStore) {
  const json = JSON.stringify([store.getState().phase, store.getUserData()]);
  return createHash('sha1')
    .update(json.replace(/"id-\d+"/g, ''))
    .digest('hex');
}

async function runWithoutFault(storage: FakeStorage, runAction: Action) {
  const store = await openStore({ storage: storage.afterRestart() });
  const hashBefore = hashUserData(store);
  const initialCallCount = store.storage.calls;
  await runAction(store);
  await flushPromises();
  const hashAfter = hashUserData(store);
  expect(hashAfter).not.toBe(hashBefore);
  return { hashBefore, hashAfter, callCount: store.storage.calls - initialCallCount };
}

async function runWithFault(
  storage: FakeStorage,
  runAction: Action,
  fault: Fault,
  callNumber: number,
) {
  const store = await openStore({ storage: storage.afterRestart() });
  store.storage.inject(fault, callNumber);
  const [{ status }] = await Promise.allSettled([runAction(store)]);
  await flushPromises();
  return {
    hasSucceeded: status === 'fulfilled',
    memoryHash: hashUserData(store),
    reopenedHash: hashUserData(await store.reopenStore()),
  };
}

describe.each(['android', 'ios'] as const)('on %s', (platform) => {
  describe.each(CASES)('$actionName with $layout storage', ({ actionName, records }) => {
    const runAction = ACTIONS[actionName];
    let storage: FakeStorage;

    beforeAll(async () => {
      storage = records ? await createStorage(records, platform) : new FakeStorage(platform);
    });

    test('memory and storage match the reported result when any one storage call fails', async () => {
      const { hashBefore, hashAfter, callCount } = await runWithoutFault(storage, runAction);

      for (let callNumber = 1; callNumber <= callCount; callNumber++) {
        const result = await runWithFault(storage, runAction, 'fail', callNumber);
        const expectedHash = result.hasSucceeded ? hashAfter : hashBefore;
        expect(result).toMatchObject({ memoryHash: expectedHash, reopenedHash: expectedHash });
      }
    });

    test('the write is atomic when the process is killed during any one storage call', async () => {
      const { hashBefore, hashAfter, callCount } = await runWithoutFault(storage, runAction);

      for (let callNumber = 1; callNumber <= callCount; callNumber++) {
        const result = await runWithFault(storage, runAction, 'stop', callNumber);
        // A killed process reports no failure to the user, so either complete state is valid.
        const validHashes = result.hasSucceeded ? [hashAfter] : [hashBefore, hashAfter];
        expect(validHashes).toContain(result.reopenedHash);
      }
    });
  });

  test('a failed save and a retry create one job with the first ticket number', async () => {
    const store = await openStore({ storage: new FakeStorage(platform) });
    store.storage.inject('fail', 1);
    await expect(ACTIONS.saveRepair(store)).rejects.toThrow();

    await ACTIONS.saveRepair(store);

    expect((await store.reopenStore()).getUserData()).toMatchObject({
      repairs: [{ ticketNo: 'R-0001' }],
      settings: { nextTicketSeq: 2 },
    });
  });

  test('an import that fills the disk removes the pages it wrote', async () => {
    const store = await openStoreWithRecords(multiPageRecords, platform);
    const initialPageKeys = listPageKeys(store.storage);
    store.storage.capacity = store.storage.bytesStored() + 260_000;

    await expect(ACTIONS.importBackup(store)).rejects.toThrow('full');
    await flushPromises();

    expect(store.storage.bytesWritten).toBeGreaterThan(50_000);
    expect(listPageKeys(store.storage)).toEqual(initialPageKeys);
  });

  test('export contains every record after a save failed on a full disk', async () => {
    const source = await openStoreWithRecords(multiPageRecords, platform);
    source.storage.capacity = source.storage.bytesStored();
    await expect(ACTIONS.saveRepair(source)).rejects.toThrow('full');

    const target = await openStore();
    await target.importFile(await source.exportJson());

    expect(target.getUserData()).toEqual(multiPageRecords);
  });
});
