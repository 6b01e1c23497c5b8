import { createStore, del, get, keys, set } from 'idb-keyval';

import type { SecureStore, StorageProvider } from '@/platform';

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

/** One unencrypted IndexedDB database per storage file. */
export const browserStorageProvider: StorageProvider = {
  async openStorage(storageId) {
    const store = createStore(`soglia-${storageId}`, 'entries');
    return {
      getItem: async (key) => (await get<string>(key, store)) ?? null,
      setItem: (key, value) => set(key, value, store),
      removeItem: (key) => del(key, store),
      getAllKeys: () => keys<string>(store),
    };
  },
};
