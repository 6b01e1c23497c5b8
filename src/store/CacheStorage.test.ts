import { createFakeServices } from '@test/fakeServices';

import { CacheStorage } from './CacheStorage';

const CACHE = {
  _persist: { version: 1, rehydrated: true },
  session: { userId: 'user-1' },
  api: [
    { endpointName: 'getMessageFeed', arg: 'thread-1', value: { pages: [] } },
    { endpointName: 'getMessageFeed', arg: 'thread-2', value: { pages: [] } },
  ],
  collections: { '/homes': { records: [{ id: 'home-1' }], isComplete: true, revision: 0 } },
};

async function openCache() {
  const storage = await createFakeServices().storageProvider.openStorage('cache');
  const cacheStorage = new CacheStorage(storage);
  await cacheStorage.writeCache(CACHE);
  const readStoredCache = () => new CacheStorage(storage).readCache();
  return { storage, cacheStorage, readStoredCache, setItem: jest.spyOn(storage, 'setItem') };
}

test('a changed query is the only entry written', async () => {
  const { cacheStorage, readStoredCache, setItem } = await openCache();
  const api = [{ ...CACHE.api[0] }, { ...CACHE.api[1], value: { pages: [{ items: [] }] } }];

  await cacheStorage.writeCache({ ...CACHE, api });

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(await readStoredCache()).toEqual({ ...CACHE, api });
});

test('the write after a failed one stores and removes what that one could not', async () => {
  const { storage, cacheStorage, readStoredCache, setItem } = await openCache();
  const cache = { ...CACHE, session: { userId: null }, api: [], collections: {} };
  setItem.mockRejectedValueOnce(new Error('Disk full'));
  jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('Disk full'));
  await expect(cacheStorage.writeCache(cache)).rejects.toThrow('Disk full');

  await cacheStorage.writeCache(cache);

  expect(await readStoredCache()).toEqual(cache);
});

test('the next write removes a corrupt entry', async () => {
  const { storage, cacheStorage, readStoredCache } = await openCache();
  await storage.setItem('collection:/homes/home-1/bills', '{"records');
  await expect(cacheStorage.readCache()).rejects.toThrow('JSON');

  await cacheStorage.writeCache(CACHE);

  expect(await readStoredCache()).toEqual(CACHE);
});

test('a cache stored under a single key is split by the first write', async () => {
  const { storage, cacheStorage, readStoredCache } = await openCache();
  const slices = Object.entries(CACHE).map(([name, slice]) => [name, JSON.stringify(slice)]);
  await storage.setItem('persist:cache', JSON.stringify(Object.fromEntries(slices)));

  await cacheStorage.writeCache(await cacheStorage.readCache());

  expect(await storage.getItem('persist:cache')).toBeNull();
  expect(await readStoredCache()).toEqual(CACHE);
});
