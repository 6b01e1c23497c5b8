import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Gives the chart called `name` a width of 300 points, and returns it. Requires fake timers. */
export async function layOutChart(name) {
  const chart = screen.getByRole('adjustable', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  // GestureDetector installs updated callbacks in setImmediate.
  await act(() => jest.runOnlyPendingTimersAsync());
  return chart;
}

export function tapChart(x) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]),
  );
}
