import { fireEvent, render } from '@testing-library/react-native';
import { useState } from 'react';

import { layOutChart, tapChart } from '@test/charts';

import { BarChart } from './BarChart';

jest.useFakeTimers();

const BARS = [
  { label: 'January', axisLabel: 'J', segments: [{ value: 60 }, { value: 30 }] },
  { label: 'February', axisLabel: 'F', segments: null },
  { label: 'March', axisLabel: 'M', segments: [] },
];

function CostsChart() {
  const [selectedIndex, setSelectedIndex] = useState(2);
  return (
    <BarChart
      label="Costs"
      bars={BARS}
      selectedIndex={selectedIndex}
      onSelect={setSelectedIndex}
      formatValue={(value) => `€${value}`}
    />
  );
}

test('a tap selects the bar under the finger', async () => {
  render(<CostsChart />);
  const chart = await layOutChart('Costs');

  await tapChart(99);

  expect(chart).toHaveAccessibilityValue({ text: 'January: €90' });
});

test.each([
  ['decrement', 'February: no data'],
  ['increment', 'March: €0'],
])('after the action %s on the last bar a screen reader gets "%s"', async (actionName, text) => {
  render(<CostsChart />);
  const chart = await layOutChart('Costs');

  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName } });

  expect(chart).toHaveAccessibilityValue({ text });
});
