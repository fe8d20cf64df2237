import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Tint } from '@/theme/palettes';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Column } from './Stack';

interface BlankSlateProps {
  icon: IconName;
  tint?: Tint;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills a screen that has no records to show, and says why. */
export function BlankSlate({ icon, tint, title, message, children }: BlankSlateProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.page} keyboardShouldPersistTaps="handled">
      <IconDisc icon={icon} size={120} tint={tint} />
      <Column gap={8} style={styles.words}>
        <AppText role="heading" aria-level={2} variant="recordTitle" style={styles.centred}>
          {title}
        </AppText>
        <AppText tone="muted" style={styles.centred}>
          {message}
        </AppText>
      </Column>
      <Column gap={10} style={styles.actions}>
        {children}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 24,
    paddingBottom: 72,
  },
  words: { width: '100%', maxWidth: 310 },
  centred: { textAlign: 'center' },
  actions: { minWidth: 180, maxWidth: 272 },
});
