import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { pagedApi } from '@/api';
import { SESSION_KEY } from '@/api/ApiClient';
import { LOCK_KEY } from '@/features/lock/useLockSetting';
import { runWithStore, useSession } from '@/store';
import { preferencesChanged } from '@/store/preferencesSlice';
import { Button } from '@/ui';
import { buildChat, buildEventMessage, buildMessage } from '@test/chatFixtures';
import {
  advanceTime,
  createDeferred,
  createFakeServer,
  createFakeServices,
  failNetwork,
  pressButton,
  refuse,
  renderScreen,
  TEST_USER,
} from '@test/index';

import { BackgroundSchedule } from './BackgroundSchedule';
import { readCursor } from './cursor';
import { runBackgroundRefresh } from './runBackgroundRefresh';
import { SeenActivityTracker } from './SeenActivityTracker';

const VALUE_ALERT = {
  id: 'alert-1',
  kind: 'value',
  read: false,
  payload: { homeId: 'home-1', address: 'Via Appia 1', previousValue: 300_000, value: 315_000 },
};
const PRICE_CUT_ALERT = {
  id: 'alert-2',
  kind: 'favourite',
  read: false,
  listing: buildChat().listing,
  payload: { previousPriceEur: 246_000, priceEur: 236_000 },
};
const UNREAD_CHAT = buildChat({ unreadCount: 1 });

const buildPage = (items) => ({ items, nextCursor: null, unreadCount: items.length });

function createPhone({ alerts = [], chats = [] } = {}) {
  const server = createFakeServer()
    .on('GET /alerts', buildPage(alerts))
    .on('GET /chats', buildPage(chats));
  const services = createFakeServices({ server });
  return { server, services, notifications: services.notifications };
}

function SignedInApp() {
  const { signOut } = useSession();
  pagedApi.useGetAlertFeedInfiniteQuery();
  return (
    <>
      <BackgroundSchedule />
      <SeenActivityTracker />
      <Button label="Sign out" onPress={signOut} />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'background';
});

test('each new alert and thread gets a notification that opens it', async () => {
  const { services, notifications } = createPhone({
    alerts: [VALUE_ALERT, PRICE_CUT_ALERT],
    chats: [UNREAD_CHAT],
  });

  await runBackgroundRefresh(services);

  expect(notifications.getDelivered()).toMatchObject([
    {
      channelId: 'alerts',
      body: 'Via Appia 1 · €315,000',
      href: '/homes/home-1?section=value&alertId=alert-1',
    },
    {
      channelId: 'alerts',
      title: 'Price cut by €10,000',
      href: '/listings/listing-1?alertId=alert-2',
    },
    { channelId: 'chats', title: 'Marco Conti', body: 'Text 1', href: '/chats/thread-1' },
  ]);
});

test('a second run repeats nothing', async () => {
  const { services, notifications } = createPhone({ alerts: [VALUE_ALERT], chats: [UNREAD_CHAT] });

  await runBackgroundRefresh(services);
  await runBackgroundRefresh(services);

  expect(notifications.show).toHaveBeenCalledTimes(2);
});

test("a later event replaces its thread's notification", async () => {
  const { server, services, notifications } = createPhone({ chats: [UNREAD_CHAT] });
  await runBackgroundRefresh(services);
  const lastMessage = buildEventMessage(2, 'visit_proposed');
  server.on('GET /chats', buildPage([{ ...UNREAD_CHAT, lastMessage }]));

  await runBackgroundRefresh(services);

  expect(notifications.getDelivered()).toMatchObject([{ body: 'Visit proposed' }]);
});

test.each([
  ['a read alert', { alerts: [{ ...VALUE_ALERT, read: true }] }],
  ['a read thread', { chats: [buildChat()] }],
  [
    "the user's own message",
    { chats: [{ ...UNREAD_CHAT, lastMessage: buildMessage(2, { senderId: TEST_USER.id }) }] },
  ],
])('%s gets no notification', async (_name, activity) => {
  const { services, notifications } = createPhone(activity);

  await runBackgroundRefresh(services);

  expect(notifications.getDelivered()).toEqual([]);
});

test('a message with a payment warning is not quoted', async () => {
  const lastMessage = buildMessage(1, { warning: 'iban' });
  const { services, notifications } = createPhone({ chats: [{ ...UNREAD_CHAT, lastMessage }] });

  await runBackgroundRefresh(services);

  expect(notifications.getDelivered()).toMatchObject([{ body: 'Open Soglia to see the details.' }]);
});

test('four alerts become one summary in the chosen language', async () => {
  const alerts = ['a', 'b', 'c', 'd'].map((id) => ({ ...VALUE_ALERT, id }));
  const { services, notifications } = createPhone({ alerts });
  await runWithStore(services, async (store) => {
    store.dispatch(preferencesChanged({ language: 'it' }));
  });

  await runBackgroundRefresh(services);

  expect(notifications.getDelivered()).toMatchObject([
    { title: 'Hai 4 nuovi avvisi', href: '/alerts' },
  ]);
});

