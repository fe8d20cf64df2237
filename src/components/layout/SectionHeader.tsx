import { useDrawerStatus } from '@react-navigation/drawer';
import { DrawerActions, useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Stack';
import { numberText } from '@/domain/text';
import { useExpiringSoonCount } from '@/hooks/useApp';
import { useIsWide } from '@/hooks/useIsWide';
import { paletteStyles } from '@/hooks/usePalette';
import { showSection, useAppNavigation } from '@/navigation/routes';
import { RADIUS } from '@/theme/metrics';

import { Page } from './Page';

interface SectionHeaderProps {
  title: string;
  withSearch?: boolean;
  withAlerts?: boolean;
  /** The screen's filters, or a line about it. */
  children?: ReactNode;
}

function MenuButton(): ReactNode {
  const navigation = useAppNavigation();
  const isDrawerOpen = useDrawerStatus() === 'open';
  const button = useRef<View>(null);

  // A drawer that is dismissed without navigating returns the focus to its opener.
  useEffect(() => {
    if (!isDrawerOpen || !navigation.isFocused()) return;
    const opener = button.current;
    return () => {
      if (navigation.isFocused()) opener?.focus();
    };
  }, [isDrawerOpen, navigation]);

  return (
    <IconButton
      ref={button}
      icon="menu-outline"
      size={26}
      label="Open menu"
      tone="onHeader"
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

function AlertsBell(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const count = useExpiringSoonCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label="Alerts"
        accessibilityValue={{ text: `${numberText(count)} expiring soon` }}
        tone="onHeader"
        onPress={() => navigation.dispatch(showSection('Alerts'))}
      />
      <CountBadge count={count} most={99} style={styles.badge} />
    </View>
  );
}

/** The blue header of the five screens in the drawer. */
export function SectionHeader({
  title,
  withSearch,
  withAlerts,
  children,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  return (
    <View style={[styles.header, { paddingTop: top }]}>
      {isFocused && <StatusBar style="light" />}
      <Page>
        <Row gap={0} style={styles.bar}>
          {!isWide && <MenuButton />}
          <AppText
            role="heading"
            variant="screenTitle"
            tone="onHeader"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </AppText>
          {withSearch && (
            <IconButton
              icon="search-outline"
              label="Search"
              tone="onHeader"
              onPress={() => navigation.dispatch(showSection('Search'))}
            />
          )}
          {withAlerts && <AlertsBell />}
        </Row>
        {children}
      </Page>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  header: {
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: palette.header,
  },
  bar: { minHeight: 64, marginHorizontal: -8 },
  title: { flex: 1, marginHorizontal: 8 },
  badge: { position: 'absolute', top: 2, end: -1 },
}));
