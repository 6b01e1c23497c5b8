import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createFakeServices,
  pressButton,
  refuse,
  renderApp,
  TEST_USER,
} from '@test/index';
import { createSignInServer, VALID_CODE } from '@test/signIn';

function renderSignedOutApp(initialUrl) {
  return renderApp(initialUrl, { server: createSignInServer(), isSignedIn: false });
}

test.each(['/', '/profile', '/code'])(
  '%s redirects to /welcome when signed out',
  async (initialUrl) => {
    await renderSignedOutApp(initialUrl);

    expect(screen).toHavePathname('/welcome');
  },
);

test('/welcome redirects to / when signed in', async () => {
  await renderApp('/welcome', { server: createSignInServer() });

  expect(screen).toHavePathname('/');
});

test('a valid code opens the signed-in routes', async () => {
  await renderSignedOutApp(`/code?method=email&identifier=${TEST_USER.email}`);

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), VALID_CODE);
  await advanceTime(100);

  expect(screen).toHavePathname('/');
});

test('a revoked session returns to /welcome with an explanation', async () => {
  const server = createSignInServer()
    .on('GET /me', refuse(401, 'unauthorized'))
    .on('POST /auth/refresh', refuse(401, 'unauthorized'));

  await renderApp('/profile', { server });

  expect(screen).toHavePathname('/welcome');
  expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
});

test('signing out returns to /welcome without an explanation', async () => {
  await renderApp('/profile', { server: createSignInServer() });
  await pressButton('Sign out');

  await pressButton('Sign out on this phone');

  expect(screen).toHavePathname('/welcome');
  expect(screen.queryByText(/Your session has ended/)).not.toBeOnTheScreen();
});

test.each([
  ['/legal/terms', 'Estimates are a guide'],
  ['/legal/privacy', 'Sign-in codes'],
])('%s needs no session', async (initialUrl, expectedHeading) => {
  await renderSignedOutApp(initialUrl);

  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

test('an unknown link leads back to the start', async () => {
  await renderSignedOutApp('/unknown');

  await pressButton('Go to sign-in');

  expect(screen).toHavePathname('/welcome');
});

test('a signed-in screen shows the offline strip without a connection', async () => {
  await renderApp('/profile', { isOnline: false });

  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('the app starts on retry after a storage failure', async () => {
  const services = createFakeServices();
  jest
    .spyOn(services.secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked.'));
  await renderApp('/profile', { services });
  expect(screen.getByText(/can’t open its data/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(await screen.findByText(TEST_USER.email)).toBeOnTheScreen();
});

test('a render error shows the crash screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();

  await renderApp('/welcome', {
    server: createSignInServer().on('GET /zones', { items: null }),
    isSignedIn: false,
  });

  expect(await screen.findByText(/Soglia ran into a problem/)).toBeOnTheScreen();
  consoleError.mockRestore();
});
