import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

// A token refresh can finish after the phone has been locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives a reinstall and AsyncStorage does not, so a marker there identifies this install's items. */
function getMarkerKey(key: string) {
  return `secure-item:${key}`;
}

export const nativeSecureStorage: SecureStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(getMarkerKey(key))) return SecureStore.getItemAsync(key, options);
    await SecureStore.deleteItemAsync(key, options);
    return null;
  },
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, options);
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
