import { useEffect, useMemo, type ComponentProps, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from '@/components/common/Icon';
import { useAppState, useServices } from '@/hooks/useApp';
import { PaletteContext } from '@/hooks/usePalette';
import { paperThemeOf } from '@/theme/libraryThemes';
import { DARK, LIGHT } from '@/theme/palettes';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as IconName} size={size} color={color} />,
};

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { applyAppearance } = useServices();
  const choice = useAppState((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const palette = (choice === 'system' ? systemScheme : choice) === 'dark' ? DARK : LIGHT;
  const paperTheme = useMemo(() => paperThemeOf(palette), [palette]);

  useEffect(() => applyAppearance(choice, palette.page), [applyAppearance, choice, palette]);

  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </PaletteContext>
  );
}
