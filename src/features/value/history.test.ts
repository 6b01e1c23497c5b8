import { createFormatter } from '@/format';

import { buildTimeTicks, selectPeriod } from './history';

function selectDates(dates, semester, yearCount) {
  const history = dates.map((date) => ({ date }));
  return selectPeriod(history, semester, yearCount).map((point) => point.date);
}

test('one year starts at the same semester a year earlier', () => {
  const dates = ['2024-12-31', '2025-06-30', '2025-12-31', '2026-06-30', '2027-01-08'];

  expect(selectDates(dates, '2026-1', 1)).toEqual(dates.slice(1));
});

test('a period starts with the value in force on its first day', () => {
  const dates = ['2025-03-15', '2025-10-15', '2026-03-15', '2027-03-15'];

  expect(selectDates(dates, '2026-2', 1)).toEqual(dates.slice(1));
});

test('a period longer than the history has every point', () => {
  const dates = ['2026-06-30', '2027-01-08'];

  expect(selectDates(dates, '2026-1', 10)).toEqual(dates);
});

test.each([
  ['2025-06-30', ['Jul 2025', 'Jan 2026', 'Jul 2026', 'Jan 2027']],
  ['2021-06-30', ['2022', '2023', '2024', '2025', '2026', '2027']],
  ['2016-06-30', ['2018', '2020', '2022', '2024', '2026']],
])('the axis from %s to January 2027 reads %j', (startDate, expected) => {
  const ticks = buildTimeTicks(startDate, '2027-01-08', createFormatter('en'));

  expect(ticks.map((tick) => tick.label)).toEqual(expected);
});
