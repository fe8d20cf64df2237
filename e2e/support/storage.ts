import type { Page } from '@playwright/test';

import { ROOT_KEY } from '@/storage/format';

// Where the dev entry's storage stand-in keeps the sample data set.
const SAMPLE_STORE = { databaseName: 'covermend-sample', storeName: 'values' };
// Without an icon link, Chromium requests /favicon.ico and logs the 404.
const BLANK_HTML = '<link rel="icon" href="/favicon.png">';

/** While `isFull` is true, every IndexedDB write throws a `QuotaExceededError`. */
export async function setDiskFull(page: Page, isFull: boolean) {
  await page.evaluate((shouldThrow) => {
    const prototype = IDBObjectStore.prototype as IDBObjectStore & {
      originalPut?: IDBObjectStore['put'];
    };
    prototype.originalPut ??= prototype.put;
    prototype.put = shouldThrow
      ? () => {
          throw new DOMException('The disk is full', 'QuotaExceededError');
        }
      : prototype.originalPut;
  }, isFull);
}

/** Returns every stored value of the sample data set, by key. */
export function readStorage(page: Page) {
  return page.evaluate(
    ({ databaseName, storeName }) =>
      new Promise<Record<string, string>>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const store = openRequest.result.transaction(storeName).objectStore(storeName);
          const keys = store.getAllKeys();
          const values = store.getAll();
          store.transaction.oncomplete = () =>
            resolve(
              Object.fromEntries(keys.result.map((key, index) => [key, values.result[index]])),
            );
        };
      }),
    SAMPLE_STORE,
  );
}

function writeStorage(page: Page, key: string, value: string) {
  return page.evaluate(
    ({ databaseName, storeName, key, value }) =>
      new Promise<void>((resolve) => {
        const openRequest = indexedDB.open(databaseName);
        openRequest.onsuccess = () => {
          const transaction = openRequest.result.transaction(storeName, 'readwrite');
          transaction.objectStore(storeName).put(value, key);
          transaction.oncomplete = () => resolve();
        };
      }),
    { ...SAMPLE_STORE, key, value },
  );
}

/**
 * Merges `rootFields` into the sample data set's stored root and restarts the app.
 * Returns the stored values as they were before the app started.
 */
export async function restartWithRoot(page: Page, rootFields: object) {
  // A running app could overwrite the root, so the edit runs on a blank page of the same origin.
  await page.route(
    '**/blank',
    (route) => route.fulfill({ contentType: 'text/html', body: BLANK_HTML }),
    { times: 1 },
  );
  await page.goto('/blank');
  const root = JSON.parse((await readStorage(page))[ROOT_KEY]!);
  await writeStorage(page, ROOT_KEY, JSON.stringify({ ...root, ...rootFields }));
  const storageBeforeLaunch = await readStorage(page);
  await page.goto('/');
  return storageBeforeLaunch;
}
