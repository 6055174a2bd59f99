import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNativeStorage } from '../createNativeStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createNativeStorage();

beforeEach(() => AsyncStorage.clear());

it('writes the key and value unchanged', async () => {
  await storage.setItem('bayn/metadata', '{"version":1}');
  expect(AsyncStorage.setItem).toHaveBeenLastCalledWith('bayn/metadata', '{"version":1}');
});

it('reads a stored value', async () => {
  await AsyncStorage.setItem('key', 'value');
  expect(await storage.getItem('key')).toBe('value');
});

it('returns null for a removed key', async () => {
  await AsyncStorage.setItem('key', 'value');
  await storage.removeItem('key');
  expect(await storage.getItem('key')).toBeNull();
});

it('writes and removes several keys', async () => {
  await storage.setItems([
    ['first', '1'],
    ['second', '2'],
    ['third', '3'],
  ]);
  await storage.removeItems(['first', 'third']);
  expect(await storage.getAllKeys()).toEqual(['second']);
});

it('lists every key', async () => {
  await AsyncStorage.setItem('first', '1');
  await AsyncStorage.setItem('second', '2');
  expect(await storage.getAllKeys()).toEqual(['first', 'second']);
});

it('rejects when a write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(storage.setItem('key', 'value')).rejects.toThrow('SQLITE_FULL');
});
