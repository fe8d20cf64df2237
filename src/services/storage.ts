/** The phone's key-value store. Any call may reject, and a rejected write may still have landed. */
export interface KeyValueStorage {
  /** One value per key, in the same order; null where there is none. */
  read: (keys: readonly string[]) => Promise<(string | null)[]>;
  write: (key: string, value: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
  listKeys: () => Promise<readonly string[]>;
}
