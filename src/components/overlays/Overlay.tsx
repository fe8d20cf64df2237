import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { paletteStyles } from '@/hooks/usePalette';
import { useAppParts } from '@/providers/AppProvider';

interface OverlayProps {
  title: string;
  /** How far it has appeared, from 0 to 1. */
  presence: SharedValue<number>;
  /** Android's back button, Escape, and VoiceOver's scrub. */
  onBack: () => void;
  onPressOutside: () => void;
  placement: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What sheets and dialogs share: a modal that holds the focus, a scrim, and room for the keyboard. */
export function Overlay({
  title,
  presence,
  onBack,
  onPressOutside,
  placement,
  children,
}: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const fade = useAnimatedStyle(() => ({ opacity: presence.get() }));
  const { overlays } = useAppParts();

  useEffect(() => {
    overlays.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    return () => overlays.setState(({ openCount }) => ({ openCount: openCount - 1 }));
  }, [overlays]);

  // KeyboardAvoidingView adds no padding for a keyboard that was already open when it mounted.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onBack}
    >
      <GestureHandlerRootView>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, fade]}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onPressOutside}
        />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.area}
        >
          <View
            style={[styles.area, { paddingTop: top + 12 }, placement]}
            // View flattening would remove this view, and its escape handler with it.
            collapsable={false}
            onAccessibilityEscape={onBack}
          >
            {children}
          </View>
        </KeyboardAvoidingView>
        <DoubleTapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = paletteStyles((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  area: { flex: 1, pointerEvents: 'box-none' },
}));
