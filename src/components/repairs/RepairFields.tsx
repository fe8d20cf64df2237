import type { ReactNode } from 'react';

import { FieldPair } from '@/components/fields/FieldPair';
import { FormDate } from '@/components/fields/FormDate';
import { AS_CODE, FormText } from '@/components/fields/FormText';
import type { Repair } from '@/domain/model';
import { REPAIR_LIMITS } from '@/domain/repair/schema';
import { useConventions } from '@/hooks/useApp';

import { CustomerFields } from './CustomerFields';
import { KnownDevice } from './KnownDevice';
import type { RepairForm } from './repairForm';
import { WarrantyLinkField } from './WarrantyLinkField';

export function RepairFields({ form, edited }: { form: RepairForm; edited?: Repair }): ReactNode {
  const { currency } = useConventions();
  return (
    <>
      <CustomerFields form={form} autoFocus={!edited} />
      <FormText
        form={form}
        name="itemDescription"
        next="serialOrImei"
        label="Item description"
        placeholder="What was brought in"
      />
      <FormText
        form={form}
        name="serialOrImei"
        next="fault"
        label="Serial or IMEI"
        placeholder="Optional"
        {...AS_CODE}
      />
      <KnownDevice form={form} edited={edited} />
      <WarrantyLinkField form={form} />
      <FormText
        form={form}
        name="fault"
        label="Reported fault"
        hint="Printed on the slip, as are the name, phone, item, serial, estimate and date."
        limit={REPAIR_LIMITS.fault}
        multiline
      />
      <FieldPair>
        <FormText
          form={form}
          name="estimatedCost"
          next="notes"
          label="Estimated cost"
          prefix={currency.symbol}
          inputMode="decimal"
        />
        <FormDate form={form} name="receivedAt" label="Received date" />
      </FieldPair>
      <FormText
        form={form}
        name="notes"
        label="Notes"
        hint="Only for you. Never printed on the slip."
        limit={REPAIR_LIMITS.notes}
        multiline
      />
    </>
  );
}
