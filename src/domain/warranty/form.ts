import { z } from 'zod';

import { latestAllowed, type Field } from '../fields';
import type { CalendarDate, Category, PeriodUnit, Warranty } from '../model';
import { hasImei } from './identifiers';
import { warrantySchema, type TypedWarranty, type WarrantyDetails } from './schema';
import { expiryOf, type Cover } from './status';

export interface WarrantyFormValues {
  productName: string;
  manufacturer: string;
  modelNumber: string;
  category: Category;
  purchaseDate: string;
  periodValue: string;
  periodUnit: PeriodUnit;
  imei1: string;
  imei2: string;
  serialNumber: string;
  notes: string;
  reminderEnabled: boolean;
}

export type WarrantyFormSchema = Field<WarrantyDetails, WarrantyFormValues>;

export const BLANK_WARRANTY_FORM: WarrantyFormValues = {
  productName: '',
  manufacturer: '',
  modelNumber: '',
  category: 'Other',
  // An overlooked "today" would make an old product look covered.
  purchaseDate: '',
  periodValue: '1',
  periodUnit: 'years',
  imei1: '',
  imei2: '',
  serialNumber: '',
  notes: '',
  reminderEnabled: true,
};

/** Another unit of the same product, which has its own identifiers and purchase date. */
export function duplicateFormOf(warranty: Warranty): WarrantyFormValues {
  const { productName, manufacturer, modelNumber, category, periodUnit } = warranty;
  return {
    ...BLANK_WARRANTY_FORM,
    productName,
    manufacturer,
    modelNumber,
    category,
    periodValue: String(warranty.periodValue),
    periodUnit,
  };
}

export function warrantyFormOf(warranty: Warranty): WarrantyFormValues {
  return {
    ...duplicateFormOf(warranty),
    purchaseDate: warranty.purchaseDate,
    imei1: warranty.imei1 ?? '',
    imei2: warranty.imei2 ?? '',
    serialNumber: warranty.serialNumber ?? '',
    notes: warranty.notes,
    reminderEnabled: warranty.reminderEnabled,
  };
}

/** IMEIs stay in the form while their fields are hidden, and are left out only on saving. */
export function warrantyFormSchema(today: CalendarDate, edited?: Warranty): WarrantyFormSchema {
  return z
    .custom<WarrantyFormValues>()
    .transform((values): TypedWarranty =>
      hasImei(values.category) ? values : { ...values, imei1: null, imei2: null },
    )
    .pipe(warrantySchema(latestAllowed(today, edited?.purchaseDate)));
}

/** Null until the date and the period are both sound. */
export function previewCover(
  schema: WarrantyFormSchema,
  terms: Pick<WarrantyFormValues, 'purchaseDate' | 'periodValue' | 'periodUnit'>,
): Cover | null {
  const { data } = schema.safeParse({ ...BLANK_WARRANTY_FORM, productName: 'Preview', ...terms });
  return data ? { ...data, expiryDate: expiryOf(data) } : null;
}
