import { recogniseDevice } from '@/domain/counter/devices';

import { createRepair, createWarranty, indexById } from '../support/records';

const warranty = createWarranty({
  imei1: '490154203237518',
  imei2: '356938035643809',
  serialNumber: 'SN-88A',
});
const repair = createRepair({ serialOrImei: 'sn 88a' });
const records = {
  warranties: indexById([createWarranty(), warranty]),
  repairs: indexById([createRepair(), repair]),
};

test.each(['49 015420 323751 8', '35-693803-564380-9', 'sn88a'])(
  'identifier %j matches the warranty',
  (identifier) => {
    expect(recogniseDevice(records, identifier).warranty).toBe(warranty);
  },
);

test('an identifier matches an earlier job', () => {
  expect(recogniseDevice(records, 'SN-88A').lastRepair).toBe(repair);
});

test('the job being edited does not match itself', () => {
  expect(recogniseDevice(records, 'SN-88A', repair).lastRepair).toBeUndefined();
});

test.each(['', '-', 'SN-88'])('identifier %j matches nothing', (identifier) => {
  expect(recogniseDevice(records, identifier)).toEqual({});
});

test.each(['N/A', 'None', 'unknown', '000', '?'])(
  'placeholder %j does not match a job that has the same placeholder',
  (placeholder) => {
    const repairs = indexById([createRepair({ serialOrImei: placeholder })]);
    expect(recogniseDevice({ ...records, repairs }, placeholder)).toEqual({});
  },
);
