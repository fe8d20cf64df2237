import { DEFAULT_SETTINGS } from '@/domain/settings';

import { fileOf } from '../fakes/files';
import { createRepair, createRepairDetails, createWarranty } from '../support/records';
import { ignoreProgress, openStore, openStoreWithRecords, type TestStore } from '../support/store';

/** The jobs get the tickets R-0001, R-0002 and so on, in the order of `ids`. */
async function openStoreWithJobs(ids: string[]) {
  const store = await openStore();
  for (const id of ids) await store.saveRepair(id, createRepairDetails());
  return store;
}

async function exportJobs(ids: string[]) {
  return (await openStoreWithJobs(ids)).exportJson();
}

function getTicketsById(store: TestStore) {
  return Object.fromEntries(store.getUserData().repairs.map(({ id, ticketNo }) => [id, ticketNo]));
}

test('after R-0009, importing a backup made at R-0003 still gives R-0010 next', async () => {
  const store = await openStoreWithJobs(Array.from('123456789'));
  await store.deleteEverything();

  await store.importFile(await exportJobs(['1', '2', '3']));
  await store.saveRepair('next', createRepairDetails());

  expect(getTicketsById(store).next).toBe('R-0010');
});

describe('a new job whose ticket number is taken', () => {
  test('is renumbered above the counters of both sides', async () => {
    const store = await openStoreWithJobs(['local']);
    await store.importFile(await exportJobs(['a', 'b', 'c']));
    expect(getTicketsById(store)).toEqual({
      local: 'R-0001',
      a: 'R-0004',
      b: 'R-0002',
      c: 'R-0003',
    });
  });

  test('is listed in the summary', async () => {
    const store = await openStoreWithJobs(['local']);
    const summary = await store.importFile(await exportJobs(['a']));
    expect(summary.renumbered).toEqual([{ from: 'R-0001', to: 'R-0002' }]);
  });

  test('keeps its new number when the file is imported again', async () => {
    const store = await openStoreWithJobs(['local']);
    const json = await exportJobs(['a']);
    await store.importFile(json);
    await store.importFile(json);
    expect(getTicketsById(store)).toEqual({ local: 'R-0001', a: 'R-0002' });
  });
});

describe('a file with one existing id and one new id', () => {
  let store: TestStore;
  let json: string;

  beforeEach(async () => {
    json = await exportJobs(['existing', 'new']);
    store = await openStoreWithJobs(['existing']);
    await store.moveStage('existing', { from: 'Received', step: 1, note: '' });
  });

  test('reports 1 conflict', async () => {
    const { known } = await store.checkBackup(fileOf(json), ignoreProgress);
    expect(known).toEqual({ warranties: 0, repairs: 1 });
  });

  test.each([
    ['replace', ['Received']],
    ['keepMine', ['Received', 'Inspection']],
  ] as const)(
    'with onConflict %j leaves the existing job with history %j',
    async (onConflict, expectedStages) => {
      await store.importFile(json, onConflict);
      const { history } = store.getState().repairs.get('existing')!;
      expect(history.map(({ toStage }) => toStage)).toEqual(expectedStages);
    },
  );

  test.each(['replace', 'keepMine'] as const)(
    'with onConflict %j adds the new job',
    async (onConflict) => {
      await store.importFile(json, onConflict);
      expect(getTicketsById(store)).toEqual({ existing: 'R-0001', new: 'R-0002' });
    },
  );

  test('does not overwrite the settings', async () => {
    await store.changeSettings({ theme: 'dark' });
    await store.importFile(json, 'replace');
    expect(store.getState().settings.theme).toBe('dark');
  });
});

test.each([
  ['local', 'local'],
  ['imported', 'imported'],
  ['missing', null],
])(
  'an imported job with warrantyId %j is stored with warrantyId %j',
  async (warrantyId, expectedWarrantyId) => {
    const store = await openStoreWithRecords({ warranties: [createWarranty({ id: 'local' })] });
    const backup = {
      settings: DEFAULT_SETTINGS,
      warranties: [createWarranty({ id: 'imported' })],
      repairs: [createRepair({ warrantyId })],
    };

    await store.importBackup(backup, 'replace', ignoreProgress);

    expect(store.getUserData().repairs[0].warrantyId).toBe(expectedWarrantyId);
  },
);

test('an imported event whose id belongs to another job gets a new id', async () => {
  const store = await openStoreWithJobs(['first']);
  const json = await store.exportJson();

  await store.importFile(json.replaceAll('"first"', '"second"'));

  const [first, second] = store.getUserData().repairs;
  expect(second.history[0].id).not.toBe(first.history[0].id);
});
