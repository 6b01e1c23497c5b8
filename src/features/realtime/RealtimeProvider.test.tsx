import { act } from '@testing-library/react-native';

import { useGetAccountQuery } from '@/api';
import { useHomes } from '@/features/homes';
import {
  advanceTime,
  createFakeServer,
  refuse,
  renderScreen,
  TEST_TOKENS,
  TEST_USER,
} from '@test/index';

import { RealtimeProvider } from './RealtimeProvider';

function Subscriber() {
  useGetAccountQuery();
  useHomes();
  return null;
}

async function renderProvider() {
  const server = createFakeServer().on('GET /homes', { items: [], nextCursor: null });
  const { services } = await renderScreen(
    <RealtimeProvider>
      <Subscriber />
    </RealtimeProvider>,
    { server },
  );
  const { socketFactory } = services;
  const initialRequestCount = server.getRequests().length;
  return {
    server,
    socketFactory,
    getAuth: () => act(() => socketFactory.connect.mock.calls[0][0].getAuth()),
    getRefetchedPaths: () =>
      server
        .getRequests()
        .slice(initialRequestCount)
        .map(({ path }) => path),
    async emitEvent(eventName, payload) {
      act(() => socketFactory.emit(eventName, payload));
      await advanceTime(100);
    },
  };
}

test('the socket authenticates with the access token', async () => {
  const { getAuth } = await renderProvider();

  expect(await getAuth()).toEqual({ token: TEST_TOKENS.accessToken });
});

test.each([
  ['accounts', ['/me']],
  ['homes', ['/homes']],
  ['unknown', []],
])('invalidating %s refetches %j', async (tag, expectedPaths) => {
  const { emitEvent, getRefetchedPaths } = await renderProvider();

  await emitEvent('invalidate', { tags: [tag] });

  expect(getRefetchedPaths()).toEqual(expectedPaths);
});

test('the first connection refetches nothing', async () => {
  const { emitEvent, getRefetchedPaths } = await renderProvider();

  await emitEvent('connect');

  expect(getRefetchedPaths()).toEqual([]);
});

test('a reconnection refetches queries and collections', async () => {
  const { emitEvent, getRefetchedPaths } = await renderProvider();

  await emitEvent('disconnect');
  await emitEvent('connect');

  expect(getRefetchedPaths().sort()).toEqual(['/homes', '/me']);
});

test('a refused socket retries with a refreshed token', async () => {
  const { server, emitEvent, getAuth } = await renderProvider();
  server
    .on('GET /me', ({ token }) => (token === 'access-2' ? TEST_USER : refuse(401, 'unauthorized')))
    .on('POST /auth/refresh', { accessToken: 'access-2', refreshToken: 'refresh-2' });

  await emitEvent('connect_error');

  expect(await getAuth()).toEqual({ token: 'access-2' });
});

test('a revoked session closes its socket', async () => {
  const { server, socketFactory, emitEvent, getAuth } = await renderProvider();
  server.on('.*', refuse(401, 'unauthorized'));
  expect(socketFactory.getOpenCount()).toBe(1);

  await emitEvent('disconnect');
  await getAuth();
  await advanceTime(100);

  expect(socketFactory.getOpenCount()).toBe(0);
});
