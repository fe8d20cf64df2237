import { use, useEffect, useRef, type RefObject } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';

import { KeepInView } from './FormScroll';

export type TextName<Values extends FieldValues> = FieldPathByValue<Values, string>;

export interface FormFieldProps<Values extends FieldValues, Saved> {
  form: UseFormReturn<Values, unknown, Saved>;
  name: TextName<Values>;
  /** Another field whose error may come or go with this one's value. */
  affects?: TextName<Values>;
}

interface FormField {
  value: string;
  error: string | undefined;
  onChange: (value: string) => void;
  frameRef: RefObject<View | null>;
  inputRef: RefObject<TextInput | null>;
}

/** Binds a field to its form. When the form focuses it, it scrolls into view too. */
export function useFormField<Values extends FieldValues, Saved>({
  form,
  name,
  affects,
}: FormFieldProps<Values, Saved>): FormField {
  const {
    field: { value, onChange, ref: register },
    fieldState,
  } = useController({ control: form.control, name, rules: { deps: affects } });
  const keepInView = use(KeepInView);
  const frameRef = useRef<View>(null);
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    register({
      focus(): void {
        inputRef.current?.focus();
        keepInView(frameRef.current);
      },
    });
  }, [register, keepInView]);

  return { value, error: fieldState.error?.message, onChange, frameRef, inputRef };
}
