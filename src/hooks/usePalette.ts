import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { cached } from '@/domain/cache';
import { LIGHT, type Palette } from '@/theme/palettes';

export const PaletteContext = createContext(LIGHT);

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives a component its styles, built once for each palette. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const stylesFor = cached((palette: Palette) => StyleSheet.create(describe(palette)));
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
