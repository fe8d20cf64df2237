import { useEffect } from 'react';

import type { Checkpoint } from '@/domain/batches';
import type { Ledger } from '@/domain/model';
import { useAppParts } from '@/providers/AppProvider';
import { paced } from '@/store/pacing';

/** Long enough for the screen's first frame to be drawn before indexing starts. */
const START_DELAY_MS = 50;

/**
 * Runs `preloadIndex` in the background after mount, so that the first tap or keystroke need not
 * build the index. A lookup that comes earlier builds the missing entries synchronously.
 */
export function useIndexPreload(
  preloadIndex: (records: Ledger, checkpoint: Checkpoint) => Promise<void>,
): void {
  const { state } = useAppParts();
  useEffect(() => {
    const timer = setTimeout(() => {
      const checkpoint = paced(() => undefined);
      void preloadIndex(state.getState(), checkpoint);
    }, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state, preloadIndex]);
}
