import type { UseFormReturn } from 'react-hook-form';

import type { RepairFormValues } from '@/domain/repair/form';
import type { RepairDetails } from '@/domain/repair/schema';

export type RepairForm = UseFormReturn<RepairFormValues, unknown, RepairDetails>;

/** Sets a field as if the person had typed into it. */
export function fillIn(form: RepairForm, name: keyof RepairFormValues, value: string): void {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
}
