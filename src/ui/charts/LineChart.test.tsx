import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { LineChart } from './LineChart';

jest.useFakeTimers();

const points = [
  { time: 0, value: 100, label: 'January' },
  { time: 1, value: 120, label: 'February' },
  { time: 2, value: 150, label: 'March' },
];

async function renderChart() {
  render(
    <LineChart
      label="Value"
      points={points}
      timeTicks={[]}
      formatValue={(value) => `€${value}`}
      formatAxisValue={String}
    />,
  );
  const chart = screen.getByRole('adjustable', { name: 'Value' });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  // GestureDetector installs updated callbacks in setImmediate.
  await act(() => jest.runOnlyPendingTimersAsync());
  return chart;
}

function tapChart(x) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [{ state: State.ACTIVE, x }]),
  );
}

test('a tap shows the date and value of the nearest point', async () => {
  await renderChart();

  await tapChart(170);

  expect(screen.getByText('February')).toBeOnTheScreen();
  expect(screen.getByText('€120')).toBeOnTheScreen();
});

test('a second tap on a point hides its tooltip', async () => {
  await renderChart();

  await tapChart(170);
  await tapChart(170);

  expect(screen.queryByText('February')).not.toBeOnTheScreen();
});

test.each([
  [[], 'March: €150'],
  [['decrement'], 'February: €120'],
  [['increment'], 'March: €150'],
  [['decrement', 'decrement', 'decrement'], 'January: €100'],
])('after the actions %j a screen reader gets "%s"', async (actionNames, expected) => {
  const chart = await renderChart();

  for (const actionName of actionNames) {
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });
  }

  expect(chart).toHaveAccessibilityValue({ text: expected });
});
