import { cached } from './cache';
import type { ById } from './model';

/** Sorts by a key that is worked out once per item. Items with equal keys keep their order. */
export function sortedBy<T>(
  items: Iterable<T>,
  keyOf: (item: T) => string,
  direction: 1 | -1 = 1,
): T[] {
  return Array.from(items, (item) => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -direction : a.key > b.key ? direction : 0))
    .map(({ item }) => item);
}

/** An order of a collection, sorted when first asked for and kept until the collection changes. */
export function order<T>(
  keyOf: (record: T) => string,
  direction: 1 | -1 = 1,
): (records: ById<T>) => readonly T[] {
  return cached((records: ById<T>) => sortedBy(records.values(), keyOf, direction));
}
