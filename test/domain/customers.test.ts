import { earlierJobsOf, suggestCustomers } from '@/domain/counter/customers';
import { ticketFor } from '@/domain/repair/tickets';

import { createRepair, indexById } from '../support/records';

/** Returns one repair per name, oldest first, all with the same phone number. */
function createRepairsForCustomers(customerNames: string[]) {
  return customerNames.map((customerName, index) =>
    createRepair({ customerName, ticketNo: ticketFor(index + 1) }),
  );
}

function getSuggestedNames(customerNames: string[], query: string) {
  const repairs = indexById(createRepairsForCustomers(customerNames));
  return suggestCustomers(repairs, query).map(({ name }) => name);
}

const repairs = createRepairsForCustomers(['dana  example', 'Sam Example', 'Dana Example']);

test.each(['exa', '415 555', '+1415'])(
  'query %j suggests customers who share a phone separately',
  (query) => {
    expect(suggestCustomers(indexById(repairs), query)).toEqual([
      { name: 'Dana Example', phone: '+14155550132', jobCount: 2 },
      { name: 'Sam Example', phone: '+14155550132', jobCount: 1 },
    ]);
  },
);

test('suggestions are limited to the 3 most recent customers', () => {
  expect(getSuggestedNames(['Dan A', 'Dan B', 'Dan C', 'Dan D'], 'dan')).toEqual([
    'Dan D',
    'Dan C',
    'Dan B',
  ]);
});

test('prefix matches rank above substring matches', () => {
  expect(getSuggestedNames(['Dan', 'Ed Danes', 'Jordan'], 'dan')).toEqual([
    'Ed Danes',
    'Dan',
    'Jordan',
  ]);
});

test.each(['', 'd', '41', '--', ',,', '"?'])('query %j is too short for suggestions', (query) => {
  expect(suggestCustomers(indexById(repairs), query)).toEqual([]);
});

test('earlierJobsOf returns only older jobs of the same customer', () => {
  const earlierJobs = repairs.map((repair) => earlierJobsOf(indexById(repairs), repair));
  expect(earlierJobs).toEqual([[], [], [repairs[0]]]);
});
