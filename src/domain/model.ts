import type { CountryCode } from 'libphonenumber-js';

/** The version of both the stored document and the export file. */
export const SCHEMA_VERSION = 1;

/** Android stores a value of over 2 MB and then cannot read it. Only a job's history can grow so. */
export const LARGEST_RECORD_BYTES = 1_900_000;

/** `YYYY-MM-DD`. It belongs to no time zone, and sorts as a string. */
export type CalendarDate = string;
/** An ISO 8601 date and time. */
export type Timestamp = string;
/** `HH:mm` on a 24-hour clock. */
export type TimeOfDay = string;

export const CATEGORIES = [
  'Phone',
  'Tablet',
  'Computer',
  'Appliance',
  'Accessory',
  'CarPart',
  'Tool',
  'Furniture',
  'Other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const PERIOD_UNITS = ['months', 'years'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export const STAGES = ['Received', 'Inspection', 'Repairing', 'Delivered'] as const;
export type Stage = (typeof STAGES)[number];

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export interface Warranty {
  id: string;
  productName: string;
  manufacturer: string;
  category: Category;
  modelNumber: string;
  purchaseDate: CalendarDate;
  periodValue: number;
  periodUnit: PeriodUnit;
  expiryDate: CalendarDate;
  imei1: string | null;
  imei2: string | null;
  serialNumber: string | null;
  notes: string;
  reminderEnabled: boolean;
  notificationIds: string[];
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface RepairJob {
  id: string;
  ticketNo: string;
  customerName: string;
  /** E.164. */
  customerPhone: string;
  itemDescription: string;
  warrantyId: string | null;
  serialOrImei: string | null;
  fault: string;
  estimatedCost: number | null;
  stage: Stage;
  receivedAt: CalendarDate;
  deliveredAt: Timestamp | null;
  notes: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

/** A move between stages or, when both stages are the same, a note. */
export interface StageEvent {
  id: string;
  repairId: string;
  fromStage: Stage | null;
  toStage: Stage;
  note: string;
  at: Timestamp;
}

/** A job with its events, in the order they were written. */
export interface Repair extends RepairJob {
  history: StageEvent[];
}

export function isRepair(record: Warranty | Repair): record is Repair {
  return 'history' in record;
}

export interface Shop {
  shopName: string;
  shopPhone: string;
  shopTerms: string;
}

export interface Settings extends Shop {
  theme: ThemeChoice;
  soonWindowDays: number;
  reminderTime: TimeOfDay;
  notificationsEnabled: boolean;
  nextTicketSeq: number;
  /** Null follows the device's region. */
  country: CountryCode | null;
}

export type ById<T> = ReadonlyMap<string, T>;

/** Everything the app keeps. It is never changed in place, so identity tells what is new. */
export interface Ledger {
  warranties: ById<Warranty>;
  repairs: ById<Repair>;
  settings: Settings;
  /** Belongs to this phone: it is not exported and survives Delete all. */
  permissionAsked: boolean;
}

/** The time and the ids that a rule needs from outside. */
export interface Stamp {
  at: Timestamp;
  newId: () => string;
}
