import { createMMKV } from 'react-native-mmkv';

import { createFakeServices } from '@test/fakeServices';

import { createEncryptedStorageProvider } from './keyValueStorage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));

async function getEncryptionKey(secureStore, storageId) {
  await createEncryptedStorageProvider(secureStore).openStorage(storageId);
  return createMMKV.mock.lastCall[0].encryptionKey;
}

test('each file has its own key', async () => {
  const { secureStore } = createFakeServices();

  const queueKey = await getEncryptionKey(secureStore, 'queue');

  expect(await getEncryptionKey(secureStore, 'cache')).not.toBe(queueKey);
});

test('a secure store that throws does not replace the key', async () => {
  const { secureStore } = createFakeServices();
  const originalKey = await getEncryptionKey(secureStore, 'queue');
  jest.spyOn(secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(getEncryptionKey(secureStore, 'queue')).rejects.toThrow('Keychain is locked');

  expect(await getEncryptionKey(secureStore, 'queue')).toBe(originalKey);
});
