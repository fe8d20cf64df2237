import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Heading } from '@/components/common/Heading';
import { Notice } from '@/components/common/Notice';
import { AS_CODE, FormText } from '@/components/fields/FormText';
import type { WarrantyFormValues } from '@/domain/warranty/form';
import { hasImei } from '@/domain/warranty/identifiers';
import type { WarrantyDetails } from '@/domain/warranty/schema';

export type WarrantyForm = UseFormReturn<WarrantyFormValues, unknown, WarrantyDetails>;

export function IdentifierFields({
  form,
  withImeis,
}: {
  form: WarrantyForm;
  withImeis: boolean;
}): ReactNode {
  return (
    <>
      {withImeis && (
        <>
          <Heading title="Phone identifiers" />
          <FormText
            form={form}
            name="imei1"
            affects="imei2"
            next="imei2"
            label="IMEI 1"
            placeholder="Dial *#06# to see it"
            inputMode="numeric"
          />
          <FormText
            form={form}
            name="imei2"
            next="serialNumber"
            label="IMEI 2"
            placeholder="Optional"
            inputMode="numeric"
          />
        </>
      )}
      <FormText
        form={form}
        name="serialNumber"
        next="notes"
        label="Serial number"
        placeholder="Optional"
        {...AS_CODE}
      />
    </>
  );
}

export function DroppedImeiNotice({ form }: { form: WarrantyForm }): ReactNode {
  const [category, imei1, imei2] = useWatch({
    control: form.control,
    name: ['category', 'imei1', 'imei2'],
  });
  if (hasImei(category) || (imei1 + imei2).trim() === '') return null;
  return (
    <Notice
      kind="warning"
      text="Saving will remove the IMEI numbers. Choose Phone or Tablet to keep them."
    />
  );
}
