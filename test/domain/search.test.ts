import * as fc from 'fast-check';

import type { Repair, Warranty } from '@/domain/model';
import { explainMatch, fromFirstMatch, type FieldMatch } from '@/domain/search/highlights';
import { searchRecords } from '@/domain/search/search';
import { walkRepair, walkWarranty } from '@/domain/search/searchable';
import { outlookOn } from '@/domain/warranty/status';

import { generateRecords } from '../../dev/records/generate';
import {
  createRepair,
  createWarranty,
  createWarrantyExpiringIn,
  indexById,
  NOW,
  TODAY,
} from '../support/records';

function runSearch(
  query: string,
  { warranties = [], repairs = [] }: { warranties?: Warranty[]; repairs?: Repair[] },
) {
  const records = { warranties: indexById(warranties), repairs: indexById(repairs) };
  return searchRecords(records, query, outlookOn(TODAY, 30));
}

/** Formats each match as "Label: text", with the highlighted runs in square brackets. */
function formatMatches(matches: FieldMatch[]) {
  const lines = matches.map(({ label, runs }) => {
    const parts = fromFirstMatch(runs).map(({ text, isMatch }) => (isMatch ? `[${text}]` : text));
    return `${label}: ${parts.join('')}`;
  });
  return lines.join(' ');
}

describe.each([
  ['etagere', { productName: 'Étagère' }, 'Product: [Étagère]'],
  ['ETAG', { productName: 'E\u0301tage\u0300re' }, 'Product: [E\u0301tag]e\u0300re'],
  ['lodz', { notes: 'From Łódź' }, 'Notes: From [Łódź]'],
  ['дрель', { productName: 'Дрель' }, 'Product: [Дрель]'],
  ['strasse 5', { notes: 'Hauptstraße 5' }, 'Notes: Haupt[straße 5]'],
  ['soren dorde aedi isik', { notes: 'Søren Đorđe Æði IŞIK' }, 'Notes: [Søren Đorđe Æði IŞIK]'],
  ['kirmizi', { productName: 'Kırmızı' }, 'Product: [Kırmızı]'],
  ['φακος', { productName: 'ΦΑΚΌΣ' }, 'Product: [ΦΑΚΌΣ]'],
  ["de'longhi", { manufacturer: 'De’Longhi' }, 'Manufacturer: [De’Longhi]'],
  ['laptop bosch', { productName: 'Bosch Laptop' }, 'Product: [Bosch] [Laptop]'],
  ['bosch kett', { manufacturer: 'Bosch' }, 'Product: [Kett]le Manufacturer: [Bosch]'],
  ['wh1000xm5', { productName: 'WH-1000XM5' }, 'Product: [WH-1000XM5]'],
  ['sn88a', { serialNumber: 'SN-88A' }, 'Serial: [SN-88A]'],
  ['88a', { serialNumber: 'SN-88A' }, 'Serial: SN-[88A]'],
  [
    '49 015420 323751 8',
    { productName: 'Pixel 8', imei2: '490154203237518' },
    'IMEI 2: [490154203237518]',
  ],
  [
    'folder',
    { notes: 'The receipt and the manual are in the blue folder' },
    'Notes: …are in the blue [folder]',
  ],
])('query %j on a warranty with %j', (query, overrides, expectedHighlight) => {
  const warranty = createWarranty(overrides);

  test('finds only that warranty', () => {
    expect(runSearch(query, { warranties: [createWarranty(), warranty] }).warranties).toEqual([
      warranty,
    ]);
  });

  test('highlights the match', () => {
    expect(formatMatches(explainMatch(warranty, walkWarranty, query, 'US'))).toBe(
      expectedHighlight,
    );
  });
});

