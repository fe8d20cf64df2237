import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/storage';

/** IndexedDB, since localStorage stops at 5 MB. Each data set has a database of its own. */
export function browserStorage(dataSet: string): KeyValueStorage {
  const store = createStore(`covermend-${dataSet}`, 'values');
  return {
    read: async (wanted) =>
      (await getMany<string | undefined>([...wanted], store)).map((value) => value ?? null),
    write: (key, value) => set(key, value, store),
    remove: (unwanted) => delMany([...unwanted], store),
    listKeys: () => keys<string>(store),
  };
}
