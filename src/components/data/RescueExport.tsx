import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { countsText } from '@/domain/backup/wording';
import { useActions } from '@/hooks/useApp';
import { useExport } from '@/hooks/useExport';

import { ExportStatus } from './ExportStatus';

/** Gets records off a phone on which the app cannot show them. */
export function RescueExport(): ReactNode {
  const { exportReadable } = useActions();
  const [found, setFound] = useState<string | null>(null);
  const run = useExport(async (onProgress) =>
    setFound(countsText(await exportReadable(onProgress))),
  );
  return (
    <>
      <Button
        label="Export what can be read"
        icon="share-outline"
        look="outline"
        onPress={run.start}
      />
      <ExportStatus run={run} />
      {found !== null && <Notice kind="warning" text={`${found || 'No records'} could be read.`} />}
    </>
  );
}
