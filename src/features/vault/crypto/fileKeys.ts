import { x25519 } from '@noble/curves/ed25519.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';

import type { Cipher } from '@/platform';

import { decryptEnvelope, encryptEnvelope, type EnvelopeParameters } from './envelope';
import { deriveKey, derivePrivateKey, generateKey, KEY_BYTES } from './keys';

interface AccountScope {
  accountKey: Uint8Array;
  documentId: string;
}

interface RecipientScope {
  recipientPublicKey: string;
  documentId: string;
}

interface KeyAgreement {
  sharedSecret: Uint8Array;
  ephemeralPublicKey: Uint8Array;
  publicKey: Uint8Array;
}

function getWrapParameters({ accountKey, documentId }: AccountScope): EnvelopeParameters {
  return { key: deriveKey(accountKey, 'wrapping-key'), context: `file-key/${documentId}` };
}

function getSealParameters(agreement: KeyAgreement, documentId: string): EnvelopeParameters {
  const salt = concatBytes(agreement.ephemeralPublicKey, agreement.publicKey);
  const key = deriveKey(agreement.sharedSecret, 'sealing-key', salt);
  return { key, context: `shared-key/${documentId}` };
}

export async function wrapFileKey(
  cipher: Cipher,
  fileKey: Uint8Array,
  scope: AccountScope,
): Promise<string> {
  return fromByteArray(await encryptEnvelope(cipher, fileKey, getWrapParameters(scope)));
}

export function unwrapFileKey(
  cipher: Cipher,
  wrappedKey: string,
  scope: AccountScope,
): Promise<Uint8Array> {
  return decryptEnvelope(cipher, toByteArray(wrappedKey), getWrapParameters(scope));
}

/** ECIES over X25519. Returns the ephemeral public key followed by an envelope, as base64. */
export async function sealFileKey(
  cipher: Cipher,
  fileKey: Uint8Array,
  { recipientPublicKey, documentId }: RecipientScope,
): Promise<string> {
  const publicKey = toByteArray(recipientPublicKey);
  const ephemeralPrivateKey = generateKey();
  const ephemeralPublicKey = x25519.getPublicKey(ephemeralPrivateKey);
  const sharedSecret = x25519.getSharedSecret(ephemeralPrivateKey, publicKey);
  const parameters = getSealParameters({ sharedSecret, ephemeralPublicKey, publicKey }, documentId);
  const envelope = await encryptEnvelope(cipher, fileKey, parameters);
  return fromByteArray(concatBytes(ephemeralPublicKey, envelope));
}

export function unsealFileKey(
  cipher: Cipher,
  sealedKey: string,
  { accountKey, documentId }: AccountScope,
): Promise<Uint8Array> {
  const sealedBytes = toByteArray(sealedKey);
  const privateKey = derivePrivateKey(accountKey);
  const publicKey = x25519.getPublicKey(privateKey);
  const ephemeralPublicKey = sealedBytes.slice(0, KEY_BYTES);
  const sharedSecret = x25519.getSharedSecret(privateKey, ephemeralPublicKey);
  const parameters = getSealParameters({ sharedSecret, ephemeralPublicKey, publicKey }, documentId);
  return decryptEnvelope(cipher, sealedBytes.slice(KEY_BYTES), parameters);
}
