import { createHomesServer, HOME, launchApp, NEW_HOME, OTHER_USER } from '@test/dataLayer';
import {
  advanceTime,
  createDeferred,
  failNetwork,
  refuse,
  respondAsProxy,
  TEST_PHOTO,
  TEST_USER,
} from '@test/index';

const BILL = { id: 'bill-1', amount: 90 };
const INVALID_AREA = refuse(422, 'validation_failed', { fields: { areaM2: 'too_small' } });

async function updateHomeWithResponse(response) {
  const app = await launchApp({ server: createHomesServer().on('PATCH /homes/:id', response) });
  await app.runAction(({ homes }) => homes.update(HOME.id, { areaM2: 5 }));
  return app;
}

test('edits are sent in order, each after the response to the one before', async () => {
  const response = createDeferred();
  const app = await updateHomeWithResponse(response.promise);
  await app.runAction(({ homes }) => Promise.all([homes.create(NEW_HOME), homes.remove(HOME.id)]));
  expect(app.getSentEdits()).toHaveLength(1);

  await app.runAction(() => response.resolve(HOME));

  expect(app.getSentEdits()).toEqual([
    'PATCH /homes/home-1',
    'POST /homes',
    'DELETE /homes/home-1',
  ]);
});

test('a chat message does not wait for an upload', async () => {
  const server = createHomesServer()
    .on('PUT /homes/:id/cover', createDeferred().promise)
    .on('POST /chats/:id/messages', ({ body }) => body);
  const app = await launchApp({ server });
  await app.runAction(({ homes }) => homes.upload(HOME.id, 'cover', TEST_PHOTO));

  await app.runAction(({ messages }) => messages.create({ id: 'message-1' }));

  expect(server.getRequests('POST /chats/:id/messages')).toHaveLength(1);
  expect(app.current.waitingEditCount).toBe(1);
});

describe('a transient failure', () => {
  test.each([
    ['a network error', failNetwork()],
    ...[408, 425, 429, 500, 503].map((status) => [`a ${status}`, refuse(status, 'any_code')]),
    ["a proxy's 404", respondAsProxy(404)],
    ["a captive portal's 200", respondAsProxy(200)],
  ])('%s keeps the edit and sends it again', async (_name, response) => {
    const app = await updateHomeWithResponse(response);

    await advanceTime(1_000);

    expect(app.getSentEdits()).toHaveLength(2);
    expect(app.current.records).toMatchObject([{ areaM2: 5, isWaiting: true }]);
  });

  test('doubles the delay up to a minute', async () => {
    const requestTimes = [];
    await updateHomeWithResponse(() => {
      requestTimes.push(Date.now());
      return failNetwork();
    });

    await advanceTime(200_000);

    const delays = requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / 1000);
    expect(delays).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
  });

  test('honours Retry-After although another edit is queued', async () => {
    const app = await updateHomeWithResponse(refuse(429, 'any_code', { retryAfterSeconds: 90 }));
    await app.runAction(({ homes }) => homes.create(NEW_HOME));

    await advanceTime(89_999);
    expect(app.getSentEdits()).toHaveLength(1);
    await advanceTime(1);
    expect(app.getSentEdits()).toHaveLength(2);
  });

  test('a bill whose response is lost is sent again with the same id', async () => {
    const createBill = jest.fn(({ body }) => body).mockReturnValueOnce(failNetwork());
    const app = await launchApp();
    app.server.on('POST /homes/:id/bills', createBill);

    await app.runAction(({ billsOfNewHome }) => billsOfNewHome.create(BILL));
    await advanceTime(1_000);

    expect(createBill.mock.calls.map(([{ body }]) => body)).toEqual([BILL, BILL]);
  });

  test('a created record that a list already holds is shown once', async () => {
    const server = createHomesServer([NEW_HOME]).on('POST /homes', failNetwork());
    const app = await launchApp({ server });

    await app.runAction(({ homes }) => homes.create(NEW_HOME));

    expect(app.current.records).toMatchObject([NEW_HOME]);
  });
});

describe('an edit that always gets a 5xx', () => {
  let app;

  beforeEach(async () => {
    app = await updateHomeWithResponse(refuse(500, 'internal_error'));
    await app.runAction(({ homes }) => homes.upload(HOME.id, 'cover', TEST_PHOTO));
    await app.runAction(({ homes }) => homes.create(NEW_HOME));
    await advanceTime(60_000);
  });

  test("lets other records' edits pass", () => {
    expect(app.server.homes.has(NEW_HOME.id)).toBe(true);
  });

  test("delays its own record's later edits", () => {
    expect(app.getSentEdits()).not.toContain('PUT /homes/home-1/cover');
  });

  test('is sent once the server accepts it', async () => {
    app.server.on('PATCH /homes/:id', HOME);

    await advanceTime(60_000);

    expect(app.current).toMatchObject({ waitingEditCount: 0, rejectedEdits: [] });
  });
});

test.each([404, 410])('a %i on a delete is a success', async (status) => {
  const app = await launchApp();
  app.server.on('DELETE /homes/:id', refuse(status, 'any_code'));

  await app.runAction(({ homes }) => homes.remove(HOME.id));

  expect(app.current).toMatchObject({ records: [], rejectedEdits: [], waitingEditCount: 0 });
});

