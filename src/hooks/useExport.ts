import { useState } from 'react';

import type { OnProgress } from '@/store/pacing';

import { useAlone } from './useAlone';

export interface ExportRun {
  /** Null unless an export is under way. */
  done: number | null;
  hasFailed: boolean;
  start: () => void;
}

/** It ends without a word of success, since the share sheet does not say if the file was kept. */
export function useExport(makeAndShare: (onProgress: OnProgress) => Promise<void>): ExportRun {
  const [done, setDone] = useState<number | null>(null);
  const [hasFailed, setFailed] = useState(false);
  const alone = useAlone();

  const start = (): void =>
    alone(async () => {
      setFailed(false);
      setDone(0);
      await makeAndShare(setDone).catch(() => setFailed(true));
      setDone(null);
    });

  return { done, hasFailed, start };
}
