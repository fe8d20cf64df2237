import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { CONTROL_HEIGHT } from '@/theme/metrics';
import { TYPE } from '@/theme/typography';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed text input. The box around it draws the border and shows the focus. */
export function BareInput({ style, ...props }: BareInputProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.faint}
      cursorColor={palette.accent}
      keyboardAppearance={palette.scheme}
      // Autofill would offer the phone owner's own name and number for a customer's.
      autoComplete="off"
      style={[styles.input, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 12,
    paddingVertical: 10,
    fontFamily: TYPE.body.fontFamily,
    fontSize: TYPE.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, maxHeight: 200, textAlignVertical: 'top' },
}));
