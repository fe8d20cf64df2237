import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { paletteStyles } from '@/hooks/usePalette';

import { Page } from './Page';
import { SnackbarSlot } from './SnackbarSlot';

interface ScreenProps {
  header: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    // Edge-to-edge Android does not resize for the keyboard, so it needs the padding as iOS does.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      {header}
      <View role="main" style={styles.body}>
        {children}
      </View>
      <SnackbarSlot />
      <View style={[footer ? styles.footer : null, { paddingBottom: bottom }]}>
        {footer && <Page style={styles.footerContent}>{footer}</Page>}
        {footer && isFocused && <DoubleTapGuard />}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = paletteStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: palette.hairline, backgroundColor: palette.card },
  footerContent: { gap: 10, paddingVertical: 12 },
}));
