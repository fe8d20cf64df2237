import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';

import { RADIUS, SPACE } from '@/theme/metrics';

import { Page } from './Page';

/** Goes before a list in the tree, so that a keyboard or screen reader need not pass every card. */
export function AddButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Page style={styles.corner}>
      <FAB
        icon="add"
        customSize={60}
        animated={false}
        accessibilityLabel={label}
        onPress={() => onPress()}
        style={styles.button}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    bottom: SPACE.page,
    zIndex: 1,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: { borderRadius: RADIUS.round },
});
