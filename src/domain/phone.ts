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

const prefixesByRange = new Map<string, { trunk: string; skip: number }>();

/**
 * The digits of a number's national format, such as 0412345678. Formatting is too slow to run on
 * every job, so what one number shows is reused for those that start alike and are as long.
 */
export function nationalDigits(e164: string): string {
  const range = e164.slice(0, 5) + e164.length;
  const known = prefixesByRange.get(range);
  if (known) return known.trunk + e164.slice(known.skip);

  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return '';
  const national = phone.formatNational();
  const digits = national.replace(/\D/g, '');
  // An ungrouped number fitted no format, and Argentina adds digits in the middle.
  if (national !== digits && digits.endsWith(phone.nationalNumber)) {
    const { length } = phone.nationalNumber;
    prefixesByRange.set(range, { trunk: digits.slice(0, -length), skip: e164.length - length });
  }
  return digits;
}

export function callLink(e164: string): string {
  return `tel:${e164}`;
}

export function smsLink(e164: string, body: string, platform: string): string {
  return `sms:${e164}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(body)}`;
}
