import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { advanceTime, failNetwork, pressButton, refuse, renderApp, TEST_USER } from '@test/index';
import { createSignInServer, VALID_CODE } from '@test/signIn';

const PHONE = '+393331234567';

function createAccountServer() {
  const user = { ...TEST_USER, language: 'en' };
  return createSignInServer()
    .on('GET /me', () => user)
    .on('PATCH /me', ({ body }) => Object.assign(user, body))
    .on('POST /auth/code', { identifier: PHONE, expiresInSeconds: 600 })
    .on('POST /me/identifiers', ({ body }) => Object.assign(user, { phone: body.phone }));
}

async function saveName(server, name) {
  await renderApp('/profile', { server });
  await pressButton(/Add your name/);
  fireEvent.changeText(screen.getByLabelText('Display name'), name);
  await pressButton('Save');
}

async function addPhone(server) {
  await renderApp('/profile', { server });
  await pressButton(/Add a mobile number/);
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '333 1234567');
  await pressButton('Send code');
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), VALID_CODE);
  await advanceTime(100);
}

test('a saved name is shown in the profile', async () => {
  await saveName(createAccountServer(), ' Giulia Rossi ');

  expect(screen.getByRole('button', { name: /Giulia Rossi/ })).toBeOnTheScreen();
});

test('a failed save is reported and keeps the typed name', async () => {
  await saveName(createAccountServer().on('PATCH /me', failNetwork()), 'Giulia');

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Soglia/);
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Giulia');
});

test('a verified number is shown in the profile', async () => {
  await addPhone(createAccountServer());

  expect(screen).toHavePathname('/profile');
  expect(screen.getByText('+39 333 123 4567')).toBeOnTheScreen();
});

test('the number of another account is refused with the reason', async () => {
  await addPhone(createAccountServer().on('POST /me/identifiers', refuse(409, 'identifier_taken')));

  expect(screen.getByRole('alert')).toHaveTextContent(/another Soglia account/);
});

test('the sources screen carries the OMI citation', async () => {
  await renderApp('/profile');

  await pressButton('Data sources and licences');

  expect(screen.getByText('Agenzia Entrate - OMI')).toBeOnTheScreen();
});

test('the selected language is saved in the account', async () => {
  const { server } = await renderApp('/profile', { server: createAccountServer() });
  await pressButton(/Language/);

  await userEvent.press(screen.getByRole('radio', { name: 'Italiano' }));
  await advanceTime(100);

  expect(server.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'it' } }]);
});
