import { z } from 'zod';

import type { Conventions } from '../countries';
import { latestAllowed, readWith, type Field } from '../fields';
import type { CalendarDate, Repair, Warranty } from '../model';
import { costInputText, readCost } from '../money';
import { phoneText, readPhone } from '../phone';
import { characterCount, joined } from '../text';
import { REPAIR_LIMITS, repairSchema, type RepairDetails, type TypedRepair } from './schema';

export type RepairFormValues = TypedRepair<string>;

function itemFor({ productName, modelNumber }: Warranty): string {
  const withModel = joined([productName, modelNumber], ' ');
  return characterCount(withModel) <= REPAIR_LIMITS.itemDescription ? withModel : productName;
}

export function newRepairForm(today: CalendarDate, warranty?: Warranty): RepairFormValues {
  return {
    customerName: '',
    customerPhone: '',
    itemDescription: warranty ? itemFor(warranty) : '',
    serialOrImei: warranty?.serialNumber ?? warranty?.imei1 ?? warranty?.imei2 ?? '',
    warrantyId: warranty?.id ?? '',
    fault: '',
    estimatedCost: '',
    receivedAt: today,
    notes: '',
  };
}

export function repairFormOf(repair: Repair, conventions: Conventions): RepairFormValues {
  return {
    customerName: repair.customerName,
    customerPhone: phoneText(repair.customerPhone, conventions.country),
    itemDescription: repair.itemDescription,
    serialOrImei: repair.serialOrImei ?? '',
    warrantyId: repair.warrantyId ?? '',
    fault: repair.fault,
    estimatedCost: costInputText(repair.estimatedCost, conventions),
    receivedAt: repair.receivedAt,
    notes: repair.notes,
  };
}

/**
 * A phone, cost or date that is left as it was keeps its stored value, even when it was entered
 * under another country or clock.
 */
export function repairFormSchema(
  today: CalendarDate,
  conventions: Conventions,
  edited?: Repair,
): Field<RepairDetails, RepairFormValues> {
  const opened = edited && repairFormOf(edited, conventions);
  const phone = readWith((typed: string) =>
    edited && typed === opened?.customerPhone
      ? { value: edited.customerPhone }
      : readPhone(typed, conventions.country),
  );
  const cost = readWith((typed: string) =>
    edited && typed === opened?.estimatedCost
      ? { value: edited.estimatedCost }
      : readCost(typed, conventions),
  );
  return repairSchema(
    latestAllowed(today, edited?.receivedAt),
    z.string().transform(phone),
    z.string().transform(cost),
  );
}
