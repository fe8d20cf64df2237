import { z } from 'zod';

import { pastDateField, textField, type Field } from '../fields';
import type { CalendarDate, RepairJob } from '../model';
import { plain } from '../text';

export const REPAIR_LIMITS = {
  customerName: 60,
  itemDescription: 80,
  serialOrImei: 40,
  fault: 500,
  notes: 1000,
  eventNote: 200,
} as const;

/** The part of a job that a person provides. */
export type RepairDetails = Omit<
  RepairJob,
  'id' | 'ticketNo' | 'stage' | 'deliveredAt' | 'createdAt' | 'updatedAt'
>;

export type TypedRepair<Cost> = Record<Exclude<keyof RepairDetails, 'estimatedCost'>, string> & {
  estimatedCost: Cost;
};

export const eventNoteField = textField(REPAIR_LIMITS.eventNote);
export const standaloneNoteField = textField(
  REPAIR_LIMITS.eventNote,
  'Write a note, or tap one below.',
);

/**
 * The rules for a job, shared by the form and the import. Each brings its own reader for phone
 * and cost, since a form holds them as they are written locally and a file does not.
 */
export function repairSchema<Cost>(
  today: CalendarDate | null,
  customerPhone: Field<string>,
  estimatedCost: Field<number | null, Cost>,
): Field<RepairDetails, TypedRepair<Cost>> {
  return z.object({
    customerName: textField(REPAIR_LIMITS.customerName, "Enter the customer's name."),
    customerPhone,
    itemDescription: textField(REPAIR_LIMITS.itemDescription, 'Describe the item.'),
    warrantyId: z.string().transform((id) => id.trim() || null),
    serialOrImei: textField(REPAIR_LIMITS.serialOrImei).transform((serial) =>
      plain(serial).trim() === '' ? null : serial,
    ),
    fault: textField(REPAIR_LIMITS.fault),
    estimatedCost,
    receivedAt: pastDateField('received date', today),
    notes: textField(REPAIR_LIMITS.notes),
  });
}
