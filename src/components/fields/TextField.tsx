import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { characterCount, numberText } from '@/domain/text';
import { usePalette } from '@/hooks/usePalette';

import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, useInputBox } from './FieldFrame';

export interface TextFieldProps extends BareInputProps {
  label: string;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a count. Longer text is never cut: the field's rule refuses it. */
  limit?: number;
  prefix?: string;
  suffix?: string;
  frameRef?: Ref<View>;
}

function Counter({ text, limit }: { text: string; limit: number }): ReactNode {
  const count = characterCount(text.trim());
  return (
    <AppText variant="caption" tone={count > limit ? 'danger' : 'faint'}>
      {numberText(count)}/{numberText(limit)}
    </AppText>
  );
}

export function TextField({
  label,
  hint,
  error,
  limit,
  prefix,
  suffix,
  frameRef,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const box = useInputBox({ error, isFocused });
  const counter = limit !== undefined && input.value !== '' && (
    <Counter text={input.value} limit={limit} />
  );
  return (
    <FieldFrame ref={frameRef} label={label} aside={counter} hint={hint} error={error}>
      <View style={box}>
        {prefix && (
          <AppText tone="faint" style={styles.before}>
            {prefix}
          </AppText>
        )}
        <BareInput
          aria-label={label}
          aria-invalid={error !== undefined}
          accessibilityHint={error ?? hint}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {suffix && (
          <AppText variant="secondary" tone="muted" style={styles.after}>
            {suffix}
          </AppText>
        )}
        {error && (
          <View style={styles.after}>
            <Icon name="alert-circle" color={palette.danger} />
          </View>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  before: { marginLeft: 12, marginRight: -6 },
  after: { marginRight: 12 },
});
