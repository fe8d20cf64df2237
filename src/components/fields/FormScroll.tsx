import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Page } from '@/components/layout/Page';
import { SPACE } from '@/theme/metrics';

/** Names the field that has to stay on screen, or null for none. */
export const KeepInView = createContext<(field: View | null) => void>(() => undefined);

/** Room for an error that is about to appear under the field. */
const ROOM_BELOW = 56;

/** Scrolls a form to the field in use, and again when the keyboard takes some of its height. */
export function FormScroll({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0, field: null as View | null });
  const animated = !useReducedMotion();

  const keepInView = useCallback(
    (field: View | null) => {
      view.current.field = field;
      if (!content.current) return;
      field?.measureLayout(content.current, (_left, top, _width, height) => {
        const lowest = top + height + ROOM_BELOW - view.current.height;
        const y = Math.max(0, Math.min(top - SPACE.page, Math.max(lowest, view.current.offset)));
        if (y !== view.current.offset) scroller.current?.scrollTo({ y, animated });
      });
    },
    [animated],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        view.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        keepInView(view.current.field);
      }}
    >
      <Page ref={content} collapsable={false} style={styles.fields}>
        <KeepInView value={keepInView}>{children}</KeepInView>
      </Page>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 12, paddingTop: 14, paddingBottom: 24 },
});
