import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher } from '@/platform';

import { decryptEnvelope, encryptEnvelope, type EnvelopeParameters } from './envelope';
import { deriveKey, derivePublicKey } from './keys';

/** Crockford's base 32. Its size divides 256, so a random byte selects a character without bias. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 120 random bits, which need no password hashing. */
export const RECOVERY_CODE_LENGTH = 24;

export function generateRecoveryCode(): string {
  const bytes = randomBytes(RECOVERY_CODE_LENGTH);
  return Array.from(bytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

/** Ignores case and separators, and reads O as 0, and I and L as 1. */
export function normalizeRecoveryCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

function getRecoveryParameters(code: string, publicKey: string): EnvelopeParameters {
  const key = deriveKey(utf8ToBytes(code), 'recovery-key', toByteArray(publicKey));
  return { key, context: 'account-key' };
}

export async function wrapAccountKey(
  cipher: Cipher,
  accountKey: Uint8Array,
  code: string,
): Promise<string> {
  const parameters = getRecoveryParameters(code, derivePublicKey(accountKey));
  return fromByteArray(await encryptEnvelope(cipher, accountKey, parameters));
}

/** Rejects unless `code` is right and `wrappedKeys` was made for `publicKey`. */
export function unwrapAccountKey(
  cipher: Cipher,
  { publicKey, wrappedKeys }: { publicKey: string; wrappedKeys: string },
  code: string,
): Promise<Uint8Array> {
  return decryptEnvelope(cipher, toByteArray(wrappedKeys), getRecoveryParameters(code, publicKey));
}
