import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../storage';

export const deviceStorage: KeyValueStorage = {
  read: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value ?? null),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys),
  listKeys: () => AsyncStorage.getAllKeys(),
};
