import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_MS } from '@/theme/metrics';

export interface SheetControl {
  isClosing: boolean;
  close: () => void;
}

/** A sheet is open while it is mounted. `onClosed` says when it has slid away and can go. */
export function useSheet(onClosed: () => void): SheetControl {
  const [isClosing, setClosing] = useState(false);
  const slideMs = useReducedMotion() ? 0 : MOTION_MS;
  const finish = useEffectEvent(onClosed);

  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(() => finish(), slideMs);
    return () => clearTimeout(timer);
  }, [isClosing, slideMs]);

  return { isClosing, close: () => setClosing(true) };
}
