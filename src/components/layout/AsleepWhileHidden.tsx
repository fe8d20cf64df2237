import { useIsFocused } from '@react-navigation/native';
import { Activity, memo, useDeferredValue, type ReactNode } from 'react';
import { Platform } from 'react-native';

const Held = memo(
  function Held({ children }: { isHeld: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_before, after) => after.isHeld,
);

/**
 * In a browser a hidden screen has no height, and FlashList would mount every row to fill that.
 * Asleep, it cannot take new data either, so that waits until one render after it wakes.
 */
export function AsleepWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const isAsleep = !useIsFocused() && Platform.OS === 'web';
  const wasAsleep = useDeferredValue(isAsleep);
  return (
    <Activity mode={isAsleep ? 'hidden' : 'visible'}>
      <Held isHeld={isAsleep || wasAsleep}>{children}</Held>
    </Activity>
  );
}
