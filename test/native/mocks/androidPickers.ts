import { NativeModules } from 'react-native';

interface DialogOptions {
  value: number;
  maximumDate?: number;
  is24Hour?: boolean;
}

interface DialogResult {
  action: 'dateSetAction' | 'timeSetAction' | 'dismissedAction';
  timestamp?: number;
}

async function dismissDialog(_options: DialogOptions): Promise<DialogResult> {
  return { action: 'dismissedAction' };
}

export const openDateDialog = jest.fn(dismissDialog);
export const openTimeDialog = jest.fn(dismissDialog);

/** Replaces the native modules behind `DateTimePickerAndroid`. By default the user cancels. */
export function installAndroidPickerModules() {
  Object.defineProperty(NativeModules, 'RNCDatePicker', { value: { open: openDateDialog } });
  Object.defineProperty(NativeModules, 'RNCTimePicker', { value: { open: openTimeDialog } });
  // The library requires these two on import, but the app does not open them.
  Object.defineProperty(NativeModules, 'RNCMaterialDatePicker', { value: {} });
  Object.defineProperty(NativeModules, 'RNCMaterialTimePicker', { value: {} });
}
