import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher } from '@/platform';

import { decryptEnvelope, encryptEnvelope, ENVELOPE_OVERHEAD_BYTES } from './envelope';

const CHUNK_BYTES = 1024 * 1024;

/** Each chunk's context has its index and the chunk count, which exposes reordering and truncation. */
async function transformChunks(
  base64: string,
  chunkBytes: number,
  transform: (chunk: Uint8Array, context: string) => Promise<Uint8Array>,
): Promise<string> {
  const input = toByteArray(base64);
  const chunkCount = Math.max(1, Math.ceil(input.length / chunkBytes));
  const outputs: Uint8Array[] = [];
  for (let index = 0; index < chunkCount; index++) {
    const chunk = input.slice(index * chunkBytes, (index + 1) * chunkBytes);
    outputs.push(await transform(chunk, `chunk/${index}/${chunkCount}`));
  }
  return fromByteArray(concatBytes(...outputs));
}

/** Takes and returns base64. `key` must encrypt no other file. */
export function encryptFile(cipher: Cipher, plaintext: string, key: Uint8Array): Promise<string> {
  return transformChunks(plaintext, CHUNK_BYTES, (chunk, context) =>
    encryptEnvelope(cipher, chunk, { key, context }),
  );
}

/** Takes and returns base64. Rejects unless every chunk is authentic. */
export function decryptFile(cipher: Cipher, ciphertext: string, key: Uint8Array): Promise<string> {
  return transformChunks(ciphertext, CHUNK_BYTES + ENVELOPE_OVERHEAD_BYTES, (chunk, context) =>
    decryptEnvelope(cipher, chunk, { key, context }),
  );
}
