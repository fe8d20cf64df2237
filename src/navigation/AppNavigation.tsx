import { createDrawerNavigator, type DrawerContentComponentProps } from '@react-navigation/drawer';
import {
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsWide } from '@/hooks/useIsWide';
import { usePalette } from '@/hooks/usePalette';
import { navigationThemeOf } from '@/theme/libraryThemes';
import { TOUCH_TARGET } from '@/theme/metrics';

import { DrawerMenu } from './DrawerMenu';
import { isSection, SECTIONS, showSection, type Routes } from './routes';
import { ScreenStack } from './ScreenStack';
import { useReminderNavigation } from './useReminderNavigation';

const Drawer = createDrawerNavigator();
const DRAWER_WIDTH = 300;
const [START] = SECTIONS;
const BROWSER_TITLE = { enabled: false };

export function AppNavigation(): ReactNode {
  const container = useNavigationContainerRef<Routes>();
  const [isReady, setReady] = useState(false);
  const palette = usePalette();
  const theme = useMemo(() => navigationThemeOf(palette), [palette]);
  const isWide = useIsWide();
  const width = Math.min(DRAWER_WIDTH, useWindowDimensions().width - TOUCH_TARGET);

  useReminderNavigation(container, isReady);

  const renderMenu = ({ state, navigation }: DrawerContentComponentProps): ReactNode => (
    <DrawerMenu
      current={state.routes[0]?.state?.routes.map(({ name }) => name).findLast(isSection) ?? START}
      onChoose={(section) => {
        navigation.closeDrawer();
        container.dispatch(showSection(section));
      }}
    />
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      documentTitle={BROWSER_TITLE}
      onReady={() => setReady(true)}
    >
      <Drawer.Navigator
        drawerContent={renderMenu}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: isWide ? 'permanent' : 'front',
          drawerStyle: { width, borderTopRightRadius: 0, borderBottomRightRadius: 0 },
          overlayColor: palette.scrim,
          overlayAccessibilityLabel: 'Close menu',
          swipeEnabled: isSection(getFocusedRouteNameFromRoute(route) ?? START),
        })}
      >
        <Drawer.Screen name="Screens" component={ScreenStack} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
