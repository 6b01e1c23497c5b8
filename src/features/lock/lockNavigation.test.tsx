import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  advanceTime,
  createFakeServices,
  pressButton,
  renderApp,
  TEST_TOKENS,
  TEST_USER,
} from '@test/index';
import { createSignInServer, VALID_CODE } from '@test/signIn';

import { LOCK_KEY } from './useLockSetting';

async function signIn({ biometricLock = null, enrollment = 'face' } = {}) {
  const user = { ...TEST_USER, biometricLock };
  const server = createSignInServer()
    .on('POST /auth/verify', { ...TEST_TOKENS, user })
    .on('GET /me', user);
  const services = createFakeServices({ server, isSignedIn: false });
  services.biometrics.getEnrollment.mockResolvedValue(enrollment);
  await renderApp(`/code?method=email&identifier=${user.email}`, { services });
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), VALID_CODE);
  await advanceTime(100);
  return { server, services };
}

async function launchLockedApp(initialUrl, enrollment = 'face') {
  const services = createFakeServices({ server: createSignInServer() });
  await services.secureStore.setItem(LOCK_KEY, 'enabled');
  services.biometrics.getEnrollment.mockResolvedValue(enrollment);
  services.biometrics.authenticate.mockResolvedValueOnce(
    enrollment === 'none' ? 'unavailable' : 'cancelled',
  );
  return renderApp(initialUrl, { services });
}

test.each([
  [{ biometricLock: null }, true],
  [{ biometricLock: true }, true],
  [{ biometricLock: false }, false],
  [{ enrollment: 'none' }, false],
])('a sign-in with %j offers the lock: %s', async (options, expected) => {
  await signIn(options);

  expect(screen.queryByText('Turn on the lock') !== null).toBe(expected);
});

test.each([
  ['Turn on the lock', true],
  ['Not now', false],
])('"%s" is saved in the account', async (label, biometricLock) => {
  const { server } = await signIn();

  await pressButton(label);

  expect(server.getRequests('PATCH /me')).toMatchObject([{ body: { biometricLock } }]);
});

test('a restored session does not offer the lock', async () => {
  const server = createSignInServer().on('GET /me', { ...TEST_USER, biometricLock: null });

  await renderApp('/profile', { server });

  expect(await screen.findByText(TEST_USER.email)).toBeVisible();
});

test('a deep link opens only after the unlock', async () => {
  await launchLockedApp('/profile');
  expect(screen.queryByText(TEST_USER.email)).toBeNull();

  await pressButton('Unlock');

  expect(await screen.findByText(TEST_USER.email)).toBeVisible();
});

test('a link that arrives while locked opens only after the unlock', async () => {
  await launchLockedApp('/');
  act(() => router.navigate('/sources'));
  expect(screen.queryByText('Agenzia Entrate - OMI')).toBeNull();

  await pressButton('Unlock');

  expect(await screen.findByText('Agenzia Entrate - OMI')).toBeVisible();
});

test.each([
  ['none', null],
  ['face', 'enabled'],
])(
  'signing out while locked with enrollment %s leaves the setting %s',
  async (enrollment, expected) => {
    const { services } = await launchLockedApp('/', enrollment);
    await pressButton('Sign out');

    await pressButton('Sign out on this phone');

    expect(screen).toHavePathname('/welcome');
    expect(await services.secureStore.getItem(LOCK_KEY)).toBe(expected);
  },
);
