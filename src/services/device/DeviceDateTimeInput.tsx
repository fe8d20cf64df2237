import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { Button, ButtonRow } from '@/components/common/Button';
import { Touchable } from '@/components/common/Touchable';
import { Sheet } from '@/components/overlays/Sheet';
import { localDate, localMoment, localTime } from '@/domain/dates';
import { useAppState } from '@/hooks/useApp';
import { usePalette } from '@/hooks/usePalette';
import { useSheet } from '@/hooks/useSheet';

import type { DateTimeInputProps } from '../dateTimeInput';

/** Noon is on the same day whatever daylight saving does around midnight. */
const NOON = '12:00';

interface PickerSetup {
  mode: 'date' | 'time';
  value: Date;
  maximumDate?: Date;
}

interface PickerSheetProps {
  label: string;
  setup: PickerSetup;
  onPick: (moment: Date) => void;
  onClosed: () => void;
}

function IosPickerSheet({ label, setup, onPick, onClosed }: PickerSheetProps): ReactNode {
  const palette = usePalette();
  const sheet = useSheet(onClosed);
  const [moment, setMoment] = useState(setup.value);
  const confirm = (): void => {
    onPick(moment);
    sheet.close();
  };
  return (
    <Sheet
      control={sheet}
      title={label}
      footer={
        <ButtonRow>
          <Button label="Cancel" look="outline" grow={1} onPress={sheet.close} />
          <Button label="Done" grow={3} onPress={confirm} />
        </ButtonRow>
      }
    >
      <DateTimePicker
        {...setup}
        value={moment}
        onValueChange={(_event, picked) => setMoment(picked)}
        display={setup.mode === 'date' ? 'inline' : 'spinner'}
        themeVariant={palette.scheme}
        accentColor={palette.accent}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function DeviceDateTimeInput({
  mode,
  label,
  value,
  valueText,
  latestDate,
  onChange,
  style,
  children,
}: DateTimeInputProps): ReactNode {
  const today = useAppState((state) => state.today);
  const is24Hour = useAppState((state) => state.locale.uses24HourClock);
  const [isSheetOpen, setSheetOpen] = useState(false);

  const setup: PickerSetup = {
    mode,
    // A time uses today's date: Hermes applies the zone's current UTC offset to past dates, while
    // the native picker applies the historical one.
    value: mode === 'date' ? localMoment(value || today, NOON) : localMoment(today, value),
    maximumDate: latestDate ? localMoment(latestDate, '23:59') : undefined,
  };
  const pick = (moment: Date): void =>
    onChange(mode === 'date' ? localDate(moment) : localTime(moment));

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') setSheetOpen(true);
    else
      DateTimePickerAndroid.open({
        ...setup,
        is24Hour,
        onValueChange: (_event, moment) => pick(moment),
      });
  };

  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: valueText }}
        onPress={open}
        style={style}
      >
        {children}
      </Touchable>
      {isSheetOpen && (
        <IosPickerSheet
          label={label}
          setup={setup}
          onPick={pick}
          onClosed={() => setSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The calendar is 320 points wide, so on a small phone it needs the sheet's margins too.
  picker: { alignSelf: 'center', marginHorizontal: -20 },
});
