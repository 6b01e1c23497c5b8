import { renderHook } from '@testing-library/react-native';

import '@/i18n';

import { createClientError } from './errors';
import { useErrorMessage } from './useErrorMessage';

const GENERIC_MESSAGE = 'Something went wrong. Try again.';

test.each([
  ['a known code', createClientError('timeout'), 'Soglia is taking too long to answer. Try again.'],
  ['an unknown code', createClientError('code_of_a_later_server'), GENERIC_MESSAGE],
  ['an exception', new Error('Disk is full'), GENERIC_MESSAGE],
])('%s has a message for users', (_name, error, expectedMessage) => {
  const { result } = renderHook(useErrorMessage);

  expect(result.current(error)).toBe(expectedMessage);
});
