import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { KeyValueStorage } from './types';

const SECURE_STORE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: KeyValueStorage = {
  getItem: (key) => getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key, SECURE_STORE_OPTIONS),
};
