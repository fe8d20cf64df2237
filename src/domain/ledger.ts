import type { ById, Ledger, Repair, Settings, Warranty } from './model';
import { DEFAULT_SETTINGS } from './settings';

export interface Edits<T> {
  put?: readonly T[];
  remove?: readonly string[];
}

/** What one action changes. It is stored whole or not at all. */
export interface Change {
  warranties?: Edits<Warranty>;
  repairs?: Edits<Repair>;
  settings?: Partial<Settings>;
  permissionAsked?: boolean;
}

export const EMPTY_LEDGER: Ledger = {
  warranties: new Map(),
  repairs: new Map(),
  settings: DEFAULT_SETTINGS,
  permissionAsked: false,
};

function applyEdits<T extends { id: string }>(
  records: ById<T>,
  { put = [], remove = [] }: Edits<T> = {},
): ById<T> {
  if (put.length + remove.length === 0) return records;
  const next = new Map(records);
  for (const id of remove) next.delete(id);
  for (const record of put) next.set(record.id, record);
  return next;
}

export function applyChange(ledger: Ledger, change: Change): Ledger {
  return {
    warranties: applyEdits(ledger.warranties, change.warranties),
    repairs: applyEdits(ledger.repairs, change.repairs),
    settings: change.settings ? { ...ledger.settings, ...change.settings } : ledger.settings,
    permissionAsked: change.permissionAsked ?? ledger.permissionAsked,
  };
}

/** The ticket counter stays, because numbers are never reused. */
export function eraseAll(ledger: Ledger): Change {
  return {
    warranties: { remove: Array.from(ledger.warranties.keys()) },
    repairs: { remove: Array.from(ledger.repairs.keys()) },
    settings: { ...DEFAULT_SETTINGS, nextTicketSeq: ledger.settings.nextTicketSeq },
  };
}

export function existing<T>(records: ById<T>, id: string): T {
  const record = records.get(id);
  if (!record) throw new Error(`Record ${id} no longer exists`);
  return record;
}
