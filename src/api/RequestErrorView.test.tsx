import { screen } from '@testing-library/react-native';

import { renderScreen } from '@test/index';
import { pressButton } from '@test/press';

import { createClientError } from './errors';
import { RequestErrorView } from './RequestErrorView';

test('a network error shows the offline state, which can retry', async () => {
  const onRetry = jest.fn();
  const error = createClientError('network_error');
  await renderScreen(<RequestErrorView title="Load failed" error={error} onRetry={onRetry} />);

  await pressButton('Try again');

  expect(screen.getByRole('heading')).toHaveTextContent('No connection');
  expect(onRetry).toHaveBeenCalledTimes(1);
});

test('a server error shows its title and request id', async () => {
  const error = { ...createClientError('unexpected_error'), status: 500, requestId: 'a1b2' };
  await renderScreen(<RequestErrorView title="Load failed" error={error} onRetry={jest.fn()} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Load failed');
  expect(screen.getByText('Reference: a1b2')).toBeOnTheScreen();
});
