import { buildBill } from '@test/billFixtures';

import { suggestPeriod } from './periods';

const TODAY = '2026-06-10';

test.each([
  ['2026-01-01', '2026-01-31', '2026-02-01', '2026-02-28'],
  ['2026-01-01', '2026-02-28', '2026-03-01', '2026-04-30'],
  ['2026-01-15', '2026-03-14', '2026-03-15', '2026-05-14'],
  ['2025-01-01', '2025-12-31', '2026-01-01', '2026-12-31'],
  ['2026-03-01', '2026-03-10', '2026-03-11', '2026-03-20'],
])('%s to %s is followed by %s to %s', (periodStart, periodEnd, expectedStart, expectedEnd) => {
  const olderBill = buildBill({ periodStart: '2024-01-01', periodEnd: '2024-01-31' });
  const bills = [buildBill({ periodStart, periodEnd }), olderBill];

  expect(suggestPeriod(bills, 'gas', TODAY)).toEqual({
    periodStart: expectedStart,
    periodEnd: expectedEnd,
  });
});

test.each([
  ['of another category', { category: 'water' }],
  ['a credit note', { isCreditNote: true }],
  ['still running', { periodEnd: '2026-12-31' }],
])('the current month is suggested when the only bill is %s', (_description, fields) => {
  expect(suggestPeriod([buildBill(fields)], 'gas', TODAY)).toEqual({
    periodStart: '2026-06-01',
    periodEnd: '2026-06-30',
  });
});
