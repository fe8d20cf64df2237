import { conventionsFor, COUNTRY_CODES, countryName } from '@/domain/countries';
import { costText } from '@/domain/money';
import { findCountries } from '@/domain/search/countries';

import { US_LOCALE } from '../support/records';

test.each([null, '419'])('device region %j falls back to country US', (region) => {
  expect(conventionsFor(null, { ...US_LOCALE, region }).country).toBe('US');
});

test('every country has a name', () => {
  for (const country of COUNTRY_CODES) expect(countryName(country)).toMatch(/^\S/);
});

test('every country has a currency that Intl can format', () => {
  for (const country of COUNTRY_CODES) {
    expect(costText(7, conventionsFor(country, US_LOCALE))).toContain('7');
  }
});

test.each([
  ['austral', 'AU'],
  ['us', 'US'],
  ['deutsch', 'DE'],
  ['uk', 'GB'],
  ['india', 'IN'],
])('query %j ranks country %s in the top 2', (query, expectedCountry) => {
  expect(findCountries(query).slice(0, 2)).toContain(expectedCountry);
});
