import type { ReactNode } from 'react';

import { useSheet } from '@/hooks/useSheet';

import { OptionRows, type ChoiceProps } from './OptionRows';
import { Sheet } from './Sheet';

export function ChoiceSheet<Value>({
  onChange,
  onClosed,
  ...choice
}: ChoiceProps<Value> & { onClosed: () => void }): ReactNode {
  const sheet = useSheet(onClosed);
  const choose = (value: Value): void => {
    onChange(value);
    sheet.close();
  };
  return (
    <Sheet control={sheet} title={choice.label}>
      <OptionRows {...choice} onChange={choose} />
    </Sheet>
  );
}
