import { addDays } from '@/domain/dates';

import { FakeScheduler } from '../fakes/scheduler';
import {
  createWarrantyDetails,
  createWarrantyExpiringIn,
  getPurchaseDate,
  NOW,
  TODAY,
} from '../support/records';
import { createStorage, flushPromises, openStore, type TestStore } from '../support/store';

const WARRANTY_ID = 'kettle';
const DEFAULT_REMINDER_TIMES = ['2027-01-17T09:00', '2027-02-16T09:00'];

/** Returns the UTC times of the pending reminders, ascending, after background work completes. */
async function getPendingTimes(store: TestStore) {
  await flushPromises();
  return store.scheduler.pending().map(({ date }) => date.toISOString().slice(0, 16));
}

async function openStoreAndSaveWarranty(options = {}, overrides = {}) {
  const store = await openStore(options);
  await store.saveWarranty(WARRANTY_ID, createWarrantyDetails(overrides));
  await flushPromises();
  return store;
}

/** Opens a store with permission granted and `count` warranties that expire on consecutive days. */
async function openStoreWithDailyExpiries(count: number, firstDaysLeft: number) {
  const warranties = Array.from({ length: count }, (_, index) =>
    createWarrantyExpiringIn(firstDaysLeft + index),
  );
  const storage = await createStorage({ warranties: warranties.reverse() });
  return openStore({ storage, scheduler: new FakeScheduler({ permission: 'granted' }) });
}

test('check 9: a warranty expiring in 40 days has 2 pending reminders until it is deleted', async () => {
  const store = await openStoreAndSaveWarranty();
  expect(await getPendingTimes(store)).toEqual(DEFAULT_REMINDER_TIMES);

  await store.deleteWarranty(WARRANTY_ID);
  expect(await getPendingTimes(store)).toEqual([]);
});

test('reminder titles name the product and the days left', async () => {
  const store = await openStoreAndSaveWarranty();
  expect(store.scheduler.pending().map(({ title }) => title)).toEqual([
    "Kettle's warranty ends in 30 days",
    "Kettle's warranty ends today",
  ]);
});

test.each([
  [{ purchaseDate: getPurchaseDate(10) }, ['2027-01-17T09:00']],
  [{ reminderEnabled: false }, []],
])('editing the warranty with %j reschedules its reminders', async (overrides, expectedTimes) => {
  const store = await openStoreAndSaveWarranty();
  await store.saveWarranty(WARRANTY_ID, createWarrantyDetails(overrides));
  expect(await getPendingTimes(store)).toEqual(expectedTimes);
});

test.each([
  [{ soonWindowDays: 7 }, ['2027-02-09T09:00', '2027-02-16T09:00']],
  [{ reminderTime: '18:30' }, ['2027-01-17T18:30', '2027-02-16T18:30']],
  [{ notificationsEnabled: false }, []],
])('changing the settings to %j reschedules the reminders', async (settings, expectedTimes) => {
  const store = await openStoreAndSaveWarranty();
  await store.changeSettings(settings);
  expect(await getPendingTimes(store)).toEqual(expectedTimes);
});

test('Delete all cancels the reminders', async () => {
  const store = await openStoreAndSaveWarranty();
  await store.deleteEverything();
  expect(await getPendingTimes(store)).toEqual([]);
});

describe('the limit of 60 pending reminders', () => {
  test('500 warranties schedule the soonest 60', async () => {
    const store = await openStoreWithDailyExpiries(500, 1);
    // Each day has one expiry reminder and one expiring-soon reminder.
    const expectedTimes = Array.from(
      { length: 60 },
      (_, index) => `${addDays(TODAY, 1 + Math.floor(index / 2))}T09:00`,
    );
    expect((await getPendingTimes(store)).slice(0, 60)).toEqual(expectedTimes);
  });

  test('500 warranties add one "open the app" reminder after the 60th', async () => {
    const store = await openStoreWithDailyExpiries(500, 1);
    expect(store.scheduler.pending().slice(60)).toMatchObject([
      {
        warrantyId: null,
        date: new Date('2027-02-06T09:01Z'),
        title: expect.stringContaining('Open Covermend'),
      },
    ]);
  });

  test('exactly 60 reminders add no "open the app" reminder', async () => {
    const store = await openStoreWithDailyExpiries(30, 40);
    expect(await getPendingTimes(store)).toHaveLength(60);
  });
});

