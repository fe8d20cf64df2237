import { addDays, addMonths } from '@/domain/dates';

/** The date that the browser's clock starts on in every test. */
export const TODAY = '2027-01-07';

export const VALID_IMEI = '490154203237518';
/** `VALID_IMEI` with a check digit that fails the Luhn test. */
export const INVALID_IMEI = '490154203237519';

/** Values for the required fields of the repair form, keyed by label. */
export const REQUIRED_REPAIR_FIELDS = {
  'Customer name': 'Dana Example',
  'Customer phone': '415 555 0132',
  'Item description': 'Desk lamp',
};

/** Returns the purchase date of a one-year warranty that expires `daysLeft` days after `TODAY`. */
export function getPurchaseDate(daysLeft: number) {
  return addMonths(addDays(TODAY, daysLeft), -12);
}

/** Has markup, URL delimiters, quotes, an emoji and right-to-left script, within the name limit. */
export const SPECIAL_CHARACTER_TEXT = `<script>alert(1)</script> &body=x #1 5% "a" 'b' 🔧 سلام שלום`;
