import { concatBytes } from '@noble/hashes/utils.js';
import { byteLength, fromByteArray, toByteArray } from 'base64-js';

import type { Cipher } from '@/platform';

import { decryptEnvelope, encryptEnvelope, ENVELOPE_OVERHEAD_BYTES } from './envelope';

const CHUNK_BYTES = 1024 * 1024;
const BYTES_PER_GROUP = 3;
const CHARACTERS_PER_GROUP = 4;

/** Decodes only the base64 groups that hold the `byteCount` bytes from `offset`. */
function decodeRange(base64: string, offset: number, byteCount: number): Uint8Array {
  const firstGroup = Math.floor(offset / BYTES_PER_GROUP);
  const endGroup = Math.ceil((offset + byteCount) / BYTES_PER_GROUP);
  const groups = base64.slice(firstGroup * CHARACTERS_PER_GROUP, endGroup * CHARACTERS_PER_GROUP);
  const start = offset % BYTES_PER_GROUP;
  return toByteArray(groups).slice(start, start + byteCount);
}

/**
 * Each chunk's context has its index and the chunk count, which exposes reordering and truncation.
 * Base64 is also converted per chunk: Hermes has no JIT, and a whole file would block its thread.
 */
async function transformChunks(
  base64: string,
  chunkBytes: number,
  transform: (chunk: Uint8Array, context: string) => Promise<Uint8Array>,
): Promise<string> {
  const chunkCount = Math.max(1, Math.ceil(byteLength(base64) / chunkBytes));
  const outputs: string[] = [];
  let remainder = new Uint8Array();
  for (let index = 0; index < chunkCount; index++) {
    const chunk = decodeRange(base64, index * chunkBytes, chunkBytes);
    const bytes = concatBytes(remainder, await transform(chunk, `chunk/${index}/${chunkCount}`));
    const alignedLength = bytes.length - (bytes.length % BYTES_PER_GROUP);
    outputs.push(fromByteArray(bytes.subarray(0, alignedLength)));
    remainder = bytes.slice(alignedLength);
  }
  return [...outputs, fromByteArray(remainder)].join('');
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
