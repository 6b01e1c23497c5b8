import { getRandomValues } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import type { SecureStore } from './secureStore';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface StorageProvider {
  /** Opens the file `storageId`. Files are independent, so one corrupt file spares the others. */
  openStorage(storageId: string): Promise<KeyValueStorage>;
}

/** MMKV takes its key as text: 24 bytes are 32 base64 characters, the AES-256 maximum. */
const KEY_BYTE_COUNT = 24;

export function createEncryptedStorageProvider(secureStore: SecureStore): StorageProvider {
  async function getEncryptionKey(storageId: string): Promise<string> {
    const keyName = `storageKey.${storageId}`;
    const storedKey = await secureStore.getItem(keyName);
    if (storedKey !== null) return storedKey;
    const newKey = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(KEY_BYTE_COUNT))));
    await secureStore.setItem(keyName, newKey);
    return newKey;
  }

  return {
    async openStorage(storageId) {
      const encryptionKey = await getEncryptionKey(storageId);
      const storage = createMMKV({ id: storageId, encryptionKey, encryptionType: 'AES-256' });
      return {
        getItem: async (key) => storage.getString(key) ?? null,
        setItem: async (key, value) => storage.set(key, value),
        removeItem: async (key) => void storage.remove(key),
        getAllKeys: async () => storage.getAllKeys(),
      };
    },
  };
}
