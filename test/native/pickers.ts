import { fireEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { openDateDialog, openTimeDialog } from './mocks/androidPickers';
import { getNativeView } from './nativeViews';
import { flushTransitions, pressButton } from './userActions';

export async function changeIosDateTimePicker(date: Date) {
  fireEvent(getNativeView('RNDateTimePicker'), 'change', {
    nativeEvent: { timestamp: date.getTime() },
  });
  await flushTransitions();
}

/** Opens the system picker of the field labelled `label` and confirms `date` in it. */
export async function pickDateTime(mode: 'date' | 'time', label: string, date: Date) {
  if (Platform.OS === 'ios') {
    await pressButton(label);
    await changeIosDateTimePicker(date);
    await pressButton('Done');
    return;
  }
  const openDialog = mode === 'date' ? openDateDialog : openTimeDialog;
  openDialog.mockResolvedValueOnce({ action: `${mode}SetAction`, timestamp: date.getTime() });
  await pressButton(label);
}

export function getItemPicker() {
  return getNativeView(Platform.OS === 'ios' ? 'RNCPicker' : 'RNCAndroidDialogPicker');
}

/** Selects the item whose label starts with `labelPrefix` in the iOS wheel or the Android dialog. */
export async function selectPickerItem(labelPrefix: string) {
  const picker = getItemPicker();
  const items: { label: string; value?: string }[] = picker.props.items;
  const index = items.findIndex(({ label }) => label.startsWith(labelPrefix));
  if (index < 0) throw new Error(`No picker item starts with "${labelPrefix}"`);

  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', {
      nativeEvent: { newIndex: index, newValue: items[index]?.value },
    });
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
  }
  await flushTransitions();
}
