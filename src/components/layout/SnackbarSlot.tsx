import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppParts, type Snack } from '@/providers/AppProvider';
import { RADIUS } from '@/theme/metrics';

import { Page } from './Page';

function Message({ text, until, onDismiss }: Snack & { onDismiss: () => void }): ReactNode {
  // It follows the person from screen to screen without starting its time again.
  const [remainingMs] = useState(() => until - Date.now());
  // On Android, Paper's Snackbar is already a live region.
  useAnnouncement(text, { isEnabled: Platform.OS === 'ios' });
  return (
    <Page>
      <Snackbar
        visible
        duration={remainingMs}
        onDismiss={onDismiss}
        wrapperStyle={styles.slot}
        style={styles.snackbar}
      >
        {text}
      </Snackbar>
    </Page>
  );
}

/** The snackbar takes a strip of its own under the content, so it never covers a button. */
export function SnackbarSlot(): ReactNode {
  const { snackbar } = useAppParts();
  const snack = useStore(snackbar, (state) => state.snack);
  const isFocused = useIsFocused();
  if (!snack || !isFocused) return null;
  return (
    <Message key={snack.until} {...snack} onDismiss={() => snackbar.setState({ snack: null })} />
  );
}

const styles = StyleSheet.create({
  slot: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { marginHorizontal: 0, borderRadius: RADIUS.card },
});
