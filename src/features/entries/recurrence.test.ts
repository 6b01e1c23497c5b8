import { listOccurrences } from './recurrence';

test.each([
  ['a one-off entry in its year', '2026-03-05', null, null, 2026, ['2026-03-05']],
  ['a one-off entry in another year', '2026-03-05', null, null, 2027, []],
  [
    'a month end',
    '2026-01-31',
    'monthly',
    '2026-04-30',
    2026,
    ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30'],
  ],
  ['an end date before the due day', '2026-01-15', 'monthly', '2026-02-14', 2026, ['2026-01-15']],
  [
    'a quarter that crosses a year',
    '2024-11-30',
    'quarterly',
    null,
    2026,
    ['2026-02-28', '2026-05-30', '2026-08-30', '2026-11-30'],
  ],
  ['a half-year', '2025-12-16', 'semiannual', null, 2026, ['2026-06-16', '2026-12-16']],
  ['a leap day in a common year', '2024-02-29', 'yearly', null, 2026, ['2026-02-28']],
  ['a leap day in a leap year', '2024-02-29', 'yearly', null, 2028, ['2028-02-29']],
  ['a year before the first date', '2026-01-01', 'monthly', null, 2025, []],
])('lists the occurrences of %s', (_name, date, recurrence, endDate, year, expectedDates) => {
  expect(listOccurrences({ date, recurrence, endDate }, year)).toEqual(expectedDates);
});
