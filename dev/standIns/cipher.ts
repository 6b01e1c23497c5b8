import { concatBytes } from '@noble/hashes/utils.js';

import type { Cipher } from '@/platform';

const NONCE_BYTES = 12;

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  inputs: Record<'key' | 'nonce' | 'data' | 'additionalData', Uint8Array>,
): Promise<Uint8Array> {
  const { key, nonce, data, additionalData } = inputs;
  const algorithm = { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, data.slice()));
}

export const webCryptoCipher: Cipher = {
  async encrypt(key, data, additionalData) {
    const nonce = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    return concatBytes(nonce, await runAesGcm('encrypt', { key, nonce, data, additionalData }));
  },

  decrypt(key, sealed, additionalData) {
    const nonce = sealed.subarray(0, NONCE_BYTES);
    return runAesGcm('decrypt', { key, nonce, data: sealed.subarray(NONCE_BYTES), additionalData });
  },
};
