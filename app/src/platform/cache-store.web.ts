import { del, get, set } from 'idb-keyval';
import type { KeyValueStore } from './types';

/** IndexedDB, because expo-sqlite fails in a second browser tab. */
export const cacheStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: set,
  removeItem: del,
};
