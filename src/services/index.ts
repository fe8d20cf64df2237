import type { ComponentType } from 'react';

import type { DeviceLocale } from '@/domain/countries';
import type { ThemeChoice } from '@/domain/model';

import type { DateTimeInputProps } from './dateTimeInput';
import type { FileExchange, SlipPrinter } from './files';
import type { ReminderScheduler } from './reminders';
import type { KeyValueStorage } from './storage';

/** Everything the app needs from the device. The entry point hands it in. */
export interface Services {
  storage: KeyValueStorage;
  scheduler: ReminderScheduler;
  files: FileExchange;
  printer: SlipPrinter;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  readLocale: () => DeviceLocale;
  /** Makes native pickers, and the window behind the app, follow the app's theme. */
  applyAppearance: (choice: ThemeChoice, pageColor: string) => void;
}
