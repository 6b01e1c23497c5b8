import { screen, userEvent } from '@testing-library/react-native';

import { LockProvider } from '@/features/lock';
import { Button } from '@/ui';
import { createHomesServer, HOME, homeCollection } from '@test/dataLayer';
import {
  createFakeServer,
  failNetwork,
  pressButton,
  refuse,
  renderScreen,
  TEST_USER,
} from '@test/index';

import { ProfileScreen } from './ProfileScreen';

const PROFILE_SCREEN = (
  <LockProvider>
    <ProfileScreen />
  </LockProvider>
);

function EditableProfileScreen() {
  const { update } = homeCollection.useActions();
  return (
    <>
      <Button label="Edit a home" onPress={() => update(HOME.id, { areaM2: 90 })} />
      {PROFILE_SCREEN}
    </>
  );
}

test('the identifier of the account is shown', async () => {
  await renderScreen(PROFILE_SCREEN);

  expect(await screen.findByText(TEST_USER.email)).toBeOnTheScreen();
});

test('the selected language applies at once', async () => {
  await renderScreen(PROFILE_SCREEN);
  await pressButton(/Language/);

  await userEvent.press(screen.getByRole('radio', { name: 'Italiano' }));

  expect(await screen.findByText('Profilo')).toBeOnTheScreen();
});

test('the selected theme is shown in its row', async () => {
  await renderScreen(PROFILE_SCREEN);
  await pressButton(/Theme/);

  await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(await screen.findByRole('button', { name: /Theme/ })).toHaveTextContent(/Dark/);
});

test('the email switch saves the preference', async () => {
  const user = { ...TEST_USER, unreadMessageEmails: true };
  const server = createFakeServer()
    .on('GET /me', () => user)
    .on('PATCH /me', ({ body }) => Object.assign(user, body));
  await renderScreen(PROFILE_SCREEN, { server });

  await userEvent.press(screen.getByRole('switch', { name: /Message emails/ }));

  expect(screen.getByRole('switch', { name: /Message emails/ })).not.toBeChecked();
  expect(user.unreadMessageEmails).toBe(false);
});

test('the email switch reverts after a failed save', async () => {
  const server = createFakeServer()
    .on('GET /me', { ...TEST_USER, unreadMessageEmails: true })
    .on('PATCH /me', failNetwork());
  await renderScreen(PROFILE_SCREEN, { server });

  await userEvent.press(screen.getByRole('switch', { name: /Message emails/ }));

  expect(await screen.findByText(/can’t reach Soglia/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: /Message emails/ })).toBeChecked();
});

test.each([
  ['queued', false],
  ['rejected', true],
])('signing out warns about a %s edit', async (_editStatus, isOnline) => {
  const server = createHomesServer().on('PATCH /homes/:id', refuse(422, 'validation_failed'));
  await renderScreen(<EditableProfileScreen />, { server, isOnline });
  await pressButton('Edit a home');

  await pressButton('Sign out');

  expect(screen.getByText(/1 change hasn’t been saved/)).toBeOnTheScreen();
});

test('a failed sign-out is reported', async () => {
  const { services } = await renderScreen(PROFILE_SCREEN);
  jest
    .spyOn(services.secureStore, 'removeItem')
    .mockRejectedValue(new Error('Keychain is locked.'));
  await pressButton('Sign out');

  await pressButton('Sign out on this phone');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t sign you out/);
});
