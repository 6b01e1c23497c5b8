import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const PROMPT = { message: 'Unlock', cancelLabel: 'Cancel' };

test.each([
  ['a match', 'authenticated', async () => ({ success: true })],
  ['a cancellation', 'cancelled', async () => ({ success: false, error: 'user_cancel' })],
  ['an unavailable sensor', 'failed', async () => ({ success: false, error: 'not_available' })],
  ['an exception', 'failed', () => Promise.reject(new Error('No activity'))],
])('%s gives "%s"', async (_name, expectedResult, showPrompt) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockImplementation(showPrompt);

  expect(await deviceBiometrics.authenticate(PROMPT)).toBe(expectedResult);
});

test('a phone without a passcode gives "unavailable"', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceBiometrics.authenticate(PROMPT)).toBe('unavailable');
});
