import { use, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { KeepInView } from './FormScroll';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField, type FormFieldProps, type TextName } from './useFormField';

interface FormTextProps<Values extends FieldValues, Saved>
  extends FormFieldProps<Values, Saved>, Omit<TextFieldProps, 'value'> {
  /** Where the keyboard's next key leads. */
  next?: TextName<Values>;
  onTyped?: () => void;
}

/** Keeps the keyboard from rewriting a code as if it were a word. */
export const AS_CODE = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  spellCheck: false,
} as const;

export function FormText<Values extends FieldValues, Saved>({
  form,
  name,
  affects,
  next,
  onTyped,
  ...props
}: FormTextProps<Values, Saved>): ReactNode {
  const { value, error, onChange, frameRef, inputRef } = useFormField({ form, name, affects });
  const keepInView = use(KeepInView);
  return (
    <TextField
      ref={inputRef}
      frameRef={frameRef}
      value={value}
      error={error}
      onChangeText={(typed) => {
        onChange(typed);
        onTyped?.();
      }}
      onFocus={() => keepInView(frameRef.current)}
      onBlur={() => keepInView(null)}
      returnKeyType={props.multiline ? undefined : next ? 'next' : 'done'}
      {...(next && { submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) })}
      {...props}
    />
  );
}
