import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/theme/metrics';

const READABLE_WIDTH = 720;

/** Gives content the page margins, and a readable width in the middle of a wide window. */
export function Page({ style, ...props }: ViewProps & { ref?: Ref<View> }): ReactNode {
  const { left, right } = useSafeAreaInsets();
  const margins = { paddingLeft: SPACE.page + left, paddingRight: SPACE.page + right };
  return <View style={[styles.page, margins, style]} {...props} />;
}

/** A page of cards that scrolls. */
export function ScrollingPage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Page style={styles.cards}>{children}</Page>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.between, paddingTop: 12, paddingBottom: SPACE.page },
  page: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
});