test('a save concurrent with a window change leaves exactly 2 reminders after 2 restarts', async () => {
  const store = await openStore();
  await Promise.all([
    store.saveWarranty(WARRANTY_ID, createWarrantyDetails()),
    store.changeSettings({ soonWindowDays: 14 }),
  ]);
  await flushPromises();

  const reopenedOnce = await store.reopenStore();
  const reopenedTwice = await reopenedOnce.reopenStore();

  expect(await getPendingTimes(reopenedTwice)).toEqual(['2027-02-02T09:00', '2027-02-16T09:00']);
});

test('local time 09:00 is kept across a daylight-saving change', async () => {
  setTimeZone('America/New_York');
  const store = await openStoreAndSaveWarranty({}, { purchaseDate: '2026-03-20' });
  expect(await getPendingTimes(store)).toEqual(['2027-02-18T14:00', '2027-03-20T13:00']);
});

describe('a reminder sync', () => {
  test('stores the pending ids in notificationIds', async () => {
    const store = await openStoreAndSaveWarranty();
    expect(store.getState().warranties.get(WARRANTY_ID)!.notificationIds).toEqual(
      await store.scheduler.listPendingIds(),
    );
  });

  test('reschedules reminders that are already pending', async () => {
    const store = await openStoreAndSaveWarranty();
    await store.resume();
    expect(store.scheduler.timesScheduled).toBe(4);
  });

  test('writes nothing when notificationIds are unchanged', async () => {
    const store = await openStoreAndSaveWarranty();
    expect((await store.reopenStore()).storage.bytesWritten).toBe(0);
  });

  test('updates notificationIds without changing updatedAt', async () => {
    const store = await openStoreAndSaveWarranty();
    store.clock.now = new Date('2027-01-20');

    await store.resume();

    expect(store.getState().warranties.get(WARRANTY_ID)).toMatchObject({
      notificationIds: [expect.any(String)],
      updatedAt: NOW.toISOString(),
    });
  });
});

describe('a reminder due today at 09:00', () => {
  function saveWarrantyAt(time: string, overrides = {}) {
    return openStoreAndSaveWarranty(
      { now: new Date(`${TODAY}T${time}Z`) },
      { purchaseDate: getPurchaseDate(0), ...overrides },
    );
  }

  async function resumeWithOverdueReminder() {
    const store = await saveWarrantyAt('08:00');
    store.clock.now = new Date(`${TODAY}T09:20Z`);
    await store.resume();
    return store;
  }

  test('is scheduled at 08:00', async () => {
    expect(await getPendingTimes(await saveWarrantyAt('08:00'))).toEqual([`${TODAY}T09:00`]);
  });

  test('is not scheduled at 10:00', async () => {
    expect(await getPendingTimes(await saveWarrantyAt('10:00'))).toEqual([]);
  });

  test('is not scheduled for period 0', async () => {
    const store = await saveWarrantyAt('08:00', { purchaseDate: TODAY, periodValue: 0 });
    expect(await getPendingTimes(store)).toEqual([]);
  });

  test('stays pending at 09:20, because Android may deliver it late', async () => {
    expect(await getPendingTimes(await resumeWithOverdueReminder())).toEqual([`${TODAY}T09:00`]);
  });

  test('is not scheduled a second time at 09:20', async () => {
    expect((await resumeWithOverdueReminder()).scheduler.timesScheduled).toBe(1);
  });

  test('is cancelled at 09:20 when its warranty is deleted', async () => {
    const store = await resumeWithOverdueReminder();
    await store.deleteWarranty(WARRANTY_ID);
    expect(await getPendingTimes(store)).toEqual([]);
  });
});

describe.each([
  'requestPermission',
  'readPermission',
  'schedule',
  'cancel',
  'listPendingIds',
] as const)('when scheduler.%s rejects', (methodName) => {
  async function saveWithFailingScheduler() {
    const scheduler = new FakeScheduler();
    const spy = jest
      .spyOn(scheduler, methodName)
      .mockRejectedValue(new Error(`${methodName} failed`));
    const store = await openStoreAndSaveWarranty({ scheduler });
    spy.mockRestore();
    return store;
  }

  test('the warranty is still saved', async () => {
    const store = await saveWithFailingScheduler();
    expect((await store.reopenStore()).getState().warranties.size).toBe(1);
  });

  test('the next save schedules the reminders', async () => {
    const store = await saveWithFailingScheduler();
    await store.saveWarranty(WARRANTY_ID, createWarrantyDetails());
    expect(await getPendingTimes(store)).toEqual(DEFAULT_REMINDER_TIMES);
  });
});
