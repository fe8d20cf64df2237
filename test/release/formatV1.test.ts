import { readFileSync } from 'node:fs';

import { FakeStorage } from '../fakes/storage';
import storedValues from '../fixtures/v1/storage.json';
import { createRepairDetails } from '../support/records';
import { openStore } from '../support/store';

// The fixtures are data written by release 1.0.0. Do not edit them: add a migration instead.
const EXPORT_PATH = require.resolve('../fixtures/v1/export.json');

const root = storedValues.covermend;
const pages = root.pageKeys.map((key) => storedValues[key]);
const expectedUserData = {
  settings: root.settings,
  warranties: pages.flatMap((page) => page.warranties),
  repairs: pages.flatMap((page) => page.repairJobs),
};

function openStoreWithValues(values: object) {
  const entries = Object.entries(values).map(([key, value]): [string, string] => [
    key,
    JSON.stringify(value),
  ]);
  return openStore({ storage: new FakeStorage('android', entries) });
}

test('the fixture has 2 pages with 3 warranties and 3 jobs', () => {
  expect([
    pages.length,
    expectedUserData.warranties.length,
    expectedUserData.repairs.length,
  ]).toEqual([2, 3, 3]);
});

test('a version 1 document with pages loads completely', async () => {
  const store = await openStoreWithValues(storedValues);
  expect(store.getUserData()).toMatchObject(expectedUserData);
});

test('a version 1 document with its page in the root loads completely', async () => {
  const page = { warranties: expectedUserData.warranties, repairJobs: expectedUserData.repairs };
  const store = await openStoreWithValues({ covermend: { ...root, pageKeys: undefined, page } });
  expect(store.getUserData()).toMatchObject(expectedUserData);
});

test('a version 1 document keeps its permissionAsked flag', async () => {
  const store = await openStoreWithValues(storedValues);
  expect(store.getState().permissionAsked).toBe(true);
});

test('a save on a version 1 document appends to its jobs', async () => {
  const store = await openStoreWithValues(storedValues);

  await store.saveRepair('new', createRepairDetails());

  expect((await store.reopenStore()).getUserData().repairs).toMatchObject([
    ...expectedUserData.repairs,
    { ticketNo: 'R-0045' },
  ]);
});

test('a version 1 export imports completely', async () => {
  const store = await openStore();
  await store.importFile(readFileSync(EXPORT_PATH));
  expect(store.getUserData()).toMatchObject(expectedUserData);
});
