import { chunks } from '@/domain/batches';
import type { Change, Edits } from '@/domain/ledger';
import {
  isRepair,
  LARGEST_RECORD_BYTES,
  type ById,
  type Ledger,
  type Repair,
  type Warranty,
} from '@/domain/model';
import { byteCount } from '@/domain/text';

import type { PageRecords } from './format';

const PAGE_BYTES = 256 * 1024;
/** A split leaves room to grow, so that the next edit does not split the page again. */
const BYTES_AFTER_SPLIT = PAGE_BYTES * 0.75;
/** More than any page holds. It bounds how much of a large import is measured in one go. */
const MOST_RECORDS_MEASURED = 1000;

export const NO_RECORDS: PageRecords = { warranties: [], repairJobs: [] };

export interface Page {
  /** Null for a page that is not stored on its own: it lives in the root, or has just changed. */
  key: string | null;
  records: PageRecords;
}

/** Which page each record is on. */
export interface Homes {
  warranties: Map<string, Page>;
  repairs: Map<string, Page>;
}

export const recordCount = ({ warranties, repairJobs }: PageRecords): number =>
  warranties.length + repairJobs.length;

/** Notes where the records of these pages now live, and forgets those that a change removed. */
export function moveIn(homes: Homes, pages: readonly Page[], change: Change = {}): void {
  change.warranties?.remove?.forEach((id) => homes.warranties.delete(id));
  change.repairs?.remove?.forEach((id) => homes.repairs.delete(id));
  for (const page of pages) {
    for (const { id } of page.records.warranties) homes.warranties.set(id, page);
    for (const { id } of page.records.repairJobs) homes.repairs.set(id, page);
  }
}

function latest<T extends { id: string }>(records: readonly T[], current: ById<T>): T[] {
  return records.map(({ id }) => current.get(id)).filter((record) => record !== undefined);
}

/** Records stay put, new ones join the last page, and an empty page goes. */
export function pagesAfter(
  pages: readonly Page[],
  homes: Homes,
  change: Change,
  next: Ledger,
): Page[] {
  const touched = new Set<Page | undefined>();
  const newcomers = <T extends { id: string }>(
    home: Map<string, Page>,
    { put = [], remove = [] }: Edits<T> = {},
  ): T[] => {
    for (const id of remove) touched.add(home.get(id));
    for (const { id } of put) touched.add(home.get(id) ?? pages.at(-1));
    return put.filter(({ id }) => !home.has(id));
  };
  const added: PageRecords = {
    warranties: newcomers(homes.warranties, change.warranties),
    repairJobs: newcomers(homes.repairs, change.repairs),
  };

  const rewrite = (page: Page): Page => {
    const joining = page === pages.at(-1) ? added : NO_RECORDS;
    const warranties = latest(page.records.warranties, next.warranties).concat(joining.warranties);
    const repairJobs = latest(page.records.repairJobs, next.repairs).concat(joining.repairJobs);
    return { key: null, records: { warranties, repairJobs } };
  };
  const all =
    pages.length > 0
      ? pages.map((page) => (touched.has(page) ? rewrite(page) : page))
      : [{ key: null, records: added }];
  return all.filter((page) => recordCount(page.records) > 0);
}

function cut({ warranties, repairJobs }: PageRecords, recordsEach: number): PageRecords[] {
  return chunks<Warranty | Repair>([...warranties, ...repairJobs], recordsEach).map((part) => ({
    warranties: part.filter((record): record is Warranty => !isRepair(record)),
    repairJobs: part.filter(isRepair),
  }));
}

export interface FittedPage {
  records: PageRecords;
  text: string;
}

/** Splits records until each part fits a page. A job too long for one gets a page to itself. */
export function* fitPages(records: PageRecords): Generator<FittedPage> {
  const count = recordCount(records);
  let recordsEach = MOST_RECORDS_MEASURED;
  if (count <= MOST_RECORDS_MEASURED) {
    const text = JSON.stringify(records);
    const bytes = byteCount(text);
    if (count === 1 && bytes > LARGEST_RECORD_BYTES)
      throw new Error('The record is too large to store');
    if (count === 1 || bytes <= PAGE_BYTES) {
      yield { records, text };
      return;
    }
    recordsEach = Math.ceil(count / Math.ceil(bytes / BYTES_AFTER_SPLIT));
  }
  for (const part of cut(records, recordsEach)) yield* fitPages(part);
}
