import { act, render, screen } from '@testing-library/react-native';

import { CountUp } from './CountUp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a screen reader gets the final value from the start', () => {
  render(<CountUp initialValue={100} value={200} format={String} />);

  expect(screen.getByText('100')).toHaveAccessibleName('200');
});

test('the figure settles exactly on a changed value', async () => {
  render(<CountUp value={100} format={String} />);

  screen.rerender(<CountUp value={250} format={String} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText('250')).toBeOnTheScreen();
});
