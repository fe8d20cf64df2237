import { Platform } from 'react-native';

/** Defines the suite only in the Jest project of `platform`, so the other project skips nothing. */
export function describeOnPlatform(
  platform: 'ios' | 'android',
  name: string,
  defineTests: () => void,
) {
  if (Platform.OS === platform) describe(name, defineTests);
}
