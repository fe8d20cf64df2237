import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';
import { getCountries, type CountryCode } from 'libphonenumber-js';

export interface DeviceLocale {
  languageTag: string;
  region: string | null;
  decimalSeparator: string;
  uses24HourClock: boolean;
}

export interface Currency {
  code: string;
  symbol: string;
  /** What people may type beside an amount. */
  signs: string[];
  decimals: number;
}

/** How phone numbers and prices are read and shown. */
export interface Conventions {
  country: CountryCode;
  currency: Currency;
  languageTag: string;
  decimalSeparator: '.' | ',';
}

const COUNTRY_WITHOUT_REGION: CountryCode = 'US';

export const COUNTRY_CODES: readonly CountryCode[] = getCountries();

export function isKnownCountry(code: unknown): code is CountryCode {
  return COUNTRY_CODES.some((known) => known === code);
}

export function countryName(country: CountryCode): string {
  return countries[country].name;
}

/** Every name that someone may look a country up by. */
export function countryAliases(country: CountryCode): string {
  const { name, native, alias = [] } = countries[country];
  return [name, native, country, ...alias].join(' ');
}

export function deviceCountry({ region }: DeviceLocale): CountryCode {
  return isKnownCountry(region) ? region : COUNTRY_WITHOUT_REGION;
}

export function currencyOf(country: CountryCode): Currency {
  const [code = 'USD'] = countries[country].currency;
  const { symbol, symbolNative, decimals } = currencies[code];
  return { code, symbol: symbolNative, signs: [code, symbol, symbolNative], decimals };
}

export function conventionsFor(chosen: CountryCode | null, locale: DeviceLocale): Conventions {
  const country = chosen ?? deviceCountry(locale);
  return {
    country,
    currency: currencyOf(country),
    languageTag: locale.languageTag,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
  };
}
