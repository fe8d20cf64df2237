import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { RowsCard } from '@/components/common/Card';
import { SwitchRow } from '@/components/common/ListRow';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldPair } from '@/components/fields/FieldPair';
import { FormDate } from '@/components/fields/FormDate';
import { AS_CODE, FormText } from '@/components/fields/FormText';
import { PickerField } from '@/components/fields/PickerField';
import { Segments } from '@/components/fields/Segments';
import type { Option } from '@/components/overlays/OptionRows';
import type { PeriodUnit } from '@/domain/model';
import { hasImei } from '@/domain/warranty/identifiers';
import { WARRANTY_LIMITS } from '@/domain/warranty/schema';
import { useActions, useAppState } from '@/hooks/useApp';

import { CATEGORY_OPTIONS, categoryOption } from './categories';
import { IdentifierFields, type WarrantyForm } from './IdentifierFields';

const UNIT_OPTIONS: Option<PeriodUnit>[] = [
  { value: 'months', label: 'Months' },
  { value: 'years', label: 'Years' },
];

function UnitField({ form }: { form: WarrantyForm }): ReactNode {
  const { value, onChange } = useController({
    control: form.control,
    name: 'periodUnit',
    rules: { deps: 'periodValue' },
  }).field;
  return (
    <FieldFrame label="Counted in">
      <Segments label="Counted in" options={UNIT_OPTIONS} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

function ReminderField({ form }: { form: WarrantyForm }): ReactNode {
  const { value, onChange } = useController({
    control: form.control,
    name: 'reminderEnabled',
  }).field;
  const soonWindowDays = useAppState((state) => state.settings.soonWindowDays);
  const { askForReminders } = useActions();
  return (
    <RowsCard>
      <SwitchRow
        icon="notifications-outline"
        label="Reminder"
        caption={`${soonWindowDays} days before, and on the last day`}
        value={value}
        onChange={(isOn) => {
          onChange(isOn);
          if (isOn) void askForReminders();
        }}
      />
    </RowsCard>
  );
}

export function WarrantyFields({ form }: { form: WarrantyForm }): ReactNode {
  const { value: category, onChange: setCategory } = useController({
    control: form.control,
    name: 'category',
  }).field;
  const withImeis = hasImei(category);
  return (
    <>
      <FormText
        form={form}
        name="productName"
        next="manufacturer"
        label="Product name"
        placeholder="What you bought"
      />
      <FieldPair>
        <FormText
          form={form}
          name="manufacturer"
          next="modelNumber"
          label="Manufacturer"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormText
          form={form}
          name="modelNumber"
          next="periodValue"
          label="Model number"
          placeholder="Optional"
          {...AS_CODE}
        />
      </FieldPair>
      <FieldPair>
        <PickerField
          label="Category"
          current={categoryOption(category)}
          options={CATEGORY_OPTIONS}
          onChange={setCategory}
        />
        <FormDate form={form} name="purchaseDate" label="Purchase date" />
      </FieldPair>
      <FieldPair>
        <FormText
          form={form}
          name="periodValue"
          next={withImeis ? 'imei1' : 'serialNumber'}
          label="Warranty period"
          inputMode="numeric"
          selectTextOnFocus
        />
        <UnitField form={form} />
      </FieldPair>
      <IdentifierFields form={form} withImeis={withImeis} />
      <FormText
        form={form}
        name="notes"
        label="Notes"
        placeholder="Where you bought it, where the receipt is"
        limit={WARRANTY_LIMITS.notes}
        multiline
      />
      <ReminderField form={form} />
    </>
  );
}
