import { format } from 'node:util';

import { NativeModules } from 'react-native';
import { version as reactNativeVersion } from 'react-native/package.json';

import { TODAY } from '../support/records';
import { installAndroidPickerModules } from './mocks/androidPickers';
import { installAsyncStorageModule } from './mocks/asyncStorage';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList's own jestSetup replaces FlashList with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 120 }),
}));

// The mocks that jest-expo loads return undefined ids and report a failed copy.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => undefined),
}));
jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(async () => true),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => undefined) }));

jest.mock('expo-document-picker', () => jest.requireActual('./mocks/documentPicker'));
jest.mock('expo-notifications', () => jest.requireActual('./mocks/notifications'));
jest.mock('expo-print', () => jest.requireActual('./mocks/print'));
jest.mock('expo-sharing', () => jest.requireActual('./mocks/sharing'));
installAsyncStorageModule();
installAndroidPickerModules();

// The preset reports version 1000.0.0, for which the drawer imports a deprecated API.
const [major, minor, patch] = reactNativeVersion.split('.').map(Number);
NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});

let consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]) {
  consoleMessages.push(format(...args));
}

beforeEach(() => {
  // Local noon keeps the date at TODAY in every time zone.
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00:00`) });
  jest.clearAllMocks();
  consoleMessages = [];
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
});

// React Native reports invalid props and styles as console warnings, so a warning fails the test.
afterEach(() => {
  expect(consoleMessages).toEqual([]);
});
