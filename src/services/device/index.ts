import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { Services } from '..';
import { DeviceDateTimeInput } from './DeviceDateTimeInput';
import { deviceFiles } from './files';
import { devicePrinter } from './printer';
import { createDeviceScheduler } from './reminders';
import { deviceStorage } from './storage';

export function createDeviceServices(): Services {
  return {
    storage: deviceStorage,
    scheduler: createDeviceScheduler(),
    files: deviceFiles,
    printer: devicePrinter,
    DateTimeInput: DeviceDateTimeInput,

    readLocale() {
      const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
      const [{ uses24hourClock }] = getCalendars();
      return {
        languageTag,
        region: regionCode,
        decimalSeparator: decimalSeparator ?? '.',
        uses24HourClock: uses24hourClock ?? true,
      };
    },

    applyAppearance(choice, pageColor) {
      Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
      // It rejects on Android while the app has no window, and then there is nothing to colour.
      setBackgroundColorAsync(pageColor).catch(() => undefined);
    },
  };
}
