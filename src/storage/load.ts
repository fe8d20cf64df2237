import { EMPTY_LEDGER } from '@/domain/ledger';
import type { Ledger, Repair, Warranty } from '@/domain/model';
import type { KeyValueStorage } from '@/services/storage';

import { isPageKey, parsePage, parseRoot, ROOT_KEY, StoreTrouble, type Root } from './format';
import type { Page } from './pages';

export interface Loaded {
  ledger: Ledger;
  pages: Page[];
  /** Null on a fresh install. */
  root: string | null;
}

async function readPages(storage: KeyValueStorage, content: Root['content']): Promise<Page[]> {
  if ('page' in content) return [{ key: null, records: content.page }];
  const texts = await storage.read(content.pageKeys);
  return content.pageKeys.map((key, index) => ({ key, records: parsePage(texts[index]) }));
}

/** Reads the whole document or rejects. It never writes. */
export async function loadDocument(storage: KeyValueStorage): Promise<Loaded> {
  const [root = null] = await storage.read([ROOT_KEY]);
  if (root === null) {
    const keys = await storage.listKeys();
    if (keys.some((key) => key === ROOT_KEY || isPageKey(key))) throw new StoreTrouble('damaged');
    return { ledger: EMPTY_LEDGER, pages: [], root };
  }

  const { settings, permissionAsked, content } = parseRoot(root);
  const pages = await readPages(storage, content);
  const warranties = new Map<string, Warranty>();
  const repairs = new Map<string, Repair>();
  for (const { records } of pages) {
    for (const warranty of records.warranties) warranties.set(warranty.id, warranty);
    for (const repair of records.repairJobs) repairs.set(repair.id, repair);
  }
  return { ledger: { warranties, repairs, settings, permissionAsked }, pages, root };
}
