import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/usePalette';
import { FONT, TYPE } from '@/theme/typography';

export type Tone =
  'text' | 'muted' | 'faint' | 'accent' | 'onAccent' | 'danger' | 'onHeader' | 'onHeaderSoft';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  weight?: keyof typeof FONT;
  tone?: Tone;
  /** For the colour of a status or stage. It wins over `tone`. */
  color?: string;
}

const variants = StyleSheet.create(TYPE);
// Text in a row wraps where it would otherwise push its neighbours off the screen.
const { wrapping } = StyleSheet.create({ wrapping: { flexShrink: 1, maxWidth: '100%' } });

export function AppText({
  variant = 'body',
  weight,
  tone = 'text',
  color,
  style,
  ...props
}: AppTextProps): ReactNode {
  const palette = usePalette();
  return (
    <Text
      style={[
        variants[variant],
        wrapping,
        weight && { fontFamily: FONT[weight] },
        { color: color ?? palette[tone] },
        style,
      ]}
      {...props}
    />
  );
}
