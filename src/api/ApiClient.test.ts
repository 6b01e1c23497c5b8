import { setImmediate as flushPromises } from 'node:timers/promises';

import {
  createDeferred,
  createFakeServer,
  failNetwork,
  refuse,
  respondAsProxy,
  TEST_USER,
} from '@test/fakeServer';
import { createFakeServices } from '@test/fakeServices';

import { ApiClient, SESSION_KEY } from './ApiClient';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const OTHER_TOKENS = { accessToken: 'other-access', refreshToken: 'other-refresh' };
const UNAUTHORIZED = refuse(401, 'unauthorized');
const REQUEST = { url: '/me' };

let server, services, client;

beforeEach(async () => {
  server = createFakeServer()
    .on('.*', ({ token }) => (token === 'access-1' ? UNAUTHORIZED : TEST_USER))
    .on('POST /auth/refresh', NEW_TOKENS);
  services = createFakeServices({ server });
  client = new ApiClient(services);
  await client.restoreSession();
});

async function readStoredTokens() {
  return JSON.parse(await services.secureStore.getItem(SESSION_KEY))?.tokens ?? null;
}

function getSentTokens(route) {
  return server.getRequests(route).map(({ token }) => token);
}

async function switchAccount() {
  await flushPromises();
  await client.endSession();
  await client.startSession('other-user', OTHER_TOKENS);
}

test('concurrent 401s share one refresh and then succeed', async () => {
  const results = await Promise.all([client.send(REQUEST), client.send(REQUEST)]);

  expect(results).toEqual([{ data: TEST_USER }, { data: TEST_USER }]);
  expect(getSentTokens('POST /auth/refresh')).toEqual(['refresh-1']);
});

test('a 401 that arrives after the refresh reuses its tokens', async () => {
  const lateResponse = createDeferred();
  server.on('GET /slow', ({ token }) => (token === 'access-1' ? lateResponse.promise : {}));
  const slowResult = client.send({ url: '/slow' });
  await client.send(REQUEST);

  lateResponse.resolve(UNAUTHORIZED);

  expect(await slowResult).toEqual({ data: {} });
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens are stored', async () => {
  await client.send(REQUEST);

  expect(await readStoredTokens()).toEqual(NEW_TOKENS);
});

test('a refresh succeeds although the secure store fails', async () => {
  jest.spyOn(services.secureStore, 'setItem').mockRejectedValue(new Error('Keychain is locked'));

  expect(await client.send(REQUEST)).toEqual({ data: TEST_USER });
});

test('a refused refresh removes the tokens', async () => {
  server.on('POST /auth/refresh', UNAUTHORIZED);

  const { error } = await client.send(REQUEST);

  expect(error.code).toBe('refresh_refused');
  expect(await readStoredTokens()).toBeNull();
});

test.each([
  ['a network error', failNetwork()],
  ['a 503', refuse(503, 'service_unavailable')],
  ["a proxy's 401", respondAsProxy(401)],
])('the session survives a refresh that gets %s', async (_name, response) => {
  server.on('POST /auth/refresh', response);
  await client.send(REQUEST);

  server.on('POST /auth/refresh', NEW_TOKENS);
  await client.send(REQUEST);

  expect(getSentTokens('GET /me').at(-1)).toBe('access-2');
});

test('a late response does not reach the next account', async () => {
  const lateResponse = createDeferred();
  server.on('GET /me', lateResponse.promise);
  const result = client.send(REQUEST);
  await switchAccount();

  lateResponse.resolve(TEST_USER);

  expect(await result).toEqual({ error: expect.objectContaining({ code: 'session_changed' }) });
});

test.each([
  ['successful', NEW_TOKENS],
  ['refused', UNAUTHORIZED],
])("a late %s refresh leaves the next account's tokens", async (_name, response) => {
  const lateResponse = createDeferred();
  server.on('POST /auth/refresh', lateResponse.promise);
  const result = client.send(REQUEST);
  await switchAccount();

  lateResponse.resolve(response);
  await result;

  expect(await readStoredTokens()).toEqual(OTHER_TOKENS);
  expect(getSentTokens('GET /me')).not.toContain(OTHER_TOKENS.accessToken);
});

test('sign-out revokes a session whose access token has expired', async () => {
  await client.endSession();
  await flushPromises();

  expect(getSentTokens('POST /auth/sign-out')).toEqual(['access-1', 'access-2']);
  expect(await readStoredTokens()).toBeNull();
});
