import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStores } from './types';

const temporaryValues = new Map<string, string>();

export const secretStores: SecretStores = {
  persistent: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
  temporary: {
    getItem: (key) => Promise.resolve(temporaryValues.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void temporaryValues.set(key, value)),
    removeItem: (key) => Promise.resolve(void temporaryValues.delete(key)),
  },
};
