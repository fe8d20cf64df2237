import type { Repair, Warranty } from '@/domain/model';
import { listRepairs } from '@/domain/repair/lists';
import {
  countStatuses,
  DEFAULT_VIEW,
  listAlerts,
  listWarranties,
  type WarrantyView,
} from '@/domain/warranty/lists';
import { outlookOn } from '@/domain/warranty/status';

import {
  createRepair,
  createWarranty,
  createWarrantyExpiringIn,
  indexById,
  NOW,
  TODAY,
} from '../support/records';

const outlook = outlookOn(TODAY, 30);

function getNames(warranties: Warranty[]) {
  return warranties.map(({ productName }) => productName);
}

function createWarranties(daysLeftValues: number[]) {
  return daysLeftValues.map((daysLeft) => createWarrantyExpiringIn(daysLeft));
}

describe('warranty list', () => {
  function listNames(warranties: Warranty[], view: Partial<WarrantyView> = {}) {
    const { main, expired } = listWarranties(
      indexById(warranties),
      { ...DEFAULT_VIEW, ...view },
      outlook,
    );
    return { main: getNames(main), expired: getNames(expired) };
  }

  test('covered items sort by expiry ascending and expired items descending', () => {
    expect(listNames(createWarranties([100, -40, 0, -5, 10]))).toEqual({
      main: ['In 0', 'In 10', 'In 100'],
      expired: ['In -5', 'In -40'],
    });
  });

  test('the name sort ignores case and accents', () => {
    const warranties = ['zip', 'Étagère', 'Fan', 'drill', 'Łóżko'].map((productName) =>
      createWarranty({ productName }),
    );
    expect(listNames(warranties, { sort: 'name' }).main).toEqual([
      'drill',
      'Étagère',
      'Fan',
      'Łóżko',
      'zip',
    ]);
  });

  test('the purchase sort is descending', () => {
    expect(listNames(createWarranties([-5, 90, 3]), { sort: 'purchase' }).main).toEqual([
      'In 90',
      'In 3',
      'In -5',
    ]);
  });

  test.each([
    ['expiry', 5, 'main'],
    ['expiry', -5, 'expired'],
    ['purchase', 5, 'main'],
  ] as const)('the %s sort is stable for items with %i days left', (sort, daysLeft, section) => {
    const warranties = ['b', 'c', 'a'].map((productName) =>
      createWarrantyExpiringIn(daysLeft, { productName }),
    );
    expect(listNames(warranties, { sort })[section]).toEqual(['b', 'c', 'a']);
  });

  const mixedCategories = [
    createWarrantyExpiringIn(5, { category: 'Tool' }),
    createWarrantyExpiringIn(6, { category: 'Phone' }),
    createWarrantyExpiringIn(99, { category: 'Tool' }),
  ];

  test('the status and category filters combine', () => {
    expect(listNames(mixedCategories, { status: 'soon', category: 'Tool' }).main).toEqual(['In 5']);
  });

  test('status counts respect the category filter', () => {
    expect(countStatuses(indexById(mixedCategories), 'Tool', outlook)).toEqual({
      active: 1,
      soon: 1,
      expired: 0,
    });
  });
});

describe('alerts', () => {
  test('Expiring soon covers 0 to 30 days left, ascending', () => {
    const { soon } = listAlerts(indexById(createWarranties([31, 30, 0, -1])), outlook);
    expect(getNames(soon)).toEqual(['In 0', 'In 30']);
  });

  test('Expired covers the last 90 days, most recent first', () => {
    const { recentlyExpired } = listAlerts(indexById(createWarranties([0, -90, -1, -91])), outlook);
    expect(getNames(recentlyExpired)).toEqual(['In -1', 'In -90']);
  });

  test('a warranty with period 0 is listed as expired', () => {
    const warranty = createWarranty({ purchaseDate: TODAY, periodValue: 0 });
    expect(listAlerts(indexById([warranty]), outlook)).toEqual({
      soon: [],
      recentlyExpired: [warranty],
    });
  });
});

describe('repair list', () => {
  function listOpenTickets(repairs: Repair[]) {
    return listRepairs(indexById(repairs), null).open.map(({ ticketNo }) => ticketNo);
  }

  test('jobs sort by received date descending', () => {
    const repairs = [
      createRepair({ ticketNo: 'R-0002', receivedAt: '2026-12-01' }),
      createRepair({ ticketNo: 'R-0001' }),
    ];
    expect(listOpenTickets(repairs)).toEqual(['R-0001', 'R-0002']);
  });

  test('jobs received on the same date sort by ticket number numerically', () => {
    const repairs = [createRepair({ ticketNo: 'R-9999' }), createRepair({ ticketNo: 'R-10000' })];
    expect(listOpenTickets(repairs)).toEqual(['R-10000', 'R-9999']);
  });

  test('a delivered job is listed as closed', () => {
    const repair = createRepair({}, [{ toStage: 'Delivered', at: NOW.toISOString() }]);
    expect(listRepairs(indexById([repair]), null)).toEqual({ open: [], closed: [repair] });
  });
});
