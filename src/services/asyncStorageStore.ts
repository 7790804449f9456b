import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './types';

export const asyncStorageStore: KeyValueStore = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  delete: (key) => AsyncStorage.removeItem(key),
  async list(keyPrefix) {
    const allKeys = await AsyncStorage.getAllKeys();
    const pairs = await AsyncStorage.multiGet(
      allKeys.filter((key) => key.startsWith(keyPrefix)),
    );
    return pairs.flatMap(([key, value]) =>
      value === null ? [] : [{ key, value }],
    );
  },
};
