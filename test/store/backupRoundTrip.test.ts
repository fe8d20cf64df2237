import * as fc from 'fast-check';

import { COUNTRY_CODES } from '@/domain/countries';
import { isJsonObject } from '@/domain/json';

import { generateRecords } from '../../dev/records/generate';
import { fileOf } from '../fakes/files';
import {
  createRepair,
  createRepairDetails,
  createWarrantyDetails,
  GERMAN_LOCALE,
  NOW,
  US_LOCALE,
} from '../support/records';
import { createStorage, ignoreProgress, openStore, openStoreWithRecords } from '../support/store';

const arbitraryText = fc.string({ unit: 'binary', maxLength: 40 }).map((text) => text.trim());
const arbitraryUserData = fc.record({
  seed: fc.nat(),
  notes: arbitraryText,
  settings: fc.record({
    theme: fc.constantFrom('system', 'light', 'dark'),
    soonWindowDays: fc.integer({ min: 7, max: 90 }),
    reminderTime: fc.constantFrom('00:00', '09:30', '23:59'),
    notificationsEnabled: fc.boolean(),
    country: fc.constantFrom(null, ...COUNTRY_CODES),
    shopName: arbitraryText,
    shopPhone: arbitraryText,
    shopTerms: arbitraryText,
  }),
});

async function openPopulatedStore({ seed, notes, settings }) {
  const store = await openStore({
    storage: await createStorage(generateRecords(12, seed, NOW)),
    locale: GERMAN_LOCALE,
  });
  await store.changeSettings(settings);
  await store.saveWarranty('warranty', createWarrantyDetails({ notes }));
  await store.saveRepair('repair', createRepairDetails({ notes, estimatedCost: 1.234 }));
  return store;
}

afterEach(() => jest.restoreAllMocks());

test('export, Delete all and import restore identical records and settings', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryUserData, async (userData) => {
      const store = await openPopulatedStore(userData);
      const expected = store.getUserData();
      const json = await store.exportJson();

      await store.deleteEverything();
      await store.importFile(json);

      expect((await store.reopenStore()).getUserData()).toEqual(expected);
    }),
    { numRuns: 25 },
  );
});

test('an export imports identically under another locale, time zone and date', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryUserData, async (userData) => {
      setTimeZone('Pacific/Kiritimati');
      const source = await openPopulatedStore(userData);
      const json = await source.exportJson();

      setTimeZone('Pacific/Honolulu');
      const target = await openStore({ locale: US_LOCALE, now: new Date('2020-01-01') });
      await target.importFile(json);

      expect((await target.reopenStore()).getUserData()).toEqual(source.getUserData());
    }),
    { numRuns: 25 },
  );
});

test('the export file is named after the current date', async () => {
  const store = await openStore();
  await store.exportJson();
  expect(store.files.shared[0].name).toBe('covermend-2027-01-07.json');
});

test('the export file has the documented top-level keys', async () => {
  const store = await openStore();
  expect(Object.keys(JSON.parse(await store.exportJson()))).toEqual([
    'schemaVersion',
    'exportedAt',
    'settings',
    'warranties',
    'repairJobs',
    'stageEvents',
  ]);
});

test('the export file lists events separately from their job', async () => {
  const repair = createRepair();
  const { history, ...job } = repair;
  const store = await openStoreWithRecords({ repairs: [repair] });

  const { repairJobs, stageEvents } = JSON.parse(await store.exportJson());

  expect({ repairJobs, stageEvents }).toEqual({ repairJobs: [job], stageEvents: history });
});

describe('a file rewritten by another program', () => {
  /** Returns `json` with `transform` applied to the entries of every object in it. */
  function transformEntries(
    json: string,
    transform: (entries: [string, unknown][]) => [string, unknown][],
  ) {
    return JSON.stringify(
      JSON.parse(json, (_key, value) =>
        isJsonObject(value) ? Object.fromEntries(transform(Object.entries(value))) : value,
      ),
    );
  }

  test.each([
    ['a byte-order mark', (json) => `\ufeff${json}`],
    [
      'CRLF and tabs',
      (json) => JSON.stringify(JSON.parse(json), null, '\t').replaceAll('\n', '\r\n'),
    ],
    ['reversed key order', (json) => transformEntries(json, (entries) => entries.reverse())],
    [
      'unknown keys',
      (json) =>
        transformEntries(json, (entries) => [...entries, ['colour', 'red'], ['history', 5]]),
    ],
    [
      'empty fields omitted',
      (json) =>
        transformEntries(json, (entries) =>
          entries.filter(([, value]) => value !== '' && value !== null),
        ),
    ],
    [
      'settings and exportedAt omitted',
      (json) => JSON.stringify({ ...JSON.parse(json), settings: undefined, exportedAt: undefined }),
    ],
    [
      'an incorrect expiryDate',
      (json) => transformEntries(json, (entries) => [...entries, ['expiryDate', '2001-01-01']]),
    ],
    [
      'stale notificationIds',
      (json) => transformEntries(json, (entries) => [...entries, ['notificationIds', ['stale']]]),
    ],
  ])('imports identically with %s', async (_description, rewriteJson) => {
    const records = generateRecords(8, 6, NOW);
    const source = await openStoreWithRecords(records);
    const target = await openStore();

    await target.importFile(rewriteJson(await source.exportJson()));

    expect(target.getUserData()).toEqual(records);
  });
});

test.each([
  ['2027-01-07 12:00:00Z', '2027-01-07T12:00:00Z'],
  ['2027-01-07T12:00:00.000+0530', '2027-01-07T12:00:00.000+05:30'],
  ['2027-01-07 12:00:00-05:00', '2027-01-07T12:00:00-05:00'],
])('timestamp %j is imported as %j', async (createdAt, expectedTimestamp) => {
  const source = await openStoreWithRecords({ repairs: [createRepair({ createdAt })] });
  const target = await openStore();

  await target.importFile(await source.exportJson());

  expect(target.getUserData().repairs[0].createdAt).toBe(expectedTimestamp);
});

describe('a large file', () => {
  const records = generateRecords(600, 8, NOW);
  for (const warranty of records.warranties) warranty.notes = '語🔧'.repeat(200);

  test('decodes multi-byte characters across chunk boundaries', async () => {
    const store = await openStoreWithRecords(records);
    const { backup } = await store.checkBackup(fileOf(await store.exportJson()), ignoreProgress);
    expect(backup).toEqual(records);
  });

  test('reports monotonically increasing progress', async () => {
    const store = await openStoreWithRecords(records);
    const file = fileOf(await store.exportJson());
    // Progress is throttled by elapsed time, so each clock read advances past the throttle.
    let elapsedMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (elapsedMs += 50));
    const progressValues: number[] = [];

    await store.checkBackup(file, (progress) => progressValues.push(progress));

    expect(progressValues.length).toBeGreaterThan(20);
    expect(progressValues).toEqual([...progressValues].sort((a, b) => a - b));
  });
});
