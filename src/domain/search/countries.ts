import type { CountryCode } from 'libphonenumber-js';

import { cached } from '../cache';
import { COUNTRY_CODES, countryAliases, countryName } from '../countries';
import { sortedBy } from '../ordering';
import { dialCodeText } from '../phone';
import { fold, foldIdentifier } from '../text';
import { matching, termsOf } from './query';

const countryIndex = cached((codes: readonly CountryCode[]) =>
  sortedBy(codes, (code) => fold(countryName(code))).map((item) => ({
    item,
    words: fold(countryAliases(item)),
    identifiers: foldIdentifier(dialCodeText(item)),
  })),
);

/** A to Z, after the country with that very code and those whose name starts with the query. */
export function findCountries(query: string): CountryCode[] {
  const typed = fold(query).trim();
  const closeness = (code: CountryCode): string =>
    fold(code) === typed ? '0' : fold(countryName(code)).startsWith(typed) ? '1' : '2';
  return sortedBy(matching(countryIndex(COUNTRY_CODES), termsOf(query)), closeness);
}
