import { cached } from '../cache';
import type { Repair, Warranty } from '../model';
import { getNationalDigits } from '../phone';
import { sequenceOf } from '../repair/tickets';
import { fold, foldIdentifier } from '../text';
import type { Indexed } from './query';

export type FieldKind = 'words' | 'identifier' | 'phone' | 'ticket';

export type FieldLabel =
  | 'Product'
  | 'Manufacturer'
  | 'Model'
  | 'IMEI 1'
  | 'IMEI 2'
  | 'Serial'
  | 'Notes'
  | 'Ticket'
  | 'Customer'
  | 'Phone'
  | 'Item'
  | 'Fault'
  | 'History';

type Visit = (label: FieldLabel, kind: FieldKind, value: string | null) => void;

/** Names a record's searchable fields, most telling first. */
export type FieldWalk<T> = (record: T, visit: Visit) => void;

/** A hyphenated name is often a model code, so `wh1000xm5` must also match WH-1000XM5. */
function visitName(visit: Visit, label: FieldLabel, name: string): void {
  visit(label, 'words', name);
  if (name.includes('-')) visit(label, 'identifier', name);
}

export const walkWarranty: FieldWalk<Warranty> = (warranty, visit) => {
  visitName(visit, 'Product', warranty.productName);
  visit('Manufacturer', 'words', warranty.manufacturer);
  visit('Model', 'identifier', warranty.modelNumber);
  visit('Serial', 'identifier', warranty.serialNumber);
  visit('IMEI 1', 'identifier', warranty.imei1);
  visit('IMEI 2', 'identifier', warranty.imei2);
  visit('Notes', 'words', warranty.notes);
};

export const walkRepair: FieldWalk<Repair> = (repair, visit) => {
  visit('Customer', 'words', repair.customerName);
  visitName(visit, 'Item', repair.itemDescription);
  visit('Ticket', 'ticket', repair.ticketNo);
  visit('Phone', 'phone', repair.customerPhone);
  visit('Serial', 'identifier', repair.serialOrImei);
  visit('Fault', 'words', repair.fault);
  visit('Notes', 'words', repair.notes);
  for (const event of repair.history) visit('History', 'words', event.note);
};

/** Every folded spelling of a value, one to a line. No term holds a line break, so none spans two. */
export function spellings(kind: FieldKind, value: string): string {
  switch (kind) {
    case 'words':
      return fold(value);
    case 'identifier':
      return foldIdentifier(value);
    case 'phone':
      return `${value.slice(1)}\n${getNationalDigits(value)}`;
    case 'ticket':
      return `r${value.slice(2)}\nr${sequenceOf(value)}`;
  }
}

function indexer<T extends object>(walk: FieldWalk<T>): (record: T) => Indexed<T> {
  return cached((item: T) => {
    const words: string[] = [];
    const identifiers: string[] = [];
    walk(item, (_label, kind, value) => {
      if (value) (kind === 'words' ? words : identifiers).push(spellings(kind, value));
    });
    return { item, words: words.join('\n'), identifiers: identifiers.join('\n') };
  });
}

export const indexWarranty = indexer(walkWarranty);
export const indexRepair = indexer(walkRepair);
