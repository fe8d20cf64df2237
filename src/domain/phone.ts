import {
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

import type { Reading } from './fields';
import { plain } from './text';

const INVALID = { problem: 'Enter a valid phone number' };

/** Gives E.164. Without a country, only international numbers are understood. */
export function readPhone(typed: string, country?: CountryCode): Reading<string> {
  const phone = parsePhoneNumberFromString(plain(typed).replace(/\s+/g, ' '), country);
  if (!phone?.isPossible()) return INVALID;
  if (phone.ext) return { problem: 'Leave the extension out here and put it in the notes.' };
  return { value: phone.number };
}

/** National format where typing it back gives the same number, and international otherwise. */
export function phoneText(e164: string, country: CountryCode): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  const national = phone.formatNational();
  const isLocal = parsePhoneNumberFromString(national, country)?.number === e164;
  return isLocal ? national : phone.formatInternational();
}

export function dialCodeText(country: CountryCode): string {
  return `${country} +${getCountryCallingCode(country)}`;
}

/** Enough E.164 characters to determine the trunk prefix, such as the leading 0. */
const SHORT_PREFIX_LENGTH = 6;
/** For numbers that match no format, and for Argentina, which inserts 15 after the area code. */
const LONG_PREFIX_LENGTH = 10;

/** Maps a masked number such as `+61412xxxxxx` to the national form of its prefix, `0412`. */
const nationalPrefixCache = new Map<string, string>();

function maskNumber(e164: string, prefixLength: number): string {
  return e164.slice(0, prefixLength).padEnd(e164.length, 'x');
}

function getCachedDigits(e164: string, prefixLength: number): string | undefined {
  const nationalPrefix = nationalPrefixCache.get(maskNumber(e164, prefixLength));
  return nationalPrefix === undefined ? undefined : nationalPrefix + e164.slice(prefixLength);
}

/**
 * Returns the digits of the national format of `e164`, such as 0412345678. Formatting is too slow
 * to run on every job, so its result is reused for numbers with the same prefix and length.
 */
export function getNationalDigits(e164: string): string {
  const cachedDigits =
    getCachedDigits(e164, SHORT_PREFIX_LENGTH) ?? getCachedDigits(e164, LONG_PREFIX_LENGTH);
  if (cachedDigits !== undefined) return cachedDigits;

  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return '';
  const nationalFormat = phone.formatNational();
  const digits = nationalFormat.replace(/\D/g, '');

  const hasRegularFormat = nationalFormat !== digits && digits.endsWith(phone.nationalNumber);
  const prefixLength = hasRegularFormat ? SHORT_PREFIX_LENGTH : LONG_PREFIX_LENGTH;
  const suffix = e164.slice(prefixLength);
  if (digits.endsWith(suffix)) {
    const nationalPrefix = digits.slice(0, digits.length - suffix.length);
    nationalPrefixCache.set(maskNumber(e164, prefixLength), nationalPrefix);
  }
  return digits;
}

export function callLink(e164: string): string {
  return `tel:${e164}`;
}

export function smsLink(e164: string, body: string, platform: string): string {
  return `sms:${e164}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}
