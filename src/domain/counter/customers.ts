import { cached } from '../cache';
import type { ById, Repair } from '../model';
import { newestFirst, recencyKey, repairsWhere } from '../repair/lists';
import { matching, termsOf, type Indexed } from '../search/query';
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

/** A customer is a name with a phone, so people who share a phone stay apart. Latest first. */
export const customerIndex = cached((repairs: ById<Repair>): Indexed<Customer>[] => {
  const entries = new Map<string, Indexed<Customer>>();
  for (const { customerName: name, customerPhone: phone } of newestFirst(repairs)) {
    const words = nameKey(name);
    const known = entries.get(phone + words);
    if (known) known.item.jobCount++;
    else {
      const item = { name, phone, jobCount: 1 };
      entries.set(phone + words, { item, words, identifiers: spellings('phone', phone) });
    }
  }
  return Array.from(entries.values());
});

export function suggestCustomers(repairs: ById<Repair>, typed: string): Customer[] {
  const bare = foldIdentifier(typed);
  if (bare.length < (/^\d+$/.test(bare) ? FEWEST_DIGITS : FEWEST_LETTERS)) return [];

  const index = customerIndex(repairs);
  const terms = termsOf(typed);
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
