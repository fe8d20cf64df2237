import { createRepair, createRepairDetails, createWarranty } from '../support/records';
import { openStore, openStoreWithRecords } from '../support/store';

test('two concurrent saves with one id use one ticket number', async () => {
  const store = await openStore();

  await Promise.all([
    store.saveRepair('job', createRepairDetails()),
    store.saveRepair('job', createRepairDetails()),
  ]);

  expect(store.getUserData()).toMatchObject({
    repairs: [{ ticketNo: 'R-0001' }],
    settings: { nextTicketSeq: 2 },
  });
});

test('two concurrent identical moves advance one stage', async () => {
  const store = await openStoreWithRecords({ repairs: [createRepair({ id: 'job' })] });
  const move = { from: 'Received', step: 1, note: '' } as const;

  await Promise.all([store.moveStage('job', move), store.moveStage('job', move)]);

  expect(
    store
      .getState()
      .repairs.get('job')!
      .history.map(({ toStage }) => toStage),
  ).toEqual(['Received', 'Inspection']);
});

test('nextTicketSeq cannot be lowered', async () => {
  const store = await openStore();
  await store.changeSettings({ nextTicketSeq: 100 });
  await store.changeSettings({ nextTicketSeq: 5 });
  expect(store.getState().settings.nextTicketSeq).toBe(100);
});

test('ticket R-10000 follows R-9999', async () => {
  const store = await openStore();
  await store.changeSettings({ nextTicketSeq: 9999 });

  await store.saveRepair('first', createRepairDetails());
  await store.saveRepair('second', createRepairDetails());

  expect(store.getUserData().repairs.map(({ ticketNo }) => ticketNo)).toEqual([
    'R-9999',
    'R-10000',
  ]);
});

test('deleting a warranty sets warrantyId to null on its jobs', async () => {
  const store = await openStoreWithRecords({
    warranties: [createWarranty({ id: 'warranty' })],
    repairs: [createRepair({ warrantyId: 'warranty' })],
  });
  await store.deleteWarranty('warranty');
  expect(store.getUserData().repairs).toMatchObject([{ warrantyId: null }]);
});

test.each([
  ['existing', 'existing'],
  ['deleted', null],
])(
  'a job saved with warrantyId %j is stored with warrantyId %j',
  async (warrantyId, expectedWarrantyId) => {
    const store = await openStoreWithRecords({ warranties: [createWarranty({ id: 'existing' })] });
    await store.saveRepair('job', createRepairDetails({ warrantyId }));
    expect(store.getUserData().repairs).toMatchObject([{ warrantyId: expectedWarrantyId }]);
  },
);
