import { useState, type ReactNode } from 'react';

import { Touchable } from '@/components/common/Touchable';

import { BoxedValue, FieldFrame, useInputBox } from './FieldFrame';
import { NativePicker, PICKER_IS_WHEEL } from './NativePicker';
import { PickerSheet, type PickerProps } from './PickerSheet';

interface PickerFieldProps<Value> extends PickerProps<Value> {
  /** Draws the control that opens the picker, where an input box would be out of place. */
  renderOpener?: (open: () => void) => ReactNode;
}

export function PickerField<Value extends string>({
  renderOpener,
  ...picker
}: PickerFieldProps<Value>): ReactNode {
  const { label, current, options, onChange } = picker;
  const [isOpen, setOpen] = useState(false);
  const box = useInputBox({});
  const open = (): void => setOpen(true);

  return (
    <>
      {renderOpener?.(open) ?? (
        <FieldFrame label={label}>
          {PICKER_IS_WHEEL || typeof options === 'function' ? (
            <Touchable
              aria-label={label}
              accessibilityValue={{ text: current.label }}
              onPress={open}
              style={box}
            >
              <BoxedValue text={current.label} icon={current.icon} iconAfter="chevron-down" />
            </Touchable>
          ) : (
            <NativePicker
              label={label}
              face={current}
              options={options}
              value={current.value}
              onChange={onChange}
            />
          )}
        </FieldFrame>
      )}
      {isOpen && <PickerSheet {...picker} onClosed={() => setOpen(false)} />}
    </>
  );
}
