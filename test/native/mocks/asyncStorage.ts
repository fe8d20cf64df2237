import { NativeModules, Platform } from 'react-native';

import { FakeStorage } from '../../fakes/storage';

type Callback = (errors: { message: string }[] | null, result?: unknown) => void;

function createDatabase() {
  return new FakeStorage(Platform.OS === 'ios' ? 'ios' : 'android');
}

let database = createDatabase();

/** Empties the native database and returns it, for inspection and fault injection. */
export function resetNativeDatabase() {
  database = createDatabase();
  return database;
}

function invokeCallback(operation: Promise<unknown>, callback: Callback) {
  operation.then(
    (result) => callback(null, result),
    ({ message }: Error) => callback([{ message }]),
  );
}

/** Android returns rows in SQLite's key order, not in the order of `keys`. */
async function readEntries(keys: string[]) {
  const orderedKeys = Platform.OS === 'android' ? [...keys].sort() : keys;
  const values = await database.read(orderedKeys);
  return orderedKeys.map((key, index) => [key, values[index]]);
}

const nativeModule = {
  multiGet: (keys: string[], callback: Callback) => invokeCallback(readEntries(keys), callback),
  multiSet: (entries: [string, string][], callback: Callback) =>
    invokeCallback(
      Promise.all(entries.map(([key, value]) => database.write(key, value))),
      callback,
    ),
  multiRemove: (keys: string[], callback: Callback) =>
    invokeCallback(database.remove(keys), callback),
  getAllKeys: (callback: Callback) => invokeCallback(database.listKeys(), callback),
};

/** Replaces only the native module, so the library's own JavaScript runs in tests. */
export function installAsyncStorageModule() {
  Object.defineProperty(NativeModules, 'RNCAsyncStorage', { value: nativeModule });
}
