import { mapInBatches, type Checkpoint } from '../batches';
import { cached } from '../cache';
import type { ById, Ledger, Repair } from '../model';
import { newestFirst, recencyKey, repairsWhere } from '../repair/lists';
import { matching, termsOf, type Folded, type Indexed } from '../search/query';
import { spellings } from '../search/searchable';
import { fold, foldIdentifier } from '../text';

export interface Customer {
  name: string;
  phone: string;
  jobCount: number;
}

const MOST_SUGGESTIONS = 3;
const FEWEST_LETTERS = 2;
const FEWEST_DIGITS = 3;

/** Starts with a space, as each later word does, so that the start of a word can be looked for. */
const nameKey = (name: string): string => ` ${fold(name).replace(/\s+/g, ' ')}`;

const foldCustomerFields = cached((repair: Repair): Folded => ({
  words: nameKey(repair.customerName),
  identifiers: spellings('phone', repair.customerPhone),
}));

/** Returns one entry for each distinct pair of name and phone number, most recent first. */
const getCustomerIndex = cached((repairs: ById<Repair>): Indexed<Customer>[] => {
  const entries = new Map<string, Indexed<Customer>>();
  for (const repair of newestFirst(repairs)) {
    const { words, identifiers } = foldCustomerFields(repair);
    const key = repair.customerPhone + words;
    const existingEntry = entries.get(key);
    if (existingEntry) existingEntry.item.jobCount++;
    else {
      const item = { name: repair.customerName, phone: repair.customerPhone, jobCount: 1 };
      entries.set(key, { item, words, identifiers });
    }
  }
  return Array.from(entries.values());
});

export async function preloadCustomerIndex(
  { repairs }: Ledger,
  checkpoint: Checkpoint,
): Promise<void> {
  await mapInBatches(newestFirst(repairs), checkpoint, foldCustomerFields);
  getCustomerIndex(repairs);
}

export function suggestCustomers(repairs: ById<Repair>, typed: string): Customer[] {
  const bare = foldIdentifier(typed);
  if (bare.length < (/^\d+$/.test(bare) ? FEWEST_DIGITS : FEWEST_LETTERS)) return [];

  const terms = termsOf(typed);
  if (terms.length === 0) return [];

  const index = getCustomerIndex(repairs);
  const wordStarts = terms.map((term) => ({ ...term, words: ` ${term.words}` }));
  const best = matching(index, wordStarts).slice(0, MOST_SUGGESTIONS);
  if (best.length === MOST_SUGGESTIONS) return best;
  return Array.from(new Set(best.concat(matching(index, terms)))).slice(0, MOST_SUGGESTIONS);
}

export function earlierJobsOf(repairs: ById<Repair>, repair: Repair): Repair[] {
  return repairsWhere(
    repairs,
    (other) =>
      other.customerPhone === repair.customerPhone &&
      nameKey(other.customerName) === nameKey(repair.customerName) &&
      recencyKey(other) < recencyKey(repair),
  );
}
