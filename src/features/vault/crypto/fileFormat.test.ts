import { createHash, randomBytes } from 'node:crypto';

import { toByteArray } from 'base64-js';

import { nodeCipher } from '@test/nodeCipher';
import vector from '@test/storedFiles/vaultVersion1.json';

import { decryptFile, encryptFile } from './fileFormat';
import { generateKey } from './keys';

const CHUNK_BYTES = 1024 * 1024;
const ENVELOPE_BYTES = CHUNK_BYTES + 29;
const FILE_KEY = toByteArray(vector.fileKey);

function decryptBytes(bytes) {
  return decryptFile(nodeCipher, bytes.toString('base64'), FILE_KEY);
}

test('a version 1 file decrypts', async () => {
  expect(await decryptFile(nodeCipher, vector.ciphertext, FILE_KEY)).toBe(vector.plaintext);
});

test('a file of two chunks has the version 1 layout', async () => {
  let nonceCount = 0;
  const countingCipher = {
    encrypt: (...args) => nodeCipher.encrypt(...args, Buffer.alloc(12).fill(++nonceCount, 11)),
  };
  const plaintext = Buffer.alloc(CHUNK_BYTES + 1).toString('base64');

  const ciphertext = await encryptFile(countingCipher, plaintext, FILE_KEY);

  const digest = createHash('sha256').update(ciphertext, 'base64').digest('hex');
  expect(digest).toBe(vector.twoChunkCiphertextSha256);
});

test.each([1, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES + 2])(
  '%i bytes survive a round trip',
  async (byteCount) => {
    const plaintext = randomBytes(byteCount).toString('base64');

    const ciphertext = await encryptFile(nodeCipher, plaintext, FILE_KEY);

    expect(await decryptFile(nodeCipher, ciphertext, FILE_KEY)).toBe(plaintext);
  },
);

test('a change to any byte is detected', async () => {
  for (const index of toByteArray(vector.ciphertext).keys()) {
    const bytes = Buffer.from(vector.ciphertext, 'base64');
    bytes[index] ^= 1;

    await expect(decryptBytes(bytes)).rejects.toMatchObject({ code: 'decryption_failed' });
  }
});

test.each([
  ['no chunks', []],
  ['a missing last chunk', [0]],
  ['reordered chunks', [1, 0]],
  ['an appended chunk', [0, 1, 1]],
])('a file with %s is refused', async (_name, indexes) => {
  const plaintext = Buffer.alloc(2 * CHUNK_BYTES).toString('base64');
  const bytes = Buffer.from(await encryptFile(nodeCipher, plaintext, FILE_KEY), 'base64');
  const chunks = indexes.map((index) =>
    bytes.subarray(index * ENVELOPE_BYTES, (index + 1) * ENVELOPE_BYTES),
  );

  await expect(decryptBytes(Buffer.concat(chunks))).rejects.toMatchObject({
    code: 'decryption_failed',
  });
});

test('another key does not decrypt the file', async () => {
  await expect(decryptFile(nodeCipher, vector.ciphertext, generateKey())).rejects.toMatchObject({
    code: 'decryption_failed',
  });
});

test('a file of a later version is not reported as damaged', async () => {
  const bytes = Buffer.from(vector.ciphertext, 'base64').fill(2, 0, 1);

  await expect(decryptBytes(bytes)).rejects.toMatchObject({ code: 'unsupported_vault_version' });
});
