import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Palette } from './palettes';
import { FONT } from './typography';

const face = (fontFamily: string): { fontFamily: string; fontWeight: 'normal' } => ({
  fontFamily,
  fontWeight: 'normal',
});

/** Leaves `animation` to Paper, which turns it off for reduced motion. */
export function paperThemeOf(palette: Palette): Pick<MD3Theme, 'dark' | 'fonts' | 'colors'> {
  const { dark, colors } = palette.scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    dark,
    fonts: configureFonts({ config: { ...face(FONT.semibold), letterSpacing: 0 } }),
    colors: {
      ...colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accent,
      onPrimaryContainer: palette.onAccent,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.inset,
      inverseSurface: palette.text,
      inverseOnSurface: palette.card,
      outline: palette.outline,
      error: palette.danger,
    },
  };
}

export function navigationThemeOf(palette: Palette): NavigationTheme {
  return {
    dark: palette.scheme === 'dark',
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.hairline,
      notification: palette.badge,
    },
    fonts: {
      regular: face(FONT.medium),
      medium: face(FONT.semibold),
      bold: face(FONT.bold),
      heavy: face(FONT.heavy),
    },
  };
}
