import { fold, foldIdentifier } from '../text';

/** Folded text to look in or to look for, once as words and once as identifiers. */
export interface Folded {
  words: string;
  identifiers: string;
}

/** Sentence punctuation and quotation marks at either end of a word. */
const SURROUNDING_PUNCTUATION = /^[,.;:!?"'“”„«»]+|[,.;:!?"'“”„«»]+$/g;

/** One term per word. A word made only of dashes or brackets would match every identifier. */
export function termsOf(query: string): Folded[] {
  const words = fold(query)
    .split(/\s+/)
    .map((word) => word.replace(SURROUNDING_PUNCTUATION, ''));
  return Array.from(new Set(words), (word) => ({
    words: word,
    identifiers: foldIdentifier(word),
  })).filter((term) => term.identifiers !== '');
}

export interface Indexed<T> extends Folded {
  item: T;
}

/** The items in which every term is found, in the index's order. */
export function matching<T>(index: readonly Indexed<T>[], terms: readonly Folded[]): T[] {
  let found = index;
  for (const { words, identifiers } of terms) {
    found = found.filter(
      (entry) => entry.words.includes(words) || entry.identifiers.includes(identifiers),
    );
  }
  return found.map((entry) => entry.item);
}
