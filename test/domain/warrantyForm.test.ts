import * as fc from 'fast-check';

import {
  BLANK_WARRANTY_FORM,
  duplicateFormOf,
  warrantyFormOf,
  warrantyFormSchema,
} from '@/domain/warranty/form';
import { passesLuhn } from '@/domain/warranty/identifiers';

import { generateRecords } from '../../dev/records/generate';
import { createWarranty, NOW, TODAY } from '../support/records';
import { getFieldErrors } from '../support/validation';

const IMEI = '490154203237518';
const schema = warrantyFormSchema(TODAY);

function createFormValues(overrides: object) {
  return {
    ...BLANK_WARRANTY_FORM,
    productName: 'Phone',
    category: 'Phone',
    purchaseDate: TODAY,
    ...overrides,
  };
}

test.each([
  [{ periodValue: '120', periodUnit: 'months' }, { periodValue: 120 }],
  [{ periodValue: '10' }, { periodValue: 10 }],
  [{ periodValue: ' 0 ' }, { periodValue: 0 }],
  [{ periodValue: '３' }, { periodValue: 3 }],
  [{ periodValue: '٣' }, { periodValue: 3 }],
  [{ periodValue: '३' }, { periodValue: 3 }],
  [{ imei1: '49-015420 323751–8' }, { imei1: IMEI }],
  [{ imei1: '\u202a٤٩٠١٥٤٢٠٣٢٣٧٥١٨\u202c' }, { imei1: IMEI }],
  [
    { imei1: ' ', serialNumber: ' ' },
    { imei1: null, serialNumber: null },
  ],
  [{ serialNumber: '000123450001' }, { serialNumber: '000123450001' }],
  [{ serialNumber: '\u200eSN\u201188A ' }, { serialNumber: 'SN-88A' }],
  [{ productName: '  Drill ' }, { productName: 'Drill' }],
  [{ productName: '🔧'.repeat(80) }, { productName: '🔧'.repeat(80) }],
  [
    { category: 'Tool', imei1: 'incomplete', serialNumber: 'A1' },
    { imei1: null, serialNumber: 'A1' },
  ],
])('input %j parses as %j', (input, expected) => {
  expect(schema.parse(createFormValues(input))).toMatchObject(expected);
});

test.each([
  [{ periodValue: '121', periodUnit: 'months' }, 'periodValue', /120 months.*Notes/],
  [{ periodValue: '11' }, 'periodValue', /10 years.*Notes/],
  [{ periodValue: '1.5' }, 'periodValue', /whole number/],
  [{ periodValue: '-1' }, 'periodValue', /whole number/],
  [{ periodValue: '' }, 'periodValue', /whole number/],
  [{ imei1: '490154203237519' }, 'imei1', /isn't valid/],
  [{ imei1: '4901' }, 'imei1', /has 4\./],
  [{ imei1: IMEI, imei2: '49 015420 323751 8' }, 'imei2', /same as IMEI 1/],
  [{ serialNumber: 'AB/12' }, 'serialNumber', /letters, digits and dashes.*Notes/],
  [{ serialNumber: 'A'.repeat(41) }, 'serialNumber', /40 characters/],
  [{ purchaseDate: '' }, 'purchaseDate', /Choose/],
  [{ purchaseDate: '2027-01-08' }, 'purchaseDate', /future/],
  [{ productName: ' \u200f ' }, 'productName', /Enter the product name/],
  [{ productName: 'x'.repeat(83) }, 'productName', /Remove 3 characters/],
])('input %j is rejected at field %s', (input, field, expectedError) => {
  expect(getFieldErrors(schema, createFormValues(input))).toEqual({
    [field]: expect.stringMatching(expectedError),
  });
});

test('cross-field errors are reported together with single-field errors', () => {
  const errors = getFieldErrors(
    schema,
    createFormValues({ productName: '', periodValue: '11', imei1: IMEI, imei2: IMEI }),
  );
  expect(Object.keys(errors).sort()).toEqual(['imei2', 'periodValue', 'productName']);
});

test('changing any single IMEI digit fails the Luhn check', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.integer({ min: 1, max: 9 }), (index, increment) => {
      const digits = Array.from(IMEI, Number);
      digits[index] = (digits[index] + increment) % 10;
      expect(passesLuhn(digits.join(''))).toBe(false);
    }),
  );
});

test('saving an unedited form changes no value', () => {
  for (const warranty of generateRecords(100, 3, NOW).warranties) {
    expect(warranty).toMatchObject(
      warrantyFormSchema(TODAY, warranty).parse(warrantyFormOf(warranty)),
    );
  }
});

test('a stored purchaseDate that is in the future after a time zone change stays valid', () => {
  const warranty = createWarranty({ purchaseDate: '2027-01-08' });
  expect(getFieldErrors(warrantyFormSchema(TODAY, warranty), warrantyFormOf(warranty))).toEqual({});
});

test('a duplicate copies the product and period only', () => {
  const original = createWarranty({
    category: 'Phone',
    periodValue: 2,
    imei1: IMEI,
    serialNumber: 'A1',
  });
  expect(duplicateFormOf(original)).toEqual({
    ...BLANK_WARRANTY_FORM,
    productName: 'Kettle',
    category: 'Phone',
    periodValue: '2',
  });
});