test('with the lock on, the text holds no figure, name or message', async () => {
  const { services, notifications } = createPhone({
    alerts: [VALUE_ALERT, PRICE_CUT_ALERT],
    chats: [UNREAD_CHAT],
  });
  await services.secureStore.setItem(LOCK_KEY, 'enabled');

  await runBackgroundRefresh(services);

  const body = 'Open Soglia to see the details.';
  expect(notifications.getDelivered()).toMatchObject([
    { title: 'You have 2 new alerts', body, href: '/alerts' },
    { title: 'New activity in a chat', body, href: '/chats/thread-1' },
  ]);
});

test('without permission the task refreshes only the widget', async () => {
  const { server, services, notifications } = createPhone();
  notifications.permission = 'denied';

  await runBackgroundRefresh(services);

  expect(server.getRequests('GET /alerts')).toEqual([]);
  expect(services.marketWidget.showSnapshot).toHaveBeenCalled();
});

test('a failed request delays only its own items', async () => {
  const { server, services, notifications } = createPhone({ chats: [UNREAD_CHAT] });
  server.on('GET /alerts', failNetwork());
  await expect(runBackgroundRefresh(services)).rejects.toBeDefined();
  server.on('GET /alerts', buildPage([VALUE_ALERT]));

  await runBackgroundRefresh(services);

  const channelIds = notifications.show.mock.calls.map(([{ channelId }]) => channelId);
  expect(channelIds).toEqual(['chats', 'alerts']);
});

test('an unreadable secure store keeps the session and the task', async () => {
  const { services, notifications } = createPhone({ alerts: [VALUE_ALERT] });
  jest.spyOn(services.secureStore, 'getItem').mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(runBackgroundRefresh(services)).rejects.toThrow('Keychain locked');

  await runBackgroundRefresh(services);

  expect(notifications.getDelivered()).toHaveLength(1);
  expect(services.backgroundTask.unregister).not.toHaveBeenCalled();
});

test('a revoked session removes the notifications and the task', async () => {
  const { server, services, notifications } = createPhone({ alerts: [VALUE_ALERT] });
  await runBackgroundRefresh(services);
  server.on('.*', refuse(401, 'invalid_token'));

  await expect(runBackgroundRefresh(services)).rejects.toBeDefined();

  expect(notifications.getDelivered()).toEqual([]);
  expect(services.backgroundTask.unregister).toHaveBeenCalled();
});

test('the task and an app that launches during it share one token refresh', async () => {
  const { server, services } = createPhone();
  const refresh = createDeferred();
  const tokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
  server
    .on('GET /alerts', ({ token }) =>
      token === tokens.accessToken ? buildPage([]) : refuse(401, 'token_expired'),
    )
    .on('POST /auth/refresh', () => refresh.promise);
  const task = runBackgroundRefresh(services);
  await renderScreen(<SignedInApp />, { services });

  refresh.resolve(tokens);
  await act(() => task);

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(JSON.parse(await services.secureStore.getItem(SESSION_KEY)).tokens).toEqual(tokens);
});

test.each([
  ['active', 0],
  ['background', 1],
])('an alert that the %s app fetched gets %d notifications', async (appState, expectedCount) => {
  const { services, notifications } = createPhone({ alerts: [VALUE_ALERT] });
  AppState.currentState = appState;
  await renderScreen(<SignedInApp />, { services });
  AppState.currentState = 'background';

  await act(() => runBackgroundRefresh(services));

  expect(notifications.getDelivered()).toHaveLength(expectedCount);
});

test('opening the app removes the delivered notifications', async () => {
  const { services, notifications } = createPhone({ alerts: [VALUE_ALERT] });
  await runBackgroundRefresh(services);
  AppState.currentState = 'active';

  await renderScreen(<SignedInApp />, { services });

  expect(notifications.getDelivered()).toEqual([]);
});

test('signing out during a run leaves no notification, cursor or task', async () => {
  const { server, services, notifications } = createPhone({ alerts: [VALUE_ALERT] });
  await runBackgroundRefresh(services);
  await renderScreen(<SignedInApp />, { services });
  const response = createDeferred();
  server.on('GET /chats', () => response.promise);
  server.on('GET /alerts', buildPage([PRICE_CUT_ALERT]));
  const task = runBackgroundRefresh(services);
  await advanceTime();

  await pressButton('Sign out');
  response.resolve(buildPage([UNREAD_CHAT]));
  await act(() => task);

  expect(notifications.getDelivered()).toEqual([]);
  expect(await readCursor(services.storageProvider, TEST_USER.id)).toEqual([]);
  expect(services.backgroundTask.unregister).toHaveBeenCalled();
});
