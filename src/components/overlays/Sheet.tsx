import { useState, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/Button';
import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { Notice } from '@/components/common/Notice';
import { useGlide } from '@/hooks/useGlide';
import { paletteStyles } from '@/hooks/usePalette';
import type { SheetControl } from '@/hooks/useSheet';
import { MOTION_MS, RADIUS } from '@/theme/metrics';

import { DISCARD_MESSAGE, DISCARD_TITLE, DiscardButtons } from './DiscardButtons';
import { Overlay } from './Overlay';

const DRAG_TO_CLOSE = 80;

interface SheetProps {
  control: SheetControl;
  title: string;
  /** When true, a scrim tap or a drag does not close the sheet, and Back asks for confirmation. */
  hasUnsavedInput?: boolean;
  footer: ReactNode;
  children: ReactNode;
}

export function Sheet({
  control,
  title,
  hasUnsavedInput,
  footer,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const presence = useGlide(control.isClosing ? 0 : 1, 0);
  const dragged = useSharedValue(0);
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - presence.get()) * height + dragged.get() }],
  }));

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE && !hasUnsavedInput) control.close();
      else dragged.set(withTiming(0, { duration: MOTION_MS }));
    });

  function handleBack(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(!isConfirmingDiscard);
    else control.close();
  }

  return (
    <Overlay
      title={title}
      presence={presence}
      onBack={handleBack}
      onPressOutside={hasUnsavedInput ? Keyboard.dismiss : control.close}
      placement={styles.atBottom}
    >
      <Animated.View style={[styles.sheet, { paddingBottom: bottom + 16 }, slide]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.top}>
            <View style={styles.handle} />
            <AppText role="heading" aria-level={2} variant="recordTitle">
              {title}
            </AppText>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {isConfirmingDiscard ? (
          <View style={styles.footer}>
            <Notice kind="warning" text={`${DISCARD_TITLE} ${DISCARD_MESSAGE}`} />
            <ButtonRow>
              <DiscardButtons
                onKeepEditing={() => setIsConfirmingDiscard(false)}
                onDiscard={control.close}
              />
            </ButtonRow>
          </View>
        ) : (
          <View style={styles.footer}>
            {footer}
            <DoubleTapGuard />
          </View>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = paletteStyles((palette) => ({
  atBottom: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.card,
    boxShadow: `0px 0px 0px 1px ${palette.outline}`,
  },
  top: { gap: 14, paddingHorizontal: 20, paddingTop: 10, paddingBottom: 8 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 4 },
  footer: { gap: 10, paddingHorizontal: 20, paddingTop: 10 },
}));
