import { z } from 'zod';

import { idField, readWith, type Reading } from '../fields';
import { isJsonObject, type JsonObject } from '../json';
import { STAGES, type RepairJob, type Settings, type StageEvent, type Warranty } from '../model';
import { COST_RANGE_PROBLEM, HIGHEST_COST, MOST_DECIMALS } from '../money';
import { readPhone } from '../phone';
import { eventNoteField, repairSchema } from '../repair/schema';
import { readTicket } from '../repair/tickets';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings';
import { warrantySchema } from '../warranty/schema';
import { expiryOf } from '../warranty/status';
import { BackupRefused } from './backup';

const QUOTE_LIMIT = 40;

/** Rewrites a space separator as `T` and an offset `+hhmm` as `+hh:mm`, which `Date.parse` specifies. */
function normalizeTimestamp(text: string): string {
  return text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const timestamp = z
  .string()
  .overwrite(normalizeTimestamp)
  .check(z.iso.datetime({ offset: true, error: 'Use a time such as 2024-02-29T09:00:00Z.' }));
const stage = z.enum(STAGES);
const recordMeta = z.object({ id: idField, createdAt: timestamp, updatedAt: timestamp });

function readTicketNo(typed: string): Reading<string> {
  const value = readTicket(typed);
  return value ? { value } : { problem: 'Use a ticket number such as R-0042.' };
}

// Numbering plans change, and a backup has to open after they do. So E.164 is taken as it stands.
function readStoredPhone(typed: string): Reading<string> {
  return /^\+[1-9]\d{5,18}$/.test(typed) ? { value: typed } : readPhone(typed);
}

const storedCost = z
  .number()
  .min(0, COST_RANGE_PROBLEM)
  .max(HIGHEST_COST, COST_RANGE_PROBLEM)
  .refine(
    (cost) => Number(cost.toFixed(MOST_DECIMALS)) === cost,
    `Use at most ${MOST_DECIMALS} decimals.`,
  )
  .nullable();

const warrantyDetails = warrantySchema(null);
const repairDetails = repairSchema(
  null,
  z.string().transform(readWith(readStoredPhone)),
  storedCost,
);
const jobMeta = recordMeta.extend({
  ticketNo: z.string().transform(readWith(readTicketNo)),
  stage,
  deliveredAt: timestamp.nullable(),
});
const eventSchema = z.object({
  id: idField,
  repairId: idField,
  fromStage: stage.nullable(),
  toStage: stage,
  note: eventNoteField,
  at: timestamp,
});

/** What an optional field holds when a file leaves it out or sets it to null. */
const WARRANTY_BLANKS = {
  manufacturer: '',
  modelNumber: '',
  imei1: null,
  imei2: null,
  serialNumber: null,
  notes: '',
  reminderEnabled: true,
};
const JOB_BLANKS = {
  warrantyId: '',
  serialOrImei: '',
  fault: '',
  estimatedCost: null,
  deliveredAt: null,
  notes: '',
};
const EVENT_BLANKS = { fromStage: null, note: '' };

const TYPE_ADVICE: Record<string, string> = {
  string: 'Use text in quotes.',
  number: 'Use a number without quotes.',
  boolean: 'Use true or false.',
};

export function quoted(value: unknown): string {
  if (typeof value === 'object' && value !== null)
    return Array.isArray(value) ? 'a list' : 'an object';
  if (typeof value !== 'string') return String(value);
  return `"${value.length > QUOTE_LIMIT ? `${value.slice(0, QUOTE_LIMIT)}…` : value}"`;
}

function adviceFor(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_value') return `Use one of: ${issue.values.join(', ')}.`;
  return (issue.code === 'invalid_type' && TYPE_ADVICE[issue.expected]) || issue.message;
}

function withBlanks(raw: unknown, blanks: object, name: string): JsonObject {
  if (!isJsonObject(raw))
    throw new BackupRefused(`${name} is ${quoted(raw)}, not a set of fields.`);
  const fields = { ...raw };
  for (const [key, blank] of Object.entries(blanks)) fields[key] ??= blank;
  return fields;
}

function checked<T>(schema: z.ZodType<T>, fields: JsonObject, name: string, knownAs?: unknown): T {
  const result = schema.safeParse(fields);
  if (result.success) return result.data;
  const record = typeof knownAs === 'string' && knownAs ? `${name} (${quoted(knownAs)})` : name;
  const [cause] = result.error.issues.map((issue) => {
    const field = String(issue.path[0]);
    return fields[field] === undefined
      ? `${field} is missing.`
      : `${field} is ${quoted(fields[field])}. ${adviceFor(issue)}`;
  });
  throw new BackupRefused(`${record}: ${cause}`);
}

export function readWarranty(raw: unknown, index: number): Warranty {
  const name = `Warranty ${index + 1}`;
  const fields = withBlanks(raw, WARRANTY_BLANKS, name);
  const details = checked(warrantyDetails, fields, name, fields.productName);
  const { id, createdAt, updatedAt } = checked(recordMeta, fields, name, fields.productName);
  return {
    id,
    ...details,
    expiryDate: expiryOf(details),
    notificationIds: [],
    createdAt,
    updatedAt,
  };
}

export function readJob(raw: unknown, index: number): RepairJob {
  const name = `Repair job ${index + 1}`;
  const fields = withBlanks(raw, JOB_BLANKS, name);
  return {
    ...checked(jobMeta, fields, name, fields.ticketNo),
    ...checked(repairDetails, fields, name, fields.ticketNo),
  };
}

export function readEvent(raw: unknown, index: number): StageEvent {
  const name = `Stage event ${index + 1}`;
  return checked(eventSchema, withBlanks(raw, EVENT_BLANKS, name), name);
}

export function readSettings(raw: unknown): Settings {
  return checked(settingsSchema, withBlanks(raw ?? {}, DEFAULT_SETTINGS, 'Settings'), 'Settings');
}
