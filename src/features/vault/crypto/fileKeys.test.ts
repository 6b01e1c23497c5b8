import { fromByteArray, toByteArray } from 'base64-js';

import { nodeCipher } from '@test/nodeCipher';
import vector from '@test/storedFiles/vaultVersion1.json';

import { sealFileKey, unsealFileKey, unwrapFileKey } from './fileKeys';
import { generateKey } from './keys';

const { documentId } = vector;
const FILE_KEY = toByteArray(vector.fileKey);
const SCOPE = { accountKey: toByteArray(vector.accountKey), documentId };

describe.each([
  ['a wrapped key', (scope) => unwrapFileKey(nodeCipher, vector.wrappedKey, scope)],
  ['a sealed key', (scope) => unsealFileKey(nodeCipher, vector.sealedKey, scope)],
])('%s', (_name, decryptKey) => {
  test('of version 1 decrypts', async () => {
    expect(await decryptKey(SCOPE)).toEqual(FILE_KEY);
  });

  test.each([
    ['account', { accountKey: generateKey() }],
    ['document', { documentId: 'another-document' }],
  ])('does not decrypt for another %s', async (_subject, changes) => {
    await expect(decryptKey({ ...SCOPE, ...changes })).rejects.toMatchObject({
      code: 'decryption_failed',
    });
  });
});

test('the recipient unseals a newly sealed key', async () => {
  const recipientPublicKey = vector.publicKey;

  const sealedKey = await sealFileKey(nodeCipher, FILE_KEY, { recipientPublicKey, documentId });

  expect(await unsealFileKey(nodeCipher, sealedKey, SCOPE)).toEqual(FILE_KEY);
});

test('a key is not sealed to a low-order public key', async () => {
  const recipientPublicKey = fromByteArray(new Uint8Array(32));

  await expect(
    sealFileKey(nodeCipher, FILE_KEY, { recipientPublicKey, documentId }),
  ).rejects.toThrow('invalid');
});
