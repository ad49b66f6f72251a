import { randomUUID } from 'node:crypto';
import type { Device } from '../device';

const SECURE_KEY_PATTERN = /^[\w.-]+$/;
const MAX_SECURE_VALUE_BYTES = 2048;

export function mockStorage(device: Device) {
  const { secureStore, sqliteStore } = device;

  jest.doMock('expo-crypto', () => ({ randomUUID }));

  jest.doMock('expo-secure-store', () => ({
    async getItemAsync(key: string) {
      if (secureStore.has(key) && !device.isSecureStoreReadable) throw new Error(`could not decrypt key=${key}`);
      return secureStore.get(key) ?? null;
    },
    async setItemAsync(key: string, value: string) {
      if (!SECURE_KEY_PATTERN.test(key)) throw new Error(`key=${key} is invalid`);
      if (Buffer.byteLength(value) > MAX_SECURE_VALUE_BYTES) throw new Error(`the value of key=${key} is too large`);
      secureStore.set(key, value);
    },
    deleteItemAsync: async (key: string) => void secureStore.delete(key),
  }));

  jest.doMock('expo-sqlite/kv-store', () => ({
    getItem: async (key: string) => sqliteStore.get(key) ?? null,
    setItem: async (key: string, value: string) => void sqliteStore.set(key, value),
    removeItem: async (key: string) => void sqliteStore.delete(key),
  }));
}
