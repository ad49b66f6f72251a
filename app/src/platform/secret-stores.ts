import { WHEN_UNLOCKED_THIS_DEVICE_ONLY, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStores } from './types';

const temporaryValues = new Map<string, string>();

export const secretStores: SecretStores = {
  persistent: {
    getItem: getItemAsync,
    // By default an iOS backup would copy the session to another phone.
    setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
    removeItem: deleteItemAsync,
  },
  temporary: {
    getItem: (key) => Promise.resolve(temporaryValues.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void temporaryValues.set(key, value)),
    removeItem: (key) => Promise.resolve(void temporaryValues.delete(key)),
  },
};
