import type { ComponentProps, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { BlankSlate } from '@/components/common/BlankSlate';
import { usePalette } from '@/hooks/usePalette';

import { PlainStatusBar } from './RecordHeader';

/** Stands in for the whole app, so it relies on no navigation. */
export function TroublePage(props: ComponentProps<typeof BlankSlate>): ReactNode {
  const palette = usePalette();
  return (
    <SafeAreaView role="main" style={{ flex: 1, backgroundColor: palette.page }}>
      <PlainStatusBar />
      <BlankSlate tint={palette.status.soon} {...props} />
    </SafeAreaView>
  );
}
