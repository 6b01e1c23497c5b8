import { renderHook } from '@testing-library/react-native';

import { advanceTime } from '@test/index';

import { useFactorReveal } from './useFactorReveal';

jest.useFakeTimers();

beforeEach(() => {
  jest
    .spyOn(jest.requireMock('react-native-reanimated'), 'useReducedMotion')
    .mockReturnValue(false);
});

test('factors that arrive together are revealed one at a time', async () => {
  const { result } = renderHook(() => useFactorReveal(3, true));

  await advanceTime(600);

  expect(result.current).toEqual({ revealedCount: 1, isRevealing: true });
});

test.each([true, false])('the reveal ends only with a result: hasResult %s', async (hasResult) => {
  const { result } = renderHook(() => useFactorReveal(1, hasResult));

  await advanceTime(600);
  await advanceTime(5000);

  expect(result.current).toEqual({ revealedCount: 1, isRevealing: !hasResult });
});
