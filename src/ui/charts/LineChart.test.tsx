import { fireEvent, render, screen } from '@testing-library/react-native';

import { layOutChart, tapChart } from '@test/charts';

import { LineChart } from './LineChart';

jest.useFakeTimers();

const points = [
  { time: 0, value: 100, label: 'January' },
  { time: 1, value: 120, label: 'February' },
  { time: 2, value: 150, label: 'March' },
];

function renderChart(props) {
  render(
    <LineChart
      label="Value"
      points={points}
      timeTicks={[]}
      formatValue={(value) => `€${value}`}
      formatAxisValue={String}
      {...props}
    />,
  );
  return layOutChart('Value');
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

test('a screen reader gets every series, with a dash for a missing value', async () => {
  const extraSeries = [
    { label: 'Debt', color: 'red', values: [60, 50, 40] },
    { label: 'Equity', color: 'green', values: [40, 70, null] },
  ];

  const chart = await renderChart({ extraSeries });

  expect(chart).toHaveAccessibilityValue({ text: 'March: Value €150, Debt €40, Equity —' });
});
