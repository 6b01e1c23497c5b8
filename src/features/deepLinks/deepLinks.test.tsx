import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { LOCK_KEY } from '@/features/lock/useLockSetting';
import { changeAppState } from '@test/appState';
import { buildChat, buildMessage } from '@test/chatFixtures';
import { advanceTime, createFakeServices, pressButton, renderApp, TEST_USER } from '@test/index';
import { createSignInServer, VALID_CODE } from '@test/signIn';

const THREAD_URL = 'soglia://chats/thread-1';

beforeEach(() => {
  AppState.currentState = 'active';
});

async function launchApp({ url, tapHref, isSignedIn = true, isLocked = false } = {}) {
  const server = createSignInServer()
    .on('GET /chats/:id', buildChat({ unreadCount: 1, readSequenceNumber: 0 }))
    .on('GET /chats/:id/messages', { items: [buildMessage(1)], nextCursor: null })
    .on('POST /chats/:id/read', null)
    .on('POST /alerts/:id/read', null);
  const services = createFakeServices({ server, isSignedIn });
  if (isLocked) await services.secureStore.setItem(LOCK_KEY, 'enabled');
  services.biometrics.authenticate.mockResolvedValueOnce('cancelled');
  if (url) services.links.emitUrl(url);
  if (tapHref) services.notifications.emitTap(tapHref);
  await renderApp('/', { services });
  await advanceTime(100);
  return { server, services };
}

async function openUrl({ links }, url) {
  act(() => links.emitUrl(url));
  await advanceTime(100);
}

test.each([{ url: THREAD_URL }, { tapHref: '/chats/thread-1' }])(
  'a cold start with %j opens the thread above the inbox',
  async (options) => {
    await launchApp(options);
    expect(screen).toHavePathname('/chats/thread-1');

    await pressButton('Back');

    expect(screen).toHavePathname('/chats');
  },
);

test('a nested link goes back through its record to its tab', async () => {
  const { services } = await launchApp();
  await openUrl(services, `${THREAD_URL}/sale`);
  expect(screen).toHavePathname('/chats/thread-1/sale');

  act(() => router.back());
  expect(screen).toHavePathname('/chats/thread-1');
  act(() => router.back());
  expect(screen).toHavePathname('/chats');
});

test('a link keeps the text typed on the open screen', async () => {
  const { services } = await launchApp({ url: THREAD_URL });
  fireEvent.changeText(screen.getByPlaceholderText(/message/i), 'Buongiorno');

  await openUrl(services, 'soglia://sources');
  expect(screen).toHavePathname('/sources');
  act(() => router.back());

  expect(screen.getByDisplayValue('Buongiorno')).toBeOnTheScreen();
});

test('a link to a tab closes the screens above the tabs', async () => {
  const { services } = await launchApp({ url: 'soglia://sources' });

  await openUrl(services, 'soglia://profile');

  expect(screen).toHavePathname('/profile');
  expect(router.canDismiss()).toBe(false);
});

test('a link that is opened signed out resumes after sign-in', async () => {
  const { services } = await launchApp({ url: THREAD_URL, isSignedIn: false });
  expect(screen).toHavePathname('/welcome');

  act(() => router.push(`/code?method=email&identifier=${TEST_USER.email}`));
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), VALID_CODE);
  await advanceTime(100);
  await pressButton('Not now');
  await advanceTime(100);

  expect(screen).toHavePathname('/chats/thread-1');
  expect(services.backgroundTask.register).toHaveBeenCalled();
});

test('a legal page opens signed out', async () => {
  await launchApp({ url: 'soglia://legal/terms', isSignedIn: false });

  expect(screen).toHavePathname('/legal/terms');
});

test('a locked cold start requests nothing of the thread until the unlock', async () => {
  const { server } = await launchApp({ url: THREAD_URL, isLocked: true });
  expect(server.getRequests('.* /chats/thread-1.*')).toEqual([]);

  await pressButton('Unlock');
  await advanceTime(100);

  expect(await screen.findByText('Text 1')).toBeVisible();
});

test('a locked warm start marks the thread read only after the unlock', async () => {
  const { server, services } = await launchApp({ isLocked: true });
  await pressButton('Unlock');
  services.biometrics.authenticate.mockResolvedValueOnce('cancelled');
  await changeAppState('background', 'active');

  await openUrl(services, THREAD_URL);
  expect(server.getRequests('.* /chats/thread-1.*')).toEqual([]);
  await pressButton('Unlock');
  await advanceTime(100);

  expect(server.getRequests('POST /chats/:id/read')).toHaveLength(1);
});

test("a tap on an alert's notification marks the alert read after the unlock", async () => {
  const { server } = await launchApp({ tapHref: '/sources?alertId=alert-1', isLocked: true });
  expect(server.getRequests('POST /alerts/:id/read')).toEqual([]);

  await pressButton('Unlock');
  await advanceTime(100);

  expect(screen).toHavePathnameWithParams('/sources');
  expect(server.getRequests('POST /alerts/alert-1/read')).toHaveLength(1);
});

test('an unknown link reaches the not-found screen, which goes back to Homes', async () => {
  await launchApp({ url: 'soglia://no/such/screen' });
  expect(screen).toHaveSegments(['+not-found']);

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});
