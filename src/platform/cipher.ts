import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

/** AES-256-GCM. A sealed message is a random 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  encrypt(key: Uint8Array, plaintext: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
  /** Rejects unless `key`, `sealed` and `additionalData` are all those of the encryption. */
  decrypt(key: Uint8Array, sealed: Uint8Array, additionalData: Uint8Array): Promise<Uint8Array>;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export const deviceCipher: Cipher = {
  async encrypt(key, plaintext, additionalData) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
      nonce: { length: NONCE_BYTES },
      tagLength: TAG_BYTES,
      additionalData,
    });
    return sealedData.combined();
  },

  async decrypt(key, sealed, additionalData) {
    const sealedData = AESSealedData.fromCombined(sealed, {
      ivLength: NONCE_BYTES,
      tagLength: TAG_BYTES,
    });
    return aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), { additionalData });
  },
};
