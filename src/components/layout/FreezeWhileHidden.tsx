import { useIsFocused } from '@react-navigation/native';
import { Activity, memo, useLayoutEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/** Keeps rendering the previous `children` while `isFrozen` is true. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, nextProps) => nextProps.isFrozen,
);

/**
 * In a browser an unfocused screen has no height, and FlashList would mount every row to fill it.
 * A hidden Activity prevents that, but FlashList throws if its data shrinks while it is hidden.
 * So new `children` are withheld until the render after it becomes visible.
 */
export function FreezeWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const [wasHidden, setWasHidden] = useState(isHidden);
  // This must precede paint: a painted stale row would report a layout for a removed index.
  // eslint-disable-next-line react-hooks/set-state-in-effect
  useLayoutEffect(() => setWasHidden(isHidden), [isHidden]);
  return (
    <Activity mode={isHidden ? 'hidden' : 'visible'}>
      <Freeze isFrozen={isHidden || wasHidden}>{children}</Freeze>
    </Activity>
  );
}
