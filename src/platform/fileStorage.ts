import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

import type { StorageProvider } from './keyValueStorage';

/** One file per value, for values too large for MMKV. It does not encrypt: store only ciphertext. */
export const deviceFileStorageProvider: StorageProvider = {
  async openStorage(storageId) {
    const directory = new Directory(Paths.document, storageId);
    directory.create({ idempotent: true });

    // Percent-encoding would be decoded again as part of the file's URI.
    const getFile = (key: string): File => new File(directory, bytesToHex(utf8ToBytes(key)));

    return {
      async getItem(key) {
        const file = getFile(key);
        return file.exists ? file.text() : null;
      },
      async setItem(key, value) {
        // A process that is terminated during the write must not leave a truncated value.
        const temporaryFile = new File(Paths.cache, generateUuid());
        temporaryFile.write(value);
        await temporaryFile.move(getFile(key), { overwrite: true });
      },
      async removeItem(key) {
        const file = getFile(key);
        if (file.exists) file.delete();
      },
      getAllKeys: async () =>
        directory.list().map(({ name }) => new TextDecoder().decode(hexToBytes(name))),
    };
  },
};
