import { useDrawerStatus } from '@react-navigation/drawer';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Column } from '@/components/common/Stack';
import { useIsWide } from '@/hooks/useIsWide';

/** Keeps keyboards and screen readers out of a closed drawer, and out of the screens under an open one. */
export function DrawerSide({
  side,
  children,
}: {
  side: 'menu' | 'screens';
  children: ReactNode;
}): ReactNode {
  const inFront = useDrawerStatus() === 'open' ? 'menu' : 'screens';
  const isOutOfReach = !useIsWide() && side !== inFront;
  return (
    <Column
      fill
      collapsable={false}
      aria-hidden={isOutOfReach}
      {...(Platform.OS === 'web' && { inert: isOutOfReach })}
    >
      {children}
    </Column>
  );
}