describe.each([
  ['0412', { customerPhone: '+61412345678' }, 'Phone: [0412] 345 678'],
  ['(0412) 345 - 678', { customerPhone: '+61412345678' }, 'Phone: [0412 345 678]'],
  ['+61412345678', { customerPhone: '+61412345678' }, 'Phone: [0412 345 678]'],
  ['Sample, Kim', { customerName: 'Kim Sample' }, 'Customer: [Kim] [Sample]'],
  ['"kim"', { customerName: 'Kim Sample' }, 'Customer: [Kim] Sample'],
  ['R-0042,', { ticketNo: 'R-0042' }, 'Ticket: [R-0042]'],
  ['leak', { fault: 'Leaks' }, 'Fault: [Leak]s'],
  ['charger', { notes: 'With charger' }, 'Notes: With [charger]'],
  ['ab12', { serialOrImei: 'AB 12/3' }, 'Serial: [AB 12]/3'],
])('query %j on a job with %j', (query, overrides, expectedHighlight) => {
  const repair = createRepair(overrides);

  test('finds only that job', () => {
    expect(runSearch(query, { repairs: [createRepair(), repair] }).repairs).toEqual([repair]);
  });

  test('highlights the match', () => {
    expect(formatMatches(explainMatch(repair, walkRepair, query, 'AU'))).toBe(expectedHighlight);
  });
});

test('history notes are searched', () => {
  const repair = createRepair({}, [
    { toStage: 'Inspection', note: 'Bent pins', at: NOW.toISOString() },
  ]);
  expect(runSearch('pins', { repairs: [createRepair(), repair] }).repairs).toEqual([repair]);
});

test.each(['(', '*', '\\', '-', '+', '.*', ' ', '\u200f', 'id-', '88a', 'कुल', 'kettle lamp'])(
  'query %j finds nothing',
  (query) => {
    const warranties = [createWarranty({ serialNumber: 'SN-1', notes: 'कल' })];
    const repairs = [createRepair({ customerPhone: '+14155550188' })];
    expect(runSearch(query, { warranties, repairs })).toEqual({ warranties: [], repairs: [] });
  },
);

test.each(['42', 'r42', 'R-0042', '#42', 'r 42', '٤٢'])(
  'query %j ranks ticket R-0042 first',
  (query) => {
    const repairs = [
      createRepair({ ticketNo: 'R-0042' }),
      createRepair({ ticketNo: 'R-0420', notes: 'See R-0042' }),
    ];
    expect(runSearch(query, { repairs }).repairs).toEqual(repairs);
  },
);

test.each(['R-042', 'r00042'])('query %j with other zero padding finds ticket R-0042', (query) => {
  const repairs = [createRepair({ ticketNo: 'R-0042' })];
  expect(runSearch(query, { repairs }).repairs).toEqual(repairs);
});

test('warranty results are in the default list order', () => {
  const warranties = [-9, 50, -1, 3].map((daysLeft) => createWarrantyExpiringIn(daysLeft));
  const results = runSearch('in', { warranties }).warranties;
  expect(results.map(({ productName }) => productName)).toEqual([
    'In 3',
    'In 50',
    'In -1',
    'In -9',
  ]);
});

describe('a substring of a customer name', () => {
  const { repairs } = generateRecords(60, 9, NOW);
  const arbitraryCase = fc
    .tuple(fc.constantFrom(...repairs), fc.nat(4))
    .map(([repair, startIndex]) => ({
      repair,
      query: repair.customerName.slice(startIndex, startIndex + 4).toUpperCase(),
    }));

  test('finds the job', () => {
    fc.assert(
      fc.property(arbitraryCase, ({ repair, query }) => {
        expect(runSearch(query, { repairs }).repairs).toContain(repair);
      }),
    );
  });

  test('is highlighted in every result', () => {
    fc.assert(
      fc.property(arbitraryCase, ({ query }) => {
        for (const result of runSearch(query, { repairs }).repairs) {
          expect(formatMatches(explainMatch(result, walkRepair, query, 'US'))).toContain('[');
        }
      }),
    );
  });
});
