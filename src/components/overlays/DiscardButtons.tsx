import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';

export const DISCARD_TITLE = 'Discard changes?';
export const DISCARD_MESSAGE = "What you entered here hasn't been saved.";

interface DiscardButtonsProps {
  onKeepEditing: () => void;
  onDiscard: () => void;
}

export function DiscardButtons({ onKeepEditing, onDiscard }: DiscardButtonsProps): ReactNode {
  return (
    <>
      <Button label="Keep editing" look="outline" grow={1} onPress={onKeepEditing} />
      <Button label="Discard" look="danger" grow={1} onPress={onDiscard} />
    </>
  );
}
