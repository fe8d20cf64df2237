import * as fc from 'fast-check';

import { addDays, dateText, daysBetween, localDate } from '@/domain/dates';
import { expiryOf, outlookOn, shareLeft, statusOf, wasCoveredOn } from '@/domain/warranty/status';
import { remainingText } from '@/domain/warranty/wording';

import { createWarranty, createWarrantyExpiringIn, TODAY } from '../support/records';

const arbitraryDate = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2060-12-31'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
const arbitraryDaysLeft = fc.integer({ min: -5, max: 100 });
const arbitraryWindowDays = fc.integer({ min: 7, max: 90 });

function getExpectedExpiry(purchaseDate: string, periodMonths: number) {
  const [year, month, day] = purchaseDate.split('-').map(Number);
  const lastDayOfMonth = new Date(Date.UTC(year, month + periodMonths, 0)).getUTCDate();
  const expiry = new Date(Date.UTC(year, month - 1 + periodMonths, Math.min(day, lastDayOfMonth)));
  return expiry.toISOString().slice(0, 10);
}

function getExpectedStatus(daysLeft: number, windowDays: number) {
  if (daysLeft < 0) return 'expired';
  return daysLeft <= windowDays ? 'soon' : 'active';
}

describe.each([
  ['UTC', 0],
  ['Pacific/Honolulu', 600],
  ['Pacific/Kiritimati', -840],
  ['Africa/Cairo', -120],
])('in time zone %s', (timeZone, expectedOffsetMinutes) => {
  beforeEach(() => setTimeZone(timeZone));

  test('the time zone is in effect', () => {
    expect(new Date(TODAY).getTimezoneOffset()).toBe(expectedOffsetMinutes);
  });

  test.each([
    ['2024-01-31', 1, 'months', '29 Feb 2024'],
    ['2023-01-31', 1, 'months', '28 Feb 2023'],
    ['2024-01-31', 2, 'months', '31 Mar 2024'],
    ['2024-02-29', 1, 'years', '28 Feb 2025'],
    ['2024-02-29', 4, 'years', '29 Feb 2028'],
    ['2026-04-30', 1, 'years', '30 Apr 2027'],
  ] as const)(
    '%s plus %i %s expires on %s',
    (purchaseDate, periodValue, periodUnit, expectedText) => {
      expect(dateText(expiryOf({ purchaseDate, periodValue, periodUnit }))).toBe(expectedText);
    },
  );

  test('the expiry day is the purchase day clamped to the end month', () => {
    fc.assert(
      fc.property(arbitraryDate, fc.nat(120), (purchaseDate, periodValue) => {
        expect(expiryOf({ purchaseDate, periodValue, periodUnit: 'months' })).toBe(
          getExpectedExpiry(purchaseDate, periodValue),
        );
      }),
      { numRuns: 500 },
    );
  });

  test('daysBetween inverts addDays', () => {
    fc.assert(
      fc.property(arbitraryDate, arbitraryDaysLeft, (date, dayCount) => {
        expect(daysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      { numRuns: 500 },
    );
  });

  test('status is a function of days left and the window', () => {
    fc.assert(
      fc.property(
        arbitraryDate,
        arbitraryDaysLeft,
        arbitraryWindowDays,
        (today, daysLeft, windowDays) => {
          const warranty = {
            purchaseDate: '1980-01-01',
            periodValue: 1,
            expiryDate: addDays(today, daysLeft),
          };
          expect(statusOf(warranty, outlookOn(today, windowDays))).toBe(
            getExpectedStatus(daysLeft, windowDays),
          );
        },
      ),
      { numRuns: 500 },
    );
  });

  test.each([
    ['2027-01-07T23:59', true],
    ['2027-01-08T00:00', false],
  ])('with expiry 2027-01-07, coverage at local time %s is %p', (localTime, isCovered) => {
    expect(wasCoveredOn(createWarrantyExpiringIn(0), localDate(new Date(localTime)))).toBe(
      isCovered,
    );
  });
});

test.each([
  [31, 'active'],
  [30, 'soon'],
  [0, 'soon'],
  [-1, 'expired'],
])('%i days left with a 30-day window is status %j', (daysLeft, expectedStatus) => {
  expect(statusOf(createWarrantyExpiringIn(daysLeft), outlookOn(TODAY, 30))).toBe(expectedStatus);
});

test.each([
  [10, '10 days left'],
  [1, '1 day left'],
  [0, 'Ends today'],
  [-1, 'expired 1 day ago'],
  [-1200, 'expired 1,200 days ago'],
])('%i days left is formatted as %j', (daysLeft, expectedText) => {
  expect(remainingText(createWarrantyExpiringIn(daysLeft), TODAY)).toBe(expectedText);
});

test.each([
  [365, 1],
  [73, 0.2],
  [0, 0],
  [-9, 0],
])('%i days left of one year is the fraction %p', (daysLeft, expectedFraction) => {
  expect(shareLeft(createWarrantyExpiringIn(daysLeft), TODAY)).toBe(expectedFraction);
});

describe('a warranty with period 0, on its purchase date', () => {
  const warranty = createWarranty({ purchaseDate: TODAY, periodValue: 0 });

  test('is expired', () => {
    expect(statusOf(warranty, outlookOn(TODAY, 30))).toBe('expired');
  });

  test('does not cover a repair', () => {
    expect(wasCoveredOn(warranty, TODAY)).toBe(false);
  });

  test('is labelled "No warranty period"', () => {
    expect(remainingText(warranty, TODAY)).toBe('No warranty period');
  });

  test('has a remaining fraction of 0', () => {
    expect(shareLeft(warranty, TODAY)).toBe(0);
  });
});
