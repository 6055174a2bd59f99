import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../data/storage/KeyValueStorage';

export function createNativeStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: (key) => AsyncStorage.removeItem(key),
    setItems: (entries) => AsyncStorage.multiSet(entries),
    removeItems: (keys) => AsyncStorage.multiRemove(keys),
    getAllKeys: () => AsyncStorage.getAllKeys(),
  };
}
