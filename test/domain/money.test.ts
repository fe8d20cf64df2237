import * as fc from 'fast-check';

import { conventionsFor, COUNTRY_CODES } from '@/domain/countries';
import { costInputText, costText, readCost } from '@/domain/money';

import { GERMAN_LOCALE, US_CONVENTIONS, US_LOCALE } from '../support/records';

const GERMAN_CONVENTIONS = conventionsFor(null, GERMAN_LOCALE);

describe.each([US_CONVENTIONS, GERMAN_CONVENTIONS])('in country $country', (conventions) => {
  test.each([
    ['12,50', 12.5],
    ['12.50', 12.5],
    ['1.234,50', 1234.5],
    ['1,234.50', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u202f234,50', 1234.5],
    ['1’234.50', 1234.5],
    ['1,23,456.75', 123456.75],
    ['1.000.000', 1e6],
    ['1,000,000', 1e6],
    ['.5', 0.5],
    ['12.', 12],
    ['12,-', 12],
    ['１２．５', 12.5],
    ['١٬٢٣٤٫٥', 1234.5],
    ['\u200f८५', 85],
    ['0', 0],
    ['999999999', 999_999_999],
    ['  ', null],
  ])('input %j parses as %p', (input, value) => {
    expect(readCost(input, conventions)).toEqual({ value });
  });

  test.each([
    '-1',
    '1000000000',
    '1e3',
    'abc',
    '1.2.3',
    '12,34,5',
    '12 50',
    '1.2345',
    '0.125',
    '0,125',
    '.',
    '50-60',
    '£5',
  ])('input %j is rejected', (input) => {
    expect(readCost(input, conventions)).toEqual({ problem: expect.stringMatching(/amount/) });
  });
});

test.each([
  ['1,000', US_LOCALE, 1000],
  ['1.000', US_LOCALE, 1],
  ['1,000', GERMAN_LOCALE, 1],
  ['1.000', GERMAN_LOCALE, 1000],
])('ambiguous input %j follows the device decimal separator (case %#)', (input, locale, value) => {
  // KWD has 3 decimals, so both interpretations are valid amounts.
  expect(readCost(input, conventionsFor('KW', locale))).toEqual({ value });
});

test.each([
  ['1.000', 'US', 'An amount in USD has at most 2 decimals.'],
  ['12.5', 'JP', 'An amount in JPY has no decimals.'],
] as const)('input %j has too many decimals for country %s', (input, country, problem) => {
  expect(readCost(input, conventionsFor(country, US_LOCALE))).toEqual({ problem });
});

test.each([
  ['$85', US_CONVENTIONS],
  ['85 usd', US_CONVENTIONS],
  ['85,00 €', GERMAN_CONVENTIONS],
])('the local currency symbol or code in %j is ignored', (input, conventions) => {
  expect(readCost(input, conventions)).toEqual({ value: 85 });
});

test.each([
  ['Rs.50', 'LK', 50],
  ['kr.50', 'NO', 50],
  ['S/.50', 'PE', 50],
  ['Q.50', 'GT', 50],
  ['50 kr.', 'DK', 50],
  ['$.50', 'US', 0.5],
] as const)(
  'input %j with a dot after the currency sign of %s parses as %p',
  (input, country, value) => {
    expect(readCost(input, conventionsFor(country, US_LOCALE))).toEqual({ value });
  },
);

test.each([
  [85, 'US', '$85.00'],
  [1200, 'JP', '¥1,200'],
] as const)('cost %p in country %s is formatted as %j', (cost, country, expectedText) => {
  expect(costText(cost, conventionsFor(country, US_LOCALE))).toBe(expectedText);
});

test('readCost inverts costInputText for every country', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...COUNTRY_CODES),
      fc.constantFrom(US_LOCALE, GERMAN_LOCALE),
      fc.nat(999_999_999),
      (country, locale, minorUnits) => {
        const conventions = conventionsFor(country, locale);
        const value = minorUnits / 10 ** conventions.currency.decimals;
        expect(readCost(costInputText(value, conventions), conventions)).toEqual({ value });
      },
    ),
    { numRuns: 500 },
  );
});
