import { Buffer } from 'node:buffer';

import * as fc from 'fast-check';

import { BackupRefused } from '@/domain/backup/backup';

import { generateRecords } from '../../dev/records/generate';
import { createRepair, createWarranty, NOW } from '../support/records';
import { ignoreProgress, openStore, openStoreWithRecords } from '../support/store';

const localRecords = generateRecords(3, 1, NOW);
let validJson: string;

beforeAll(async () => {
  const repairs = [createRepair({}, [{ toStage: 'Inspection', at: NOW.toISOString() }])];
  const store = await openStoreWithRecords({ warranties: [createWarranty()], repairs });
  validJson = await store.exportJson();
});

/** Imports `content` and asserts that it is rejected with `expectedCause` and writes nothing. */
async function expectRejectedImport(content, expectedCause: RegExp) {
  const store = await openStoreWithRecords(localRecords);
  await expect(store.importFile(content)).rejects.toThrow(expectedCause);
  expect(store.getUserData()).toEqual(localRecords);
  expect(store.storage.bytesWritten).toBe(0);
}

/**
 * Imports `content` and asserts one of two outcomes: a `BackupRefused` error with no write, or a
 * store whose own export imports identically.
 */
async function expectSafeImport(content) {
  const store = await openStoreWithRecords(localRecords);
  const [result] = await Promise.allSettled([store.importFile(content)]);

  if (result.status === 'rejected') {
    expect(result.reason).toBeInstanceOf(BackupRefused);
    expect(result.reason.message).not.toMatch(/undefined|\[object/);
    expect(store.getUserData()).toEqual(localRecords);
    expect(store.storage.bytesWritten).toBe(0);
  } else {
    const reopened = await store.reopenStore();
    const target = await openStore();
    await target.importFile(await reopened.exportJson());
    expect(target.getUserData()).toEqual(store.getUserData());
  }
  return result.status;
}

test.each([
  ['an empty file', () => '', /empty/],
  ['a truncated file', () => validJson.slice(0, -40), /not JSON/],
  ['a PNG file', () => Uint8Array.of(0x89, 0x50, 0x4e, 0x47), /not UTF-8 text/],
  ['a UTF-16 file', () => Buffer.from(`\ufeff${validJson}`, 'utf16le'), /not UTF-8 text/],
  [
    'a deeply nested array',
    () => '['.repeat(200_000) + ']'.repeat(200_000),
    /not a Covermend backup|not JSON/,
  ],
  [
    'a deeply nested field',
    () => validJson.replace('"Kettle"', '['.repeat(50_000) + ']'.repeat(50_000)),
    /productName is a list/,
  ],
  ['unrelated JSON', () => '{"name":"x"}', /no schemaVersion/],
])('%s is rejected with its cause', async (_description, createContent, expectedCause) => {
  await expectRejectedImport(createContent(), expectedCause);
});

test.each([
  ['a newer schemaVersion', (file) => (file.schemaVersion = 2), /version 2.*version 1/],
  ['a quoted schemaVersion', (file) => (file.schemaVersion = '1'), /is "1"\. Use a number/],
  ['a missing list', (file) => delete file.repairJobs, /no list of repairJobs/],
  [
    'a non-numeric periodValue',
    (file) => (file.warranties[0].periodValue = '90 days'),
    /^Warranty 1 \("Kettle"\): periodValue is "90 days"/,
  ],
  [
    'a nonexistent date',
    (file) => (file.warranties[0].purchaseDate = '2024-02-31'),
    /purchaseDate is "2024-02-31"/,
  ],
  [
    'a numeric serialNumber',
    (file) => (file.warranties[0].serialNumber = 123),
    /serialNumber is 123\. Use text/,
  ],
  [
    'an unknown category',
    (file) => (file.warranties[0].category = 'Boat'),
    /category is "Boat"\. Use one of: Phone/,
  ],
  [
    'an invalid customerPhone',
    (file) => (file.repairJobs[0].customerPhone = '12'),
    /^Repair job 1 \("R-0001"\): customerPhone/,
  ],
  [
    'a missing customerName',
    (file) => delete file.repairJobs[0].customerName,
    /customerName is missing/,
  ],
  [
    'an out-of-range setting',
    (file) => (file.settings.soonWindowDays = 5),
    /^Settings: soonWindowDays is 5/,
  ],
  [
    'a duplicate id',
    (file) => file.warranties.push(file.warranties[0]),
    /Entry 2 of warranties has a duplicate id/,
  ],
  [
    'an event without a job',
    (file) => (file.stageEvents[0].repairId = 'x'),
    /Stage event 1.*no such job/,
  ],
  ['a job without events', (file) => (file.stageEvents = []), /R-0001.*no history/],
  [
    'a history that ends at another stage',
    (file) => file.stageEvents.pop(),
    /stage is Inspection, but its history ends at Received/,
  ],
])('a file with %s is rejected with its cause', async (_description, mutateFile, expectedCause) => {
  const file = JSON.parse(validJson);
  mutateFile(file);
  await expectRejectedImport(file, expectedCause);
});

test('a job that exceeds the record size limit is rejected with its cause', async () => {
  const file = JSON.parse(validJson);
  for (let index = 0; index < 8000; index++) {
    file.stageEvents.push({ ...file.stageEvents[1], id: `event-${index}`, note: 'x'.repeat(200) });
  }
  await expectRejectedImport(file, /R-0001.*longer than a phone can store/);
});

test('a file over 100 MB is rejected before it is read', async () => {
  const store = await openStore();
  const file = { size: 100 * 2 ** 20 + 1, bytes: jest.fn() };

  await expect(store.checkBackup(file, ignoreProgress)).rejects.toThrow('100 MB');

  expect(file.bytes).not.toHaveBeenCalled();
});

test('a file with mutated bytes is either rejected or imported consistently', async () => {
  const statuses = new Set<string>();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(validJson.length - 1),
      fc.nat(3),
      fc.uint8Array({ maxLength: 3 }),
      async (offset, deleteCount, insertedBytes) => {
        const bytes = Array.from(Buffer.from(validJson));
        bytes.splice(offset, deleteCount, ...insertedBytes);
        statuses.add(await expectSafeImport(Uint8Array.from(bytes)));
      },
    ),
    { numRuns: 200 },
  );
  // Guards against a generator that exercises only one branch.
  expect(statuses).toEqual(new Set(['fulfilled', 'rejected']));
});

test('a file with any value in any field is either rejected or imported consistently', async () => {
  const boundaryValue = fc.constantFrom(
    undefined,
    null,
    '',
    -1,
    0,
    1e21,
    1e-7,
    1e15 - 1,
    'R-99999999999999',
    '__proto__',
    '2999-12-31',
    '0001-01-01T00:00:00Z',
    'Delivered',
  );
  function listFields(file) {
    const objects = [
      file,
      file.settings,
      ...file.warranties,
      ...file.repairJobs,
      ...file.stageEvents,
    ];
    return objects.flatMap((object) => Object.keys(object).map((key) => ({ object, key })));
  }
  const fieldCount = listFields(JSON.parse(validJson)).length;

  await fc.assert(
    fc.asyncProperty(
      fc.nat(fieldCount - 1),
      fc.oneof(boundaryValue, fc.jsonValue()),
      async (fieldIndex, value) => {
        const file = JSON.parse(validJson);
        const { object, key } = listFields(file)[fieldIndex];
        object[key] = value;
        await expectSafeImport(file);
      },
    ),
    { numRuns: 400 },
  );
});
