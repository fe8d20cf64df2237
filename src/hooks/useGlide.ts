import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_MS } from '@/theme/metrics';

/** A value that eases to its target. Under reduced motion Reanimated makes it jump. */
export function useGlide(target: number, from = target): SharedValue<number> {
  const value = useSharedValue(from);
  useEffect(() => {
    value.set(withTiming(target, { duration: MOTION_MS, easing: Easing.out(Easing.cubic) }));
  }, [target, value]);
  return value;
}