describe('a rejection', () => {
  test('rolls the edit back', async () => {
    const app = await updateHomeWithResponse(INVALID_AREA);

    expect(app.current.records).toEqual([{ ...HOME, isWaiting: false }]);
  });

  test('keeps the input and the field errors across a restart', async () => {
    const app = await updateHomeWithResponse(INVALID_AREA);

    const { current } = await app.relaunch();

    expect(current.rejectedEdits).toMatchObject([
      { recordId: HOME.id, input: { areaM2: 5 }, error: { fields: { areaM2: 'too_small' } } },
    ]);
  });

  test("of an update spares the record's later edits", async () => {
    const response = createDeferred();
    const app = await updateHomeWithResponse(response.promise);
    await app.runAction(({ homes }) => homes.upload(HOME.id, 'cover', TEST_PHOTO));

    await app.runAction(() => response.resolve(INVALID_AREA));

    expect(app.getSentEdits()).toContain('PUT /homes/home-1/cover');
  });

  test('is dropped when the user deletes its record', async () => {
    const app = await updateHomeWithResponse(INVALID_AREA);

    await app.runAction(({ homes }) => homes.remove(HOME.id));

    expect(app.current.rejectedEdits).toEqual([]);
  });

  test('of a delete shows the record again', async () => {
    const app = await launchApp();
    app.server.on('DELETE /homes/:id', refuse(409, 'conflict'));

    await app.runAction(({ homes }) => homes.remove(HOME.id));

    expect(app.current).toMatchObject({ records: [HOME], rejectedEdits: [{ kind: 'remove' }] });
  });

  test('of the edits of a home that another phone deleted is reported once', async () => {
    const app = await launchApp();
    await app.setOnline(false);
    await app.runAction(({ homes }) => homes.update(HOME.id, { rooms: 4 }));
    await app.runAction(({ homes }) => homes.update(HOME.id, { areaM2: 90 }));
    app.server.homes.clear();

    await app.setOnline(true);

    expect(app.current).toMatchObject({ records: [], rejectedEdits: [{ error: { status: 410 } }] });
  });
});

describe('a rejected create', () => {
  let app;

  beforeEach(async () => {
    const createHome = jest.fn(({ body }) => body).mockReturnValueOnce(INVALID_AREA);
    const server = createHomesServer()
      .on('POST /homes', createHome)
      .on('PATCH /homes/home-2', NEW_HOME)
      .on('PUT /homes/:id/cover', NEW_HOME);
    app = await launchApp({ server, isOnline: false });
    await app.runAction(async ({ homes, billsOfNewHome }) => {
      await homes.create(NEW_HOME);
      await homes.update(NEW_HOME.id, { rooms: 2 });
      await homes.upload(NEW_HOME.id, 'cover', TEST_PHOTO);
      await billsOfNewHome.create(BILL);
      await homes.update(HOME.id, { rooms: 4 });
    });
    await app.setOnline(true);
  });

  test('drops its dependent edits and no others', () => {
    expect(app.getSentEdits()).toEqual(['POST /homes', 'PATCH /homes/home-1']);
  });

  test('offers its input with the later updates merged', () => {
    expect(app.current.rejectedEdits).toMatchObject([{ input: { ...NEW_HOME, rooms: 2 } }]);
  });

  test.each([
    ['keeps an updated field that the correction omits', {}, [{ body: { rooms: 2 } }]],
    ['drops an updated field that the correction sets', { rooms: 5 }, []],
  ])('%s', async (_name, correction, expectedRequests) => {
    await app.runAction(({ homes }) => homes.create({ ...NEW_HOME, ...correction }));

    expect(app.server.getRequests('PATCH /homes/home-2')).toMatchObject(expectedRequests);
  });

  test('sends its photo and its children once it is corrected', async () => {
    await app.runAction(({ homes }) => homes.create({ ...NEW_HOME, areaM2: 70 }));

    expect(app.server.getRequests('(PUT|POST) /homes/home-2/.*')).toMatchObject([
      { body: { file: TEST_PHOTO } },
      { body: BILL },
    ]);
    expect(app.current.rejectedEdits).toEqual([]);
  });
});

describe('an expired session', () => {
  let app;

  beforeEach(async () => {
    app = await launchApp();
    const unauthorized = refuse(401, 'unauthorized');
    app.server
      .on('POST /homes', ({ token, body }) => (token === 'access-1' ? unauthorized : body))
      .on('POST /auth/refresh', unauthorized);
    await app.runAction(({ homes }) => homes.create(NEW_HOME));
    await advanceTime(120_000);
  });

  test('pauses the queue', () => {
    expect(app.current.session).toMatchObject({ userId: null, endReason: 'expired' });
    expect(app.getSentEdits()).toHaveLength(1);
  });

  test('resumes for the same user', async () => {
    app = await app.relaunch();

    await app.signIn(TEST_USER);

    expect(app.server.getRequests('POST /homes')[1]).toMatchObject({ body: NEW_HOME });
  });

  test('neither shows nor sends its edits for another user', async () => {
    await app.signIn(OTHER_USER);

    expect(app.current).toMatchObject({ records: [HOME], waitingEditCount: 0 });
    expect(app.getSentEdits()).toHaveLength(1);
  });
});
