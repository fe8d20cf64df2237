import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { dateText, isCalendarDate } from '@/domain/dates';
import { useAppState, useServices } from '@/hooks/useApp';

import { BoxedValue, FieldFrame, useInputBox } from './FieldFrame';
import { useFormField, type FormFieldProps } from './useFormField';

/** A date up to today, chosen in the system's picker. */
export function FormDate<Values extends FieldValues, Saved>({
  label,
  ...field
}: FormFieldProps<Values, Saved> & { label: string }): ReactNode {
  const { DateTimeInput } = useServices();
  const today = useAppState((state) => state.today);
  const { value, error, onChange, frameRef } = useFormField(field);
  const box = useInputBox({ error });
  const isChosen = isCalendarDate(value);
  const text = isChosen ? dateText(value) : 'Choose a date';
  return (
    <FieldFrame ref={frameRef} label={label} error={error}>
      <DateTimeInput
        mode="date"
        label={label}
        value={value}
        valueText={text}
        latestDate={today}
        onChange={onChange}
        style={box}
      >
        <BoxedValue text={text} isPlaceholder={!isChosen} iconAfter="calendar-outline" />
      </DateTimeInput>
    </FieldFrame>
  );
}
