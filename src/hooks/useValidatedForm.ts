import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { Field } from '@/domain/fields';

/**
 * `storedValues` are the current values of the record being edited. Unedited fields follow them,
 * so a save does not overwrite a change made on a screen higher in the stack.
 */
export function useValidatedForm<Values extends FieldValues, Saved>(
  schema: Field<Saved, Values>,
  defaultValues: DefaultValues<Values>,
  storedValues?: Values,
): UseFormReturn<Values, unknown, Saved> {
  return useForm({
    resolver: zodResolver(schema),
    defaultValues,
    values: storedValues,
    resetOptions: { keepDirtyValues: true },
    // The library focuses errors in mount order, which can differ from the order on screen.
    shouldFocusError: false,
  });
}
