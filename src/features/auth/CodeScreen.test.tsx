import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createDeferred,
  failNetwork,
  pressButton,
  refuse,
  renderScreen,
  TEST_USER,
} from '@test/index';
import { createSignInServer, VALID_CODE } from '@test/signIn';

import { CodeScreen } from './CodeScreen';

const getCodeField = () => screen.getByLabelText('Six-digit code');
const queryResendButton = () => screen.queryByRole('button', { name: /Send a new code/ });

function renderCodeScreen(server = createSignInServer()) {
  return renderScreen(<CodeScreen method="email" identifier={TEST_USER.email} />, { server });
}

async function enterCode(code) {
  fireEvent.changeText(getCodeField(), code);
  await advanceTime(100);
}

test('the sixth digit submits the code', async () => {
  const { server } = await renderCodeScreen();

  await enterCode(VALID_CODE.slice(0, 5));
  await enterCode(VALID_CODE);

  expect(server.getBodies('POST /auth/verify')).toEqual([
    { email: TEST_USER.email, code: VALID_CODE, deviceName: 'Test phone' },
  ]);
});

test('input during verification starts no second attempt', async () => {
  const server = createSignInServer().on('POST /auth/verify', createDeferred().promise);
  await renderCodeScreen(server);

  await enterCode(VALID_CODE);
  await enterCode('111111');

  expect(server.getRequests('POST /auth/verify')).toHaveLength(1);
});

test('a wrong code is reported and cleared', async () => {
  await renderCodeScreen();

  await enterCode('111111');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
  expect(getCodeField()).toHaveDisplayValue('');
});

test.each([
  [400, 'code_expired', /has expired/],
  [429, 'too_many_attempts', /Too many tries/],
])('%i %s offers a new code without the countdown', async (status, errorCode, expectedMessage) => {
  await renderCodeScreen(createSignInServer().on('POST /auth/verify', refuse(status, errorCode)));

  await enterCode(VALID_CODE);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(queryResendButton()).toBeEnabled();
});

test('a network failure keeps the code for a retry', async () => {
  const server = createSignInServer().on('POST /auth/verify', failNetwork());
  await renderCodeScreen(server);
  await enterCode(VALID_CODE);

  await pressButton('Try again');

  const sentCodes = server.getRequests('POST /auth/verify').map(({ body }) => body.code);
  expect(sentCodes).toEqual([VALID_CODE, VALID_CODE]);
});

test('resending is offered after 30 seconds', async () => {
  await renderCodeScreen();
  await advanceTime(29_000);
  expect(queryResendButton()).not.toBeOnTheScreen();

  await advanceTime(1000);

  expect(queryResendButton()).toBeEnabled();
});

test('the countdown includes time during which the app was suspended', async () => {
  await renderCodeScreen();

  jest.setSystemTime(Date.now() + 60_000);
  await advanceTime(1000);

  expect(queryResendButton()).toBeEnabled();
});

test('resending confirms the new code and restarts the countdown', async () => {
  await renderCodeScreen();
  await advanceTime(30_000);

  await pressButton(/Send a new code/);

  expect(screen.getByText(/New code sent/)).toBeOnTheScreen();
  expect(queryResendButton()).not.toBeOnTheScreen();
});

test('an Italian number is shown in groups', async () => {
  await renderScreen(<CodeScreen method="phone" identifier="+393331234567" />);

  expect(screen.getByText('+39 333 123 4567')).toBeOnTheScreen();
});
