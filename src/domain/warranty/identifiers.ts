import type { Reading } from '../fields';
import type { Category } from '../model';
import { numberText, plain } from '../text';

const IMEI_LENGTH = 15;
const SERIAL_LIMIT = 40;

export function hasImei(category: Category): boolean {
  return category === 'Phone' || category === 'Tablet';
}

export function passesLuhn(digits: string): boolean {
  let sum = 0;
  for (let place = 0; place < digits.length; place++) {
    const weighted = Number(digits[digits.length - 1 - place]) * (place % 2 === 1 ? 2 : 1);
    sum += weighted > 9 ? weighted - 9 : weighted;
  }
  return sum % 10 === 0;
}

export function readImei(typed: string | null): Reading<string | null> {
  const digits = plain(typed ?? '').replace(/[\s-]/g, '');
  if (digits === '') return { value: null };
  if (/\D/.test(digits)) return { problem: `An IMEI has ${IMEI_LENGTH} digits and nothing else.` };
  if (digits.length !== IMEI_LENGTH) {
    return {
      problem: `An IMEI has ${IMEI_LENGTH} digits. This one has ${numberText(digits.length)}.`,
    };
  }
  return passesLuhn(digits)
    ? { value: digits }
    : { problem: "This IMEI isn't valid. Check it for a mistyped digit." };
}

export function readSerial(typed: string | null): Reading<string | null> {
  const serial = plain(typed ?? '').trim();
  if (serial.length > SERIAL_LIMIT) {
    return {
      problem: `Use at most ${SERIAL_LIMIT} characters. You can keep the original in Notes.`,
    };
  }
  return /^[A-Za-z0-9-]*$/.test(serial)
    ? { value: serial || null }
    : { problem: 'Use only letters, digits and dashes. You can keep the original in Notes.' };
}
