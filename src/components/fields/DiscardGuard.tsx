import {
  useIsFocused,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/overlays/Dialog';
import {
  DISCARD_MESSAGE,
  DISCARD_TITLE,
  DiscardButtons,
} from '@/components/overlays/DiscardButtons';
import { useAppNavigation } from '@/navigation/routes';

/** While `hasChanges` is true, asks for confirmation before any action removes this screen. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const routeKey = useRoute().key;
  const isFocused = useIsFocused();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    // The permanent drawer can remove a covered form. The form is revealed before it asks.
    const { index, routes } = navigation.getState();
    const coveringScreenCount = index - routes.findIndex(({ key }) => key === routeKey);
    if (coveringScreenCount > 0) navigation.pop(coveringScreenCount);
  });
  if (!blockedAction || !isFocused) return null;

  const keepEditing = (): void => setBlockedAction(null);
  const discardChanges = (): void => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };
  return (
    <Dialog
      title={DISCARD_TITLE}
      message={DISCARD_MESSAGE}
      onDismiss={keepEditing}
      buttons={<DiscardButtons onKeepEditing={keepEditing} onDiscard={discardChanges} />}
    />
  );
}
