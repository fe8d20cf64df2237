import type { Backup } from '@/domain/backup/backup';
import { CATEGORIES, STAGES, type Repair, type Warranty } from '@/domain/model';
import { ticketFor } from '@/domain/repair/tickets';
import { STOCK_NOTES } from '@/domain/repair/wording';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { hasImei, passesLuhn } from '@/domain/warranty/identifiers';

import { buildRepair, buildWarranty, type Happening } from './build';
import { Dice } from './dice';
import * as words from './vocabulary';

const HOUR_MS = 3_600_000;
const TEN_YEARS_MS = 3650 * 24 * HOUR_MS;

type Customer = Pick<Repair, 'customerName' | 'customerPhone'>;

const timestamp = (ms: number): string => new Date(ms).toISOString();

function someImei(dice: Dice): string {
  const body = `35${dice.digits(12)}`;
  return body + Array.from('0123456789').find((check) => passesLuhn(body + check));
}

function someWarranty(dice: Dice, latest: number): Warranty {
  const category = dice.pick(CATEGORIES);
  const inYears = dice.chance(0.6);
  return buildWarranty({
    id: dice.uuid(),
    productName: `${dice.pick(words.PRODUCTS[category])} ${dice.pick(words.EDITIONS)} ${dice.below(900) + 1}`,
    manufacturer: dice.pick(words.MAKERS),
    category,
    modelNumber: dice.chance(0.8) ? `${dice.letters(2)}-${dice.digits(4)}` : '',
    purchaseDate: timestamp(latest - dice.below(3650) * 24 * HOUR_MS).slice(0, 10),
    periodValue: dice.pick(inYears ? [1, 2, 2, 3, 5, 10] : [0, 3, 6, 12, 18, 24, 36, 120]),
    periodUnit: inYears ? 'years' : 'months',
    imei1: hasImei(category) ? someImei(dice) : null,
    imei2: hasImei(category) && dice.chance(0.4) ? someImei(dice) : null,
    serialNumber: dice.chance(0.7) ? `${dice.letters(3)}-${dice.digits(7)}` : null,
    notes: dice.chance(0.4) ? dice.pick(words.NOTES) : '',
    reminderEnabled: dice.chance(0.85),
  });
}

function someCustomer(dice: Dice): Customer {
  return {
    customerName: `${dice.pick(words.GIVEN_NAMES)} ${dice.pick(words.FAMILY_STEMS)}${dice.pick(words.FAMILY_ENDINGS)}`,
    customerPhone: `${dice.pick(words.PHONE_RANGES)}555${dice.digits(4)}`,
  };
}

function someHappenings(
  dice: Dice,
  start: number,
  latest: number,
  stagesPassed: number,
): Happening[] {
  const happenings: Happening[] = [];
  let clock = start;
  const add = (place: number, note: string): void => {
    clock = Math.min(latest, clock + (dice.below(40) + 1) * HOUR_MS);
    happenings.push({ toStage: STAGES[place] ?? 'Delivered', note, at: timestamp(clock) });
  };
  for (let place = 1; place <= stagesPassed; place++) {
    add(place, dice.chance(0.5) ? dice.pick(words.STAGE_NOTES) : '');
    if (dice.chance(0.04)) [place - 1, place].forEach((again) => add(again, ''));
    if (place < 3 && dice.chance(0.15)) add(place, dice.pick(STOCK_NOTES));
  }
  return happenings;
}

/** Ten years of a shop: `size` warranties and as many jobs. The same seed and time give the same records. */
export function generateRecords(size: number, seed: number, now: Date): Backup {
  const dice = new Dice(seed);
  // A day back, so that no date is in the future in any time zone.
  const latest = now.getTime() - 24 * HOUR_MS;
  const warranties = Array.from({ length: size }, () => someWarranty(dice, latest));
  const customers = Array.from({ length: size }, () => someCustomer(dice));
  const openFrom = size - Math.max(30, size * 0.03);

  const repairs = Array.from({ length: size }, (_, index) => {
    const received = Math.round(latest - TEN_YEARS_MS * (1 - (index + 1) / size));
    const product = dice.pick(warranties);
    const isLinked = dice.chance(0.3);
    const ownSerial = dice.chance(0.5) ? dice.letters(2) + dice.digits(8) : null;
    return buildRepair(
      {
        id: dice.uuid(),
        ticketNo: ticketFor(index + 1),
        ...dice.pick(customers),
        itemDescription: product.productName,
        warrantyId: isLinked ? product.id : null,
        serialOrImei: isLinked ? (product.imei1 ?? product.serialNumber) : ownSerial,
        fault: dice.pick(words.FAULTS),
        estimatedCost: dice.chance(0.8) ? dice.below(40_000) / 100 : null,
        receivedAt: timestamp(received).slice(0, 10),
        notes: dice.chance(0.25) ? dice.pick(words.NOTES) : '',
        createdAt: timestamp(received),
      },
      someHappenings(dice, received, latest, index >= openFrom ? dice.below(4) : 3),
      () => dice.uuid(),
    );
  });
  return { settings: { ...DEFAULT_SETTINGS, nextTicketSeq: size + 1 }, warranties, repairs };
}
