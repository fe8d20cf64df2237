import { z } from 'zod';

import {
  pastDateField,
  readWith,
  textField,
  whenSound,
  wholeNumberField,
  type Field,
} from '../fields';
import { CATEGORIES, PERIOD_UNITS, type CalendarDate, type Warranty } from '../model';
import { readImei, readSerial } from './identifiers';
import { monthsIn } from './status';

export const WARRANTY_LIMITS = {
  productName: 80,
  manufacturer: 60,
  modelNumber: 40,
  notes: 1000,
} as const;
const LONGEST_PERIOD_MONTHS = 120;

/** The part of a warranty that a person provides. */
export type WarrantyDetails = Omit<
  Warranty,
  'id' | 'expiryDate' | 'notificationIds' | 'createdAt' | 'updatedAt'
>;

export type TypedWarranty = Omit<WarrantyDetails, 'periodValue'> & { periodValue: string | number };

/** The rules for a warranty, shared by the form and the import. */
export function warrantySchema(today: CalendarDate | null): Field<WarrantyDetails, TypedWarranty> {
  const imei = z.string().nullable().transform(readWith(readImei));
  return z
    .object({
      productName: textField(WARRANTY_LIMITS.productName, 'Enter the product name.'),
      manufacturer: textField(WARRANTY_LIMITS.manufacturer),
      category: z.enum(CATEGORIES),
      modelNumber: textField(WARRANTY_LIMITS.modelNumber),
      purchaseDate: pastDateField('purchase date', today),
      periodValue: wholeNumberField(
        { min: 0, max: Infinity },
        'Enter a whole number: 0 to 120 months, or 0 to 10 years.',
      ),
      periodUnit: z.enum(PERIOD_UNITS),
      imei1: imei,
      imei2: imei,
      serialNumber: z.string().nullable().transform(readWith(readSerial)),
      notes: textField(WARRANTY_LIMITS.notes),
      reminderEnabled: z.boolean(),
    })
    .refine(
      ({ periodValue, periodUnit }) => monthsIn(periodValue, periodUnit) <= LONGEST_PERIOD_MONTHS,
      {
        path: ['periodValue'],
        error: 'Use at most 120 months or 10 years. You can keep a longer period in Notes.',
        when: whenSound(['periodValue', 'periodUnit']),
      },
    )
    .refine(({ imei1, imei2 }) => imei2 === null || imei2 !== imei1, {
      path: ['imei2'],
      error: "IMEI 2 can't be the same as IMEI 1. Leave it blank if there is only one.",
      when: whenSound(['imei1', 'imei2']),
    });
}
