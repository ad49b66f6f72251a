import Storage from 'expo-sqlite/kv-store';
import type { KeyValueStore } from './types';

export const cacheStore: KeyValueStore = Storage;
