import { useRef } from 'react';

/** Runs work unless earlier work is still going, so that a double tap acts once. */
export function useAlone(): (work: () => Promise<void>) => void {
  // State would be too late: two taps can arrive before one render.
  const isBusy = useRef(false);
  return (work) => {
    if (isBusy.current) return;
    isBusy.current = true;
    void work().finally(() => {
      isBusy.current = false;
    });
  };
}
