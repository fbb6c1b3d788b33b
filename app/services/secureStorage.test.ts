import AsyncStorage from '@react-native-async-storage/async-storage';

import { nativeSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

test('returns a stored item', async () => {
  await nativeSecureStorage.setItem('session', 'tokens');

  expect(await nativeSecureStorage.getItem('session')).toBe('tokens');
});

test('ignores an item that the keychain kept from an earlier install', async () => {
  await nativeSecureStorage.setItem('session', 'tokens');
  await AsyncStorage.clear();

  expect(await nativeSecureStorage.getItem('session')).toBeNull();
});
