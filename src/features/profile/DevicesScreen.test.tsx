import { screen } from '@testing-library/react-native';

import { createFakeServer, failNetwork, pressButton, refuse, renderScreen } from '@test/index';

import { DevicesScreen } from './DevicesScreen';

function createDevicesServer(signOutResponse = null) {
  const times = {
    createdAt: '2026-03-01T10:00:00Z',
    lastSeenAt: new Date(Date.now() - 3 * 3_600_000).toISOString(),
  };
  let items = [
    { id: 'new', name: 'iPhone 17', isCurrent: true, ...times },
    { id: 'old', name: 'Pixel 8', isCurrent: false, ...times },
  ];
  return createFakeServer()
    .on('GET /me/devices', () => ({ items }))
    .on('DELETE /me/devices/:id', ({ params }) => {
      items = items.filter(({ id }) => id !== params.id);
      return signOutResponse;
    });
}

async function signOutOtherDevice(server) {
  await renderScreen(<DevicesScreen />, { server });
  await pressButton('Sign out Pixel 8');
  await pressButton('Sign out device');
}

test('another device shows its last use', async () => {
  await renderScreen(<DevicesScreen />, { server: createDevicesServer() });

  expect(screen.getByText(/Last used 3 hours ago/)).toBeOnTheScreen();
});

test.each([
  [204, null],
  [404, refuse(404, 'not_found')],
])('a sign-out answered with %d removes the device', async (_status, response) => {
  await signOutOtherDevice(createDevicesServer(response));

  expect(screen.getByText('No other devices')).toBeOnTheScreen();
});

test('a failed sign-out is reported', async () => {
  await signOutOtherDevice(createDevicesServer().on('DELETE /me/devices/:id', failNetwork()));

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Soglia/);
});

test('a failed load offers a retry', async () => {
  await renderScreen(<DevicesScreen />, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
