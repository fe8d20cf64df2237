import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';

import type { Field } from '@/domain/fields';

export function useRuledForm<Values extends FieldValues, Saved>(
  schema: Field<Saved, Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Saved> {
  // The library would focus errors in the order fields mounted, which is not always their order on screen.
  return useForm({ resolver: zodResolver(schema), defaultValues, shouldFocusError: false });
}
