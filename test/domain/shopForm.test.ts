import { shopFormSchema } from '@/domain/settings';

import { getFieldErrors } from '../support/validation';

const EMPTY_SHOP = { shopName: '', shopPhone: '', shopTerms: '' };
const schema = shopFormSchema(45);

test.each(['1500', 'R-1500', '1,500', '1.500'])(
  'nextTicketSeq %j parses as 1500',
  (nextTicketSeq) => {
    expect(schema.parse({ ...EMPTY_SHOP, nextTicketSeq }).nextTicketSeq).toBe(1500);
  },
);

test.each([
  ['44', /45 or higher/],
  ['50.5', /whole number/],
])('nextTicketSeq %j is rejected when the current value is 45', (nextTicketSeq, expectedError) => {
  expect(getFieldErrors(schema, { ...EMPTY_SHOP, nextTicketSeq }).nextTicketSeq).toMatch(
    expectedError,
  );
});
