import { deviceStorage } from '@/services/device/storage';
import { loadDocument } from '@/storage/load';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { storeRecords } from '../../dev/records/store';
import type { FakeStorage } from '../fakes/storage';
import { resetNativeDatabase } from '../native/mocks/asyncStorage';
import { createId, createWarranty } from '../support/records';

let database: FakeStorage;

beforeEach(() => {
  // AsyncStorage batches reads with setImmediate.
  jest.useRealTimers();
  database = resetNativeDatabase();
});

describe('deviceStorage', () => {
  it('returns values in the order of the requested keys', async () => {
    await deviceStorage.write('a', 'first');
    await deviceStorage.write('b', 'second');

    expect(await deviceStorage.read(['b', 'a'])).toEqual(['second', 'first']);
  });

  it('returns null for a missing key', async () => {
    expect(await deviceStorage.read(['missing'])).toStrictEqual([null]);
  });

  it('removes only the given keys', async () => {
    await deviceStorage.write('a', 'first');
    await deviceStorage.write('b', 'second');

    await deviceStorage.remove(['a']);

    expect(await deviceStorage.listKeys()).toEqual(['b']);
  });

  it('rejects a failed read instead of returning null', async () => {
    database.rejectsReads = true;

    await expect(deviceStorage.read(['a'])).rejects.toThrow('Read failed');
  });

  it('rejects a write to a full disk', async () => {
    database.capacity = 3;

    await expect(deviceStorage.write('a', 'first')).rejects.toThrow('disk is full');
  });

  it("loads a document that exceeds Android's 2 MB limit for one value", async () => {
    const warranties = Array.from({ length: 2000 }, () =>
      createWarranty({ notes: 'n'.repeat(1000) }),
    );
    await storeRecords(
      deviceStorage,
      { settings: DEFAULT_SETTINGS, warranties, repairs: [] },
      createId,
    );

    const { ledger } = await loadDocument(deviceStorage);

    expect(database.bytesStored()).toBeGreaterThan(2 * 1024 * 1024);
    expect(ledger.warranties.size).toBe(2000);
  });
});
