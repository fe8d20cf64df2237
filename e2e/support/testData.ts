// The browser's clock starts on TODAY in every test.
export { getPurchaseDate, TODAY } from '../../test/support/records';

export const VALID_IMEI = '490154203237518';
/** `VALID_IMEI` with a check digit that fails the Luhn test. */
export const INVALID_IMEI = '490154203237519';

/** Values for the required fields of the repair form, keyed by label. */
export const REQUIRED_REPAIR_FIELDS = {
  'Customer name': 'Dana Example',
  'Customer phone': '415 555 0132',
  'Item description': 'Desk lamp',
};

/** Has markup, URL delimiters, quotes, an emoji and right-to-left script, within the name limit. */
export const SPECIAL_CHARACTER_TEXT = `<script>alert(1)</script> &body=x #1 5% "a" 'b' 🔧 سلام שלום`;
