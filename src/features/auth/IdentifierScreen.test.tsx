import { fireEvent, screen } from '@testing-library/react-native';

import { failNetwork, pressButton, refuse, renderScreen, TEST_USER } from '@test/index';
import { createSignInServer } from '@test/signIn';

import { IdentifierScreen } from './IdentifierScreen';

async function submitEmail(email, response) {
  const server = createSignInServer();
  if (response) server.on('POST /auth/code', response);
  await renderScreen(<IdentifierScreen method="email" />, { server, isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
  return server;
}

test('the code is requested in the language of the app', async () => {
  const server = await submitEmail(TEST_USER.email);

  expect(server.getRequests('POST /auth/code')[0].body).toEqual({
    email: TEST_USER.email,
    language: 'en',
  });
});

test('the code screen receives the normalized identifier', async () => {
  await submitEmail('Giulia@Example.com');

  expect(screen).toHavePathname('/code');
  expect(screen).toHaveSearchParams(expect.objectContaining({ identifier: TEST_USER.email }));
});

test('an empty field is reported without a request', async () => {
  const server = await submitEmail(' ');

  expect(screen.getByRole('alert')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/code')).toEqual([]);
});

test('an invalid address is reported at its field', async () => {
  await submitEmail(
    'giulia@',
    refuse(422, 'validation_failed', { fields: { email: 'invalid_email' } }),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a full address/);
});

test('a network failure keeps the address for a retry', async () => {
  const server = await submitEmail(TEST_USER.email, failNetwork());

  await pressButton('Try again');

  expect(server.getRequests('POST /auth/code')[1].body.email).toBe(TEST_USER.email);
});

test.each([
  ['too_many_codes', 20, /in 1 minute\./],
  ['too_many_codes', 901, /in 16 minutes\./],
  ['too_many_codes', 3590, /in 1 hour\./],
  ['sign_in_locked', 86_000, /in 24 hours\./],
])('%s with Retry-After %i states the delay', async (errorCode, retryAfterSeconds, expected) => {
  await submitEmail(TEST_USER.email, refuse(429, errorCode, { retryAfterSeconds }));

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
});

test('an earlier code can be entered after the hourly limit', async () => {
  await submitEmail(TEST_USER.email, refuse(429, 'too_many_codes', { retryAfterSeconds: 900 }));

  await pressButton('I already have a code');

  expect(screen).toHavePathname('/code');
});
