import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { createClientError } from '@/api';
import type { Cipher } from '@/platform';

const FORMAT_VERSION = 1;

/** The version byte, the nonce and the tag. */
export const ENVELOPE_OVERHEAD_BYTES = 1 + 12 + 16;

export interface EnvelopeParameters {
  key: Uint8Array;
  /** Authenticated but not stored, so that an envelope opens only for its original purpose. */
  context: string;
}

/** Encodes the additional data of an envelope, or the `info` of a key derivation. */
export function encodeContext(context: string): Uint8Array {
  return utf8ToBytes(`soglia/vault/${FORMAT_VERSION}/${context}`);
}

export async function encryptEnvelope(
  cipher: Cipher,
  plaintext: Uint8Array,
  { key, context }: EnvelopeParameters,
): Promise<Uint8Array> {
  const sealed = await cipher.encrypt(key, plaintext, encodeContext(context));
  return concatBytes(Uint8Array.of(FORMAT_VERSION), sealed);
}

/** Rejects with `unsupported_vault_version` or `decryption_failed`. */
export async function decryptEnvelope(
  cipher: Cipher,
  envelope: Uint8Array,
  { key, context }: EnvelopeParameters,
): Promise<Uint8Array> {
  const version = envelope[0] ?? 0;
  if (version > FORMAT_VERSION) throw createClientError('unsupported_vault_version');
  if (version !== FORMAT_VERSION) throw createClientError('decryption_failed');
  try {
    return await cipher.decrypt(key, envelope.slice(1), encodeContext(context));
  } catch {
    throw createClientError('decryption_failed');
  }
}
