import type { Backup } from '@/domain/backup/backup';
import { addDays, addMonths, localDate, localMoment } from '@/domain/dates';
import type { Repair, Stage, Warranty } from '@/domain/model';
import { ticketFor } from '@/domain/repair/tickets';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { buildRepair, buildWarranty } from './build';

type SampleWarranty = Partial<Warranty> & { productName: string; months: number; endsIn: number };

type SampleJob = Partial<Repair> &
  Pick<Repair, 'customerName' | 'customerPhone' | 'itemDescription'> & {
    daysAgo: number;
    steps: [stage: Stage, daysAgo: number, note?: string][];
  };

const WARRANTIES: SampleWarranty[] = [
  {
    productName: 'Pixel 9 Pro',
    manufacturer: 'Google',
    category: 'Phone',
    modelNumber: 'GR83Y',
    imei1: '490154203237518',
    serialNumber: 'SN-88A',
    notes: 'Receipt is in the blue folder.',
    months: 12,
    endsIn: 10,
  },
  {
    productName: 'Cordless drill',
    manufacturer: 'Makita',
    category: 'Tool',
    modelNumber: 'DHP485',
    months: 6,
    endsIn: 26,
  },
  {
    productName: 'Galaxy Tab S10',
    manufacturer: 'Samsung',
    category: 'Tablet',
    imei1: '356938035643809',
    months: 12,
    endsIn: 204,
  },
  {
    productName: 'ThinkPad X1 Carbon',
    manufacturer: 'Lenovo',
    category: 'Computer',
    modelNumber: '21KC',
    serialNumber: 'PF-4X92KD',
    months: 36,
    endsIn: 432,
  },
  {
    productName: 'Washing machine',
    manufacturer: 'Miele',
    category: 'Appliance',
    serialNumber: '000123450001',
    months: 60,
    endsIn: 1675,
  },
  {
    productName: 'Étagère',
    manufacturer: 'Habitat',
    category: 'Furniture',
    reminderEnabled: false,
    months: 120,
    endsIn: 2410,
  },
  {
    productName: 'WH-1000XM5',
    manufacturer: 'Sony',
    category: 'Accessory',
    serialNumber: '5012377',
    months: 24,
    endsIn: -5,
  },
  {
    productName: 'Car battery',
    manufacturer: 'Varta',
    category: 'CarPart',
    months: 36,
    endsIn: -48,
  },
  {
    productName: 'Two-person tent',
    manufacturer: 'Vango',
    category: 'Other',
    months: 24,
    endsIn: -310,
  },
];

// 555-01xx numbers are reserved for fiction.
const DANA = { customerName: 'Dana Example', customerPhone: '+14155550132' };

const JOBS: SampleJob[] = [
  {
    ...DANA,
    itemDescription: 'Kindle Paperwhite',
    fault: 'Frozen on the start screen',
    estimatedCost: 30,
    daysAgo: 140,
    steps: [
      ['Inspection', 139],
      ['Repairing', 139],
      ['Delivered', 137],
    ],
  },
  {
    ...DANA,
    itemDescription: 'WH-1000XM5',
    serialOrImei: '5012377',
    fault: 'Left hinge cracked',
    estimatedCost: 0,
    daysAgo: 61,
    steps: [
      ['Inspection', 60],
      ['Repairing', 58, 'Hinge ordered under warranty'],
      ['Delivered', 52],
    ],
  },
  {
    customerName: 'Ari Example',
    customerPhone: '+14155550177',
    itemDescription: 'Desk lamp',
    fault: 'Flickers when warm',
    estimatedCost: 18.5,
    daysAgo: 19,
    steps: [
      ['Inspection', 18],
      ['Repairing', 17],
      ['Inspection', 16, 'Still flickers with the new switch'],
      ['Repairing', 15, 'Driver replaced'],
      ['Delivered', 12],
    ],
  },
  {
    customerName: 'Kim Sample',
    customerPhone: '+12025550143',
    itemDescription: 'Galaxy S24',
    fault: 'Weak battery',
    estimatedCost: 69,
    daysAgo: 10,
    steps: [
      ['Inspection', 9],
      ['Repairing', 7],
      ['Repairing', 5, 'Ready for pickup'],
      ['Delivered', 4],
    ],
  },
  {
    ...DANA,
    itemDescription: 'Pixel 9 Pro GR83Y',
    serialOrImei: 'SN-88A',
    fault: "Won't charge unless the cable is bent",
    estimatedCost: 85,
    daysAgo: 3,
    steps: [
      ['Inspection', 2, 'Two bent pins in the port'],
      ['Repairing', 1, 'New port fitted, testing overnight'],
    ],
  },
  {
    customerName: 'José Example',
    customerPhone: '+14155550119',
    itemDescription: 'Espresso machine',
    fault: 'Leaks at the base',
    notes: 'Came with its portafilter.',
    daysAgo: 2,
    steps: [
      ['Inspection', 2],
      ['Inspection', 1, 'Waiting for part'],
    ],
  },
  {
    customerName: 'Noor Sample',
    customerPhone: '+447700900123',
    itemDescription: 'iPad Air',
    fault: 'Cracked screen',
    estimatedCost: 140,
    daysAgo: 0,
    steps: [],
  },
];

const FIRST_TICKET = 38;
const TIMES = ['10:12', '11:30', '14:05', '15:20', '16:45', '17:10'];

/** Every status, stage and category, dated from today. */
export function sampleRecords(now: Date, newId: () => string): Backup {
  const today = localDate(now);
  const moment = (daysAgo: number, turn: number): string => {
    const planned = localMoment(addDays(today, -daysAgo), TIMES[turn] ?? '18:00');
    return (planned < now ? planned : now).toISOString();
  };

  const warranties = WARRANTIES.map(({ months, endsIn, ...fields }) =>
    buildWarranty({
      id: newId(),
      purchaseDate: addMonths(addDays(today, endsIn), -months),
      ...(months % 12 === 0
        ? { periodValue: months / 12 }
        : { periodValue: months, periodUnit: 'months' }),
      ...fields,
    }),
  );
  const repairs = JOBS.map(({ daysAgo, steps, ...fields }, index) =>
    buildRepair(
      {
        id: newId(),
        ticketNo: ticketFor(FIRST_TICKET + index),
        warrantyId:
          warranties.find(({ serialNumber }) => serialNumber === fields.serialOrImei)?.id ?? null,
        receivedAt: addDays(today, -daysAgo),
        createdAt: moment(daysAgo, 0),
        ...fields,
      },
      steps.map(([toStage, when, note], turn) => ({ toStage, note, at: moment(when, turn + 1) })),
      newId,
    ),
  );
  return { settings: DEFAULT_SETTINGS, warranties, repairs };
}
