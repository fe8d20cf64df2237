import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WorkBar } from '@/components/common/Bar';
import { Notice } from '@/components/common/Notice';
import type { ExportRun } from '@/hooks/useExport';

export function ExportStatus({ run: { done, hasFailed } }: { run: ExportRun }): ReactNode {
  if (done === null && !hasFailed) return null;
  return (
    <View style={styles.status}>
      {done === null ? (
        <Notice kind="error" text="Couldn't export. Free some space and try again." />
      ) : (
        <WorkBar label="Export progress" done={done} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingBottom: 10 },
});
