import { randomUUID } from 'expo-crypto';

import type { Backup } from '@/domain/backup/backup';
import type { KeyValueStorage } from '@/services/storage';

import { generateRecords } from './generate';
import { sampleRecords } from './samples';
import { storeRecords } from './store';

const SEEDED_KEY = 'dev:seeded';
const LARGE = 'generated-10000-1';

/** Besides `sample` and `large`, `generated-<size>-<seed>` names a set. Any other starts empty. */
function recordsFor(dataSet: string): (() => Backup) | null {
  if (dataSet === 'sample') return () => sampleRecords(new Date(), randomUUID);
  const [, size, seed] =
    /^generated-(\d+)-(\d+)$/.exec(dataSet === 'large' ? LARGE : dataSet) ?? [];
  return size ? () => generateRecords(Number(size), Number(seed), new Date()) : null;
}

/** Fills the storage before its first read. After that it is the user's, also once they empty it. */
export function seededOnce(storage: KeyValueStorage, dataSet: string): KeyValueStorage {
  const makeRecords = recordsFor(dataSet);
  if (!makeRecords) return storage;

  const seeding = storage.read([SEEDED_KEY]).then(async ([isSeeded]) => {
    if (isSeeded) return;
    await storeRecords(storage, makeRecords(), randomUUID);
    await storage.write(SEEDED_KEY, 'yes');
  });
  return { ...storage, read: (keys) => seeding.then(() => storage.read(keys)) };
}
