import { getCalendars, getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createDeviceServices } from '@/services/device';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
// This component is not under test here, and importing it loads every UI library.
jest.mock('@/services/device/DeviceDateTimeInput', () => ({}));

const { readLocale, applyAppearance } = createDeviceServices();

describe('readLocale', () => {
  const GERMAN = { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' };
  const ENGLISH = { languageTag: 'en-US', regionCode: 'US', decimalSeparator: '.' };

  function setSystemLocales(locales: object[], uses24hourClock: boolean | null) {
    (getLocales as jest.Mock).mockReturnValue(locales);
    (getCalendars as jest.Mock).mockReturnValue([{ uses24hourClock }]);
  }

  it('combines the first preferred locale with the clock format', () => {
    setSystemLocales([GERMAN, ENGLISH], false);

    expect(readLocale()).toEqual({
      languageTag: 'de-DE',
      region: 'DE',
      decimalSeparator: ',',
      uses24HourClock: false,
    });
  });

  it('uses defaults for the values that the system reports as null', () => {
    setSystemLocales([{ languageTag: 'en', regionCode: null, decimalSeparator: null }], null);

    expect(readLocale()).toEqual({
      languageTag: 'en',
      region: null,
      decimalSeparator: '.',
      uses24HourClock: true,
    });
  });

  it('reflects a change made while the app is running', () => {
    setSystemLocales([GERMAN], true);
    readLocale();

    setSystemLocales([ENGLISH], true);

    expect(readLocale().region).toBe('US');
  });
});

describe('applyAppearance', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ] as const)('maps the theme "%s" to the color scheme "%s"', (theme, expectedScheme) => {
    applyAppearance(theme, '#000000');

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  it('sets the window background to the page color', () => {
    applyAppearance('light', '#f5f5f5');

    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#f5f5f5');
  });
});
