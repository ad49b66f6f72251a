import type { KeyValueStore, SecretStores } from './types';

function adaptStorage(storage: Storage): KeyValueStore {
  return {
    getItem: (key) => Promise.resolve(storage.getItem(key)),
    setItem: (key, value) => Promise.resolve(storage.setItem(key, value)),
    removeItem: (key) => Promise.resolve(storage.removeItem(key)),
  };
}

export const secretStores: SecretStores = {
  persistent: adaptStorage(localStorage),
  temporary: adaptStorage(sessionStorage),
};
