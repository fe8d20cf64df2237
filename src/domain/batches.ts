/** Told how far long work has come, from 0 to 1. The work waits for it, so a screen can draw. */
export type Checkpoint = (done: number) => Promise<void>;

export const UNWATCHED: Checkpoint = () => Promise.resolve();

const BATCH_SIZE = 200;

/** Reports a step's own 0 to 1 as its share of the whole. */
export function share(checkpoint: Checkpoint, from: number, to: number): Checkpoint {
  return (done) => checkpoint(from + done * (to - from));
}

export function chunks<T>(items: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

export async function mapInBatches<T, Result>(
  items: readonly T[],
  checkpoint: Checkpoint,
  convert: (item: T, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of chunks(items, BATCH_SIZE)) {
    for (const item of batch) results.push(convert(item, results.length));
    await checkpoint(results.length / items.length);
  }
  return results;
}
