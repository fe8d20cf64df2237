import { conventionsFor } from '@/domain/countries';
import { newRepairForm, repairFormOf, repairFormSchema } from '@/domain/repair/form';

import { generateRecords } from '../../dev/records/generate';
import {
  createRepair,
  createWarranty,
  GERMAN_LOCALE,
  NOW,
  TODAY,
  US_CONVENTIONS,
  US_LOCALE,
} from '../support/records';
import { getFieldErrors } from '../support/validation';

test.each([US_CONVENTIONS, conventionsFor('JP', US_LOCALE), conventionsFor('KW', GERMAN_LOCALE)])(
  'saving an unedited form changes no value in country $country',
  (conventions) => {
    const foreignRepair = createRepair({
      customerPhone: '+61412345678',
      estimatedCost: 1.234,
      receivedAt: '2027-01-08',
    });
    for (const repair of [foreignRepair, ...generateRecords(60, 5, NOW).repairs]) {
      const schema = repairFormSchema(TODAY, conventions, repair);
      expect(repair).toMatchObject(schema.parse(repairFormOf(repair, conventions)));
    }
  },
);

test.each([
  ['customerName', '', "Enter the customer's name."],
  ['customerPhone', '12', 'Enter a valid phone number'],
  ['itemDescription', '', 'Describe the item.'],
  ['serialOrImei', 'x'.repeat(41), 'Use at most 40 characters. Remove 1 character.'],
  ['fault', 'x'.repeat(501), 'Use at most 500 characters. Remove 1 character.'],
  ['notes', 'x'.repeat(1001), 'Use at most 1,000 characters. Remove 1 character.'],
  ['estimatedCost', '-1', 'Enter an amount from 0 to 999,999,999.'],
  ['receivedAt', '2027-01-08', "The received date can't be in the future."],
])('an invalid %s gets an error on that field only', (field, input, expectedError) => {
  const values = { ...repairFormOf(createRepair(), US_CONVENTIONS), [field]: input };
  expect(getFieldErrors(repairFormSchema(TODAY, US_CONVENTIONS), values)).toEqual({
    [field]: expectedError,
  });
});

test('a form started from a warranty is prefilled with its item, identifier and link', () => {
  const warranty = createWarranty({
    productName: 'Pixel',
    modelNumber: 'GR83Y',
    imei1: '490154203237518',
  });
  expect(newRepairForm(TODAY, warranty)).toMatchObject({
    itemDescription: 'Pixel GR83Y',
    serialOrImei: '490154203237518',
    warrantyId: warranty.id,
  });
});

test('the prefilled item omits the model when both exceed 80 characters', () => {
  const warranty = createWarranty({ productName: 'x'.repeat(75), modelNumber: 'GR83Y' });
  expect(newRepairForm(TODAY, warranty).itemDescription).toBe(warranty.productName);
});
