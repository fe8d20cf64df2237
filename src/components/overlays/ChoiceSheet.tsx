import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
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
    <Sheet
      control={sheet}
      title={choice.label}
      footer={<Button label="Cancel" look="outline" onPress={sheet.close} />}
    >
      <OptionRows {...choice} onChange={choose} />
    </Sheet>
  );
}
