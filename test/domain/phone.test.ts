import { getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';

import { COUNTRY_CODES } from '@/domain/countries';
import { getNationalDigits, phoneText, readPhone, smsLink } from '@/domain/phone';

test.each([
  '0412 345 678',
  '(04) 1234–5678',
  '+61 412 345 678',
  '\u202a+61\u00a0412\u2011345\u2011678\u202c',
  '０４１２３４５６７８',
  '٠٤١٢٣٤٥٦٧٨',
  '०४१२३४५६७८',
])('input %j parses as +61412345678 in country AU', (input) => {
  expect(readPhone(input, 'AU')).toEqual({ value: '+61412345678' });
});

test.each(['', '12', 'call me', '415 555 0132 99999'])('input %j is rejected', (input) => {
  expect(readPhone(input, 'US')).toEqual({ problem: 'Enter a valid phone number' });
});

test('the error for an extension suggests the notes field', () => {
  expect(readPhone('415 555 0132 ext. 12', 'US')).toEqual({
    problem: expect.stringContaining('notes'),
  });
});

test.each([
  ['AU', '0412 345 678'],
  ['US', '+61 412 345 678'],
] as const)('+61412345678 in country %s is formatted as %j', (country, expectedText) => {
  expect(phoneText('+61412345678', country)).toBe(expectedText);
});

test('readPhone inverts phoneText for the example number of every country', () => {
  for (const numberCountry of COUNTRY_CODES) {
    const { number } = getExampleNumber(numberCountry, examples)!;
    for (const deviceCountry of [numberCountry, 'US', 'DE'] as const) {
      expect(readPhone(phoneText(number, deviceCountry), deviceCountry)).toEqual({ value: number });
    }
  }
});

test('getNationalDigits equals the national format on a cache miss and a cache hit', () => {
  for (const country of COUNTRY_CODES) {
    const example = getExampleNumber(country, examples)!;
    const expectedDigits = example.formatNational().replace(/\D/g, '');
    const uncachedDigits = getNationalDigits(example.number);
    const cachedDigits = getNationalDigits(example.number);
    expect([uncachedDigits, cachedDigits]).toEqual([expectedDigits, expectedDigits]);
  }
});

test.each([
  ['+5493451680519', '+5493454680519', '0345415680519'],
  ['+5493585159136', '+5493585459136', '0358155459136'],
  ['+995790994441', '+995706994441', '0706994441'],
  ['+5491123450000', '+5491123456789', '0111523456789'],
])('after caching %s, the national digits of %s are %s', (cachedNumber, number, expectedDigits) => {
  getNationalDigits(cachedNumber);
  expect(getNationalDigits(number)).toBe(expectedDigits);
});

test.each([
  ['android', 'a&body=#1 50%', 'sms:+61412345678?body=a%26body%3D%231%2050%25'],
  ['ios', '🔧', 'sms:+61412345678&body=%F0%9F%94%A7'],
])('the %s SMS link percent-encodes the body %j', (platform, body, expectedLink) => {
  expect(smsLink('+61412345678', body, platform)).toBe(expectedLink);
});
