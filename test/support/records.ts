import { conventionsFor, type DeviceLocale } from '@/domain/countries';
import { addDays, addMonths } from '@/domain/dates';
import type { Repair, Warranty } from '@/domain/model';
import type { RepairDetails } from '@/domain/repair/schema';
import type { WarrantyDetails } from '@/domain/warranty/schema';

import { buildRepair, buildWarranty, type Happening } from '../../dev/records/build';

export const TODAY = '2027-01-07';
export const NOW = new Date(`${TODAY}T12:00:00Z`);

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  region: 'US',
  decimalSeparator: '.',
  uses24HourClock: false,
};
export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  region: 'DE',
  decimalSeparator: ',',
  uses24HourClock: true,
};
export const US_CONVENTIONS = conventionsFor(null, US_LOCALE);

let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function indexById<T extends { id: string }>(records: T[]) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns the purchase date of a one-year warranty that expires `daysLeft` days after TODAY. */
export function getPurchaseDate(daysLeft: number) {
  return addMonths(addDays(TODAY, daysLeft), -12);
}

/** By default the warranty expires 40 days after TODAY and has its reminder enabled. */
export function createWarrantyDetails(overrides: Partial<WarrantyDetails> = {}): WarrantyDetails {
  return {
    productName: 'Kettle',
    manufacturer: '',
    category: 'Appliance',
    modelNumber: '',
    purchaseDate: getPurchaseDate(40),
    periodValue: 1,
    periodUnit: 'years',
    imei1: null,
    imei2: null,
    serialNumber: null,
    notes: '',
    reminderEnabled: true,
    ...overrides,
  };
}

export function createRepairDetails(overrides: Partial<RepairDetails> = {}): RepairDetails {
  return {
    customerName: 'Dana Example',
    customerPhone: '+14155550132',
    itemDescription: 'Desk lamp',
    warrantyId: null,
    serialOrImei: null,
    fault: '',
    estimatedCost: null,
    receivedAt: TODAY,
    notes: '',
    ...overrides,
  };
}

export function createWarranty(overrides: Partial<Warranty> = {}) {
  return buildWarranty({ id: createId(), ...createWarrantyDetails(), ...overrides });
}

/** The default `productName` is "In <daysLeft>". A negative `daysLeft` gives an expired warranty. */
export function createWarrantyExpiringIn(daysLeft: number, overrides: Partial<Warranty> = {}) {
  return createWarranty({
    productName: `In ${daysLeft}`,
    purchaseDate: getPurchaseDate(daysLeft),
    ...overrides,
  });
}

/** `events` are appended to the history after the initial Received event. */
export function createRepair(overrides: Partial<Repair> = {}, events: Happening[] = []) {
  const fields = {
    id: createId(),
    ticketNo: 'R-0001',
    createdAt: NOW.toISOString(),
    ...createRepairDetails(),
    ...overrides,
  };
  return buildRepair(fields, events, createId);
}
