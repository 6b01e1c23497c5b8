import { toByteArray } from 'base64-js';

import { nodeCipher } from '@test/nodeCipher';
import vector from '@test/storedFiles/vaultVersion1.json';

import { derivePublicKey } from './keys';
import { generateRecoveryCode, normalizeRecoveryCode, unwrapAccountKey } from './recoveryCode';

test('a version 1 recovery code gives the account key and its public key', async () => {
  const accountKey = await unwrapAccountKey(nodeCipher, vector, vector.recoveryCode);

  expect(accountKey).toEqual(toByteArray(vector.accountKey));
  expect(derivePublicKey(accountKey)).toBe(vector.publicKey);
});

test('generated codes use 32 characters, none of which normalization changes', () => {
  const characters = Array.from({ length: 100 }, generateRecoveryCode).join('');

  expect(new Set(characters).size).toBe(32);
  expect(normalizeRecoveryCode(characters)).toBe(characters);
});

test.each([
  '7k2m-9qxd-4twb-0h6r-z3n8-1vcf',
  ' 7K2M – 9QXD – 4TWB\n0H6R – Z3N8 – 1VCF\r\n',
  '7K2M 9QXD 4TWB OH6R Z3N8 lVCF',
  '7K2M9QXD4TWBoH6RZ3N8IVCF',
])('%j is read as the code', (text) => {
  expect(normalizeRecoveryCode(text)).toBe(vector.recoveryCode);
});
