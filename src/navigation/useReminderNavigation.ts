import { DrawerActions, StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppParts } from '@/providers/AppProvider';

import type { Routes } from './routes';

/**
 * Pushes the warranty of a tapped reminder onto the stack, so an open form keeps its input. The
 * push is deferred while an overlay is open, because a native modal would stay on top of the new
 * screen and appear to refer to its record.
 */
export function useReminderNavigation(
  navigationRef: NavigationContainerRef<Routes>,
  isNavigationReady: boolean,
): void {
  const { services, overlays } = useAppParts();

  useEffect(() => {
    if (!isNavigationReady) return;
    let pendingWarrantyId: string | null = null;

    function openPendingWarranty(): void {
      if (pendingWarrantyId === null || overlays.getState().openCount > 0) return;
      navigationRef.dispatch(DrawerActions.closeDrawer());
      navigationRef.dispatch(StackActions.push('WarrantyDetail', { id: pendingWarrantyId }));
      pendingWarrantyId = null;
    }

    const unsubscribeFromOverlays = overlays.subscribe(openPendingWarranty);
    const unsubscribeFromTaps = services.scheduler.onTap((warrantyId) => {
      pendingWarrantyId = warrantyId;
      openPendingWarranty();
    });
    return () => {
      unsubscribeFromOverlays();
      unsubscribeFromTaps();
    };
  }, [navigationRef, isNavigationReady, services, overlays]);
}
