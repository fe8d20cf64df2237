import { UNWATCHED, type Checkpoint } from '@/domain/batches';
import { EMPTY_LEDGER, type Change } from '@/domain/ledger';
import type { Ledger } from '@/domain/model';
import type { KeyValueStorage } from '@/services/storage';

import { isPageKey, PAGE_PREFIX, ROOT_KEY, rootText } from './format';
import type { Loaded } from './load';
import {
  fitPages,
  moveIn,
  NO_RECORDS,
  pagesAfter,
  recordCount,
  type Homes,
  type Page,
} from './pages';

/** Stores `next`, which is the last saved ledger with `change` applied. One call at a time. */
export type SaveDocument = (next: Ledger, change: Change, checkpoint?: Checkpoint) => Promise<void>;

const keysOf = (pages: readonly Page[]): string[] => pages.map(({ key }) => key).filter(isPageKey);

/** Only safe once a root that lists `pages` is known to be written. A later sweep makes up for a failed one. */
async function sweep(storage: KeyValueStorage, pages: readonly Page[]): Promise<void> {
  try {
    const listed = new Set(keysOf(pages));
    const unlisted = (await storage.listKeys()).filter((key) => isPageKey(key) && !listed.has(key));
    if (unlisted.length > 0) await storage.remove(unlisted);
  } catch {
    // Unlisted pages are never loaded, so they only take up room.
  }
}

/** Replaces whatever is stored, readable or not, with a ledger that has no records. */
export async function resetDocument(storage: KeyValueStorage, blank: Ledger): Promise<void> {
  await storage.write(ROOT_KEY, rootText(blank, { page: NO_RECORDS }));
  await sweep(storage, []);
}

/**
 * Changed pages go under new keys and the root goes last, so writing the root is the one step that
 * makes a save count. A kill at any point leaves the old document or the new one.
 */
export function documentWriter(
  storage: KeyValueStorage,
  loaded: Loaded,
  newId: () => string,
): SaveDocument {
  let { pages } = loaded;
  let hasRoot = loaded.root !== null;
  let root = loaded.root ?? rootText(EMPTY_LEDGER, { page: NO_RECORDS });
  let sweeping = Promise.resolve();
  const homes: Homes = { warranties: new Map(), repairs: new Map() };
  moveIn(homes, pages);

  async function writeRoot(text: string): Promise<void> {
    await storage.write(ROOT_KEY, text);
    root = text;
    hasRoot = true;
  }

  async function writePages(drafts: Page[], checkpoint: Checkpoint): Promise<Page[]> {
    const total = drafts.reduce(
      (sum, { key, records }) => (key ? sum : sum + recordCount(records)),
      0,
    );
    const stored: Page[] = [];
    let done = 0;
    for (const draft of drafts) {
      if (draft.key) {
        stored.push(draft);
        continue;
      }
      for (const { records, text } of fitPages(draft.records)) {
        const fitsInRoot = drafts.length === 1 && records === draft.records;
        if (fitsInRoot) return drafts;
        // Pages without a root would look like a store that has lost it.
        if (!hasRoot) await writeRoot(root);
        const key = PAGE_PREFIX + newId();
        await storage.write(key, text);
        stored.push({ key, records });
        await checkpoint((done += recordCount(records)) / total);
      }
    }
    return stored;
  }

  async function write(next: Ledger, change: Change, checkpoint: Checkpoint): Promise<Page[]> {
    const written = await writePages(pagesAfter(pages, homes, change, next), checkpoint);
    if (written.length > 1) {
      await writeRoot(rootText(next, { pageKeys: keysOf(written) }));
      return written;
    }
    const records = written[0]?.records ?? NO_RECORDS;
    await writeRoot(rootText(next, { page: records }));
    return [{ key: null, records }];
  }

  // On iOS a write that failed can still reach the disk, so the old root is written over it.
  async function rollBack(): Promise<void> {
    try {
      await writeRoot(root);
      sweeping = sweep(storage, pages);
    } catch {
      // Either root may be the one on disk now, so the pages of both stay.
    }
  }

  return async (next, change, checkpoint = UNWATCHED) => {
    // A sweep runs behind its save, and would take this one's pages for unlisted.
    await sweeping;
    const before = new Set(pages);
    try {
      pages = await write(next, change, checkpoint);
    } catch (error) {
      await rollBack();
      throw error;
    }
    moveIn(
      homes,
      pages.filter((page) => !before.has(page)),
      change,
    );
    sweeping = sweep(storage, pages);
  };
}
