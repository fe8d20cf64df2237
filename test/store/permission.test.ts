import { FakeScheduler } from '../fakes/scheduler';
import { createWarranty, createWarrantyDetails } from '../support/records';
import { flushPromises, openStore, openStoreWithRecords } from '../support/store';

async function saveWarrantyAndDenyPermission() {
  const store = await openStore({ scheduler: new FakeScheduler({ answer: 'denied' }) });
  await store.saveWarranty('first', createWarrantyDetails());
  await flushPromises();
  return store;
}

test('permission is not requested at launch', async () => {
  const store = await openStoreWithRecords({ warranties: [createWarranty()] });
  expect(store.scheduler.timesAsked).toBe(0);
});

test('permission is not requested for a warranty with reminderEnabled false', async () => {
  const store = await openStore();
  await store.saveWarranty('first', createWarrantyDetails({ reminderEnabled: false }));
  await flushPromises();
  expect(store.scheduler.timesAsked).toBe(0);
});

test('permission is requested when an import contains an enabled reminder', async () => {
  const source = await openStoreWithRecords({ warranties: [createWarranty()] });
  const target = await openStore();
  await target.importFile(await source.exportJson());
  await flushPromises();
  expect(target.scheduler.timesAsked).toBe(1);
});

test('concurrent triggers request permission once', async () => {
  const store = await openStore();
  await Promise.all([
    store.askForReminders(),
    store.saveWarranty('first', createWarrantyDetails()),
  ]);
  await flushPromises();
  expect(store.scheduler.timesAsked).toBe(1);
});

test('permission is not requested again after Delete all and a restart', async () => {
  const store = await saveWarrantyAndDenyPermission();
  await store.deleteEverything();
  const reopened = await store.reopenStore();

  await reopened.saveWarranty('second', createWarrantyDetails());
  await flushPromises();

  expect(reopened.scheduler.timesAsked).toBe(1);
});

test('the permissionAsked flag is not exported', async () => {
  const store = await saveWarrantyAndDenyPermission();
  expect(await store.exportJson()).not.toMatch(/permission/i);
});

test('schedule is never called while permission is denied', async () => {
  const store = await saveWarrantyAndDenyPermission();
  expect(store.scheduler.timesScheduled).toBe(0);
});

test('permission granted in system settings schedules the reminders on resume', async () => {
  const store = await saveWarrantyAndDenyPermission();
  store.scheduler.permission = 'granted';

  await store.resume();

  expect(store.scheduler.pending()).toHaveLength(2);
});
