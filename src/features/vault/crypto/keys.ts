import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import chunk from 'lodash/chunk';

import { encodeContext } from './envelope';

export const KEY_BYTES = 32;
const FINGERPRINT_BYTES = 12;
const GROUP_LENGTH = 4;

export function generateKey(): Uint8Array {
  return randomBytes(KEY_BYTES);
}

export function deriveKey(secret: Uint8Array, purpose: string, salt?: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, salt, encodeContext(purpose), KEY_BYTES);
}

export function derivePrivateKey(accountKey: Uint8Array): Uint8Array {
  return deriveKey(accountKey, 'private-key');
}

/** Returns base64, as the server stores it. */
export function derivePublicKey(accountKey: Uint8Array): string {
  return fromByteArray(x25519.getPublicKey(derivePrivateKey(accountKey)));
}

/** Splits a code into the groups in which people read it. */
export function splitIntoGroups(code: string): string[] {
  return chunk(code, GROUP_LENGTH).map((characters) => characters.join(''));
}

export function formatKeyFingerprint(publicKey: string): string {
  const digest = sha256(toByteArray(publicKey)).slice(0, FINGERPRINT_BYTES);
  return splitIntoGroups(bytesToHex(digest).toUpperCase()).join(' ');
}
