import { createHomesServer, HOME, launchApp, NEW_HOME, readStorageText } from '@test/dataLayer';
import { advanceTime, createDeferred, failNetwork } from '@test/index';

test('a list holds the records of every page', async () => {
  const server = createHomesServer().on('GET /homes', ({ query }) =>
    query.cursor === 'page-2'
      ? { items: [NEW_HOME], nextCursor: null }
      : { items: [HOME], nextCursor: 'page-2' },
  );

  const app = await launchApp({ server });

  expect(app.current.records).toMatchObject([HOME, NEW_HOME]);
});

test('a list that was never fetched is unknown, not empty', async () => {
  const app = await launchApp({ isOnline: false });

  expect(app.current).toMatchObject({ records: undefined, error: { code: 'network_error' } });
});

test('a failed refetch keeps the records', async () => {
  const app = await launchApp();
  app.server.on('GET /homes', failNetwork());

  await app.runAction(({ refetch }) => refetch());

  expect(app.current).toMatchObject({ records: [HOME], error: { code: 'network_error' } });
});

test('an edit is on disk when its action resolves', async () => {
  const app = await launchApp({ isOnline: false });
  let storedText;

  await app.runAction(async ({ homes }) => {
    await homes.create(NEW_HOME);
    storedText = await readStorageText(app.services, 'queue');
  });

  expect(storedText).toContain(NEW_HOME.id);
});

test('an edit that cannot be stored rejects and is not shown', async () => {
  const app = await launchApp();
  const storage = await app.services.storageProvider.openStorage('queue');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk is full'));

  await expect(app.current.homes.create(NEW_HOME)).rejects.toThrow('Disk is full');

  expect(app.current.records).toMatchObject([HOME]);
});

test("the cache takes the server's record without fetching the list again", async () => {
  const app = await launchApp();

  await app.runAction(({ homes }) => homes.create(NEW_HOME));

  expect(app.current.records[1]).toEqual({ ...NEW_HOME, value: 240_000, isWaiting: false });
  expect(app.server.getRequests('GET /homes')).toHaveLength(1);
});

test('edits of different fields from two phones both survive', async () => {
  const app = await launchApp();
  await app.setOnline(false);
  await app.runAction(({ homes }) => homes.update(HOME.id, { areaM2: 95 }));
  app.server.homes.set(HOME.id, { ...HOME, rooms: 4 });

  await app.setOnline(true);

  expect(app.current.records).toMatchObject([{ areaM2: 95, rooms: 4 }]);
});

test('a put that is acknowledged without the record stays applied', async () => {
  const app = await launchApp();
  app.server.on('PUT /homes/:id/mortgage', null).on('GET /homes', failNetwork());

  await app.runAction(({ homes }) => homes.put(HOME.id, 'mortgage', { principal: 200_000 }));

  expect(app.current.records).toMatchObject([
    { mortgage: { principal: 200_000 }, isWaiting: false },
  ]);
});

describe.each([
  ['create', (homes) => homes.create(NEW_HOME), [HOME, NEW_HOME]],
  ['update', (homes) => homes.update(HOME.id, { rooms: 4 }), [{ ...HOME, rooms: 4 }]],
  ['remove', (homes) => homes.remove(HOME.id), []],
  ['put', (homes) => homes.put(HOME.id, 'mortgage', { rate: 3 }), [{ mortgage: { rate: 3 } }]],
  ['clear', (homes) => homes.clear(HOME.id, 'cover'), [{ coverUrl: null }]],
])('%s', (_kind, makeEdit, expectedRecords) => {
  test('applies offline and survives a restart', async () => {
    const app = await launchApp();
    await app.setOnline(false);
    await app.runAction(({ homes }) => makeEdit(homes));

    const { current } = await app.relaunch();

    expect(current).toMatchObject({ records: expectedRecords, waitingEditCount: 1 });
  });

  test('is in every render although a stale list arrives after its acknowledgement', async () => {
    const app = await launchApp();
    const staleList = createDeferred();
    const listHomes = jest.fn(() => ({ items: [...app.server.homes.values()], nextCursor: null }));
    app.server.on('GET /homes', listHomes.mockReturnValueOnce(staleList.promise));
    await app.runAction(({ refetch }) => void refetch());
    const earlierRenderCount = app.renders.length;

    await app.runAction(({ homes }) => makeEdit(homes));
    await app.runAction(() => staleList.resolve({ items: [HOME], nextCursor: null }));

    expect(app.current).toMatchObject({ waitingEditCount: 0, isFetching: false });
    for (const { records } of app.renders.slice(earlierRenderCount)) {
      expect(records).toMatchObject(expectedRecords);
    }
  });
});

test('only an edited record is marked as waiting', async () => {
  const app = await launchApp();
  await app.setOnline(false);

  await app.runAction(({ homes }) => homes.create(NEW_HOME));

  expect(app.current.records.map(({ isWaiting }) => isWaiting)).toEqual([false, true]);
});

describe('an unchanged record keeps its identity', () => {
  test.each([
    ['when the list is fetched again', ({ refetch }) => refetch()],
    ['when another record is edited', ({ homes }) => homes.update(NEW_HOME.id, { rooms: 4 })],
  ])('%s', async (_name, action) => {
    const app = await launchApp({ server: createHomesServer([HOME, NEW_HOME]) });
    const [record] = app.current.records;

    await app.runAction(action);

    expect(app.current.records[0]).toBe(record);
  });
});

test.each([
  ['this phone', (app) => app.current.homes.remove(NEW_HOME.id)],
  ['another phone', (app) => app.server.homes.delete(NEW_HOME.id) && app.current.refetch()],
])('the bills of a home deleted on %s leave the cache', async (_name, deleteHome) => {
  const app = await launchApp({ server: createHomesServer([NEW_HOME]) });
  await app.runAction(({ billsOfNewHome }) => billsOfNewHome.create({ id: 'bill-1' }));
  expect(await readStorageText(app.services, 'cache')).toContain('bill-1');

  await app.runAction(() => deleteHome(app));
  await advanceTime(100);

  expect(await readStorageText(app.services, 'cache')).not.toContain('bill-1');
});
