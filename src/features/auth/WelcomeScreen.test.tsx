import { screen } from '@testing-library/react-native';

import { failNetwork, pressButton, renderScreen } from '@test/index';
import { createSignInServer } from '@test/signIn';

import { WelcomeScreen } from './WelcomeScreen';

function renderWelcomeScreen(server) {
  return renderScreen(<WelcomeScreen />, { server, isSignedIn: false });
}

test.each([
  [true, 1],
  [false, 0],
])('phone sign-in set to %s shows %i phone buttons', async (phone, expectedCount) => {
  await renderWelcomeScreen(createSignInServer().on('GET /auth/methods', { email: true, phone }));

  expect(screen.queryAllByRole('button', { name: 'Continue with phone' })).toHaveLength(
    expectedCount,
  );
});

test('a retry loads the sign-in methods after a network failure', async () => {
  const server = createSignInServer().on('GET /auth/methods', failNetwork());
  await renderWelcomeScreen(server);
  server.on('GET /auth/methods', { email: true, phone: true });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Continue with phone' })).toBeOnTheScreen();
});

test('only a zone with a price has a pill', async () => {
  const items = [
    { name: 'Parioli', medianEurM2: 6200 },
    { name: 'Prati', medianEurM2: null },
  ];

  await renderWelcomeScreen(createSignInServer().on('GET /zones', { items }));

  expect(screen.getByText('Parioli · €6,200/m²')).toBeOnTheScreen();
  expect(screen.queryByText(/Prati/)).not.toBeOnTheScreen();
});
