import { DEFAULT_SETTINGS } from '@/domain/settings';

import { generateRecords } from '../../dev/records/generate';
import { NOW } from '../support/records';
import { flushPromises, listPageKeys, openStoreWithRecords } from '../support/store';

const records = generateRecords(450, 1, NOW);

test('Delete all resets everything except the ticket counter', async () => {
  const store = await openStoreWithRecords(records);
  await store.changeSettings({ theme: 'dark', shopName: 'Fix Hut' });

  await store.deleteEverything();

  expect((await store.reopenStore()).getUserData()).toEqual({
    warranties: [],
    repairs: [],
    settings: { ...DEFAULT_SETTINGS, nextTicketSeq: 451 },
  });
});

test('Delete all removes every page from storage', async () => {
  const store = await openStoreWithRecords(records);
  await store.deleteEverything();
  await flushPromises();
  expect(listPageKeys(store.storage)).toEqual([]);
});

test('Delete all removes cached export files', async () => {
  const store = await openStoreWithRecords(records);
  await store.exportJson();
  await store.deleteEverything();
  expect(store.files.shared).toEqual([]);
});
