import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

/** Real AES-256-GCM. Unlike WebCrypto it uses no thread pool, so it settles under fake timers. */
export const nodeCipher = {
  async encrypt(key, plaintext, additionalData, nonce = randomBytes(12)) {
    const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(additionalData);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return new Uint8Array(Buffer.concat(parts));
  },

  async decrypt(key, sealed, additionalData) {
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), {
      authTagLength: 16,
    });
    decipher.setAAD(additionalData).setAuthTag(sealed.subarray(-16));
    const parts = [decipher.update(sealed.subarray(12, -16)), decipher.final()];
    return new Uint8Array(Buffer.concat(parts));
  },
};
