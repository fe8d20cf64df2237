import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/Button';
import { useGlide } from '@/hooks/useGlide';
import { paletteStyles } from '@/hooks/usePalette';
import { RADIUS, SPACE } from '@/theme/metrics';

import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  onDismiss: () => void;
  buttons?: ReactNode;
  children?: ReactNode;
}

const stay = (): void => undefined;

/** It waits for an answer: a tap beside it, such as the end of a double tap, does not close it. */
export function Dialog({ title, message, onDismiss, buttons, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const presence = useGlide(1, 0);
  const grow = useAnimatedStyle(() => ({ transform: [{ scale: 0.94 + presence.get() * 0.06 }] }));
  return (
    <Overlay
      title={title}
      presence={presence}
      onBack={onDismiss}
      onPressOutside={stay}
      placement={[styles.centred, { paddingBottom: bottom + 12 }]}
    >
      <Animated.View style={[styles.dialog, grow]}>
        <AppText role="heading" aria-level={2} variant="recordTitle" style={styles.title}>
          {title}
        </AppText>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {message !== undefined && <AppText tone="muted">{message}</AppText>}
          {children}
        </ScrollView>
        {buttons && <ButtonRow>{buttons}</ButtonRow>}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  centred: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.page },
  dialog: {
    flexShrink: 1,
    gap: 10,
    width: '100%',
    maxWidth: 400,
    padding: 20,
    borderWidth: 1,
    borderColor: palette.hairline,
    borderRadius: RADIUS.sheet,
    backgroundColor: palette.card,
  },
  title: { flexShrink: 0 },
  content: { gap: 12, paddingBottom: 10 },
}));
