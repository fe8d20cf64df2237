import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import type { ChoiceProps } from '@/components/overlays/OptionRows';
import { joined } from '@/domain/text';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { FONT } from '@/theme/typography';

import { BoxedValue, useInputBox } from './FieldFrame';

/** On iOS the picker is a wheel that needs a sheet. Elsewhere it opens a list of its own. */
export const PICKER_IS_WHEEL = Platform.OS === 'ios';

interface NativePickerProps<Value> extends ChoiceProps<Value> {
  /** What the closed list shows. The picker lies over it unseen and takes the taps. */
  face: { label: string; icon?: IconName };
}

export function NativePicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  face,
}: NativePickerProps<Value>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  const box = useInputBox({ isFocused });
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      itemStyle={styles.wheelItem}
      style={!PICKER_IS_WHEEL && [StyleSheet.absoluteFill, styles.unseen]}
    >
      {options.map((option) => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={joined([option.label, option.detail])}
          color={palette.text}
          style={styles.item}
        />
      ))}
    </Picker>
  );
  if (PICKER_IS_WHEEL) return picker;
  return (
    <View style={box}>
      <BoxedValue text={face.label} icon={face.icon} iconAfter="chevron-down" />
      {picker}
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  // TalkBack skips a view whose opacity is 0.
  unseen: {
    opacity: 0.01,
    color: palette.card,
    backgroundColor: palette.card,
    fontFamily: FONT.medium,
  },
  item: { backgroundColor: palette.card },
  wheelItem: { fontFamily: FONT.medium, fontSize: 17, color: palette.text },
}));
