import { buildBill } from '@test/billFixtures';

import {
  buildCostSeries,
  buildUnitSeries,
  getDailyAverage,
  getUnitCost,
  getYearChange,
  sumMonths,
} from './series';

const MARCH = ['2026-03'];
const EARLIER_MARCH = { periodStart: '2025-03-01', periodEnd: '2025-03-31' };

test('a month without a bill is null, and one with a free bill is zero', () => {
  const series = buildCostSeries([buildBill({ amount: 0 })]);

  expect(sumMonths([series], ['2026-02'])).toBeNull();
  expect(sumMonths([series], MARCH)).toBe(0);
});

test('a credit note is neither cost nor consumption', () => {
  const bills = [buildBill(), buildBill({ isCreditNote: true, consumption: 5, unit: 'Smc' })];

  expect(sumMonths([buildCostSeries(bills)], MARCH)).toBe(9000);
  expect(buildUnitSeries(bills)).toEqual([]);
});

test('different units are never added up', () => {
  const bills = ['Smc', 'm³', 'Smc'].map((unit) => buildBill({ consumption: 30, unit }));

  const totals = buildUnitSeries(bills).map(({ unit, consumption }) => [
    unit,
    sumMonths([consumption], MARCH),
  ]);

  expect(Object.fromEntries(totals)).toEqual({ Smc: 60, 'm³': 30 });
});

test('consumption is spread by days', () => {
  const bill = buildBill({ periodStart: '2026-02-01', consumption: 118, unit: 'Smc' });

  const [{ consumption }] = buildUnitSeries([bill]);

  expect(sumMonths([consumption], MARCH)).toBe(62);
});

test.each([
  [60, 150],
  [0, null],
])(
  'the unit cost of €90 for %d Smc ignores bills without a consumption',
  (consumption, expectedCents) => {
    const [series] = buildUnitSeries([buildBill({ consumption, unit: 'Smc' }), buildBill()]);

    expect(getUnitCost(series, MARCH)).toBe(expectedCents);
  },
);

test('a day that two bills cover counts once', () => {
  const bills = [buildBill({ amount: 50 }), buildBill({ amount: 12, periodEnd: '2026-03-10' })];

  expect(getDailyAverage(buildCostSeries(bills), MARCH)).toBe(200);
});

test('the yearly change compares only the months billed in both years', () => {
  const series = buildCostSeries([
    buildBill({ amount: 100, ...EARLIER_MARCH }),
    buildBill({ amount: 110 }),
    buildBill({ periodStart: '2026-04-01', periodEnd: '2026-04-30' }),
  ]);

  expect(getYearChange([series], ['2026-03', '2026-04'])).toBeCloseTo(0.1);
  expect(getYearChange([series], ['2026-04'])).toBeNull();
});

test('a partly billed month is not a saving', () => {
  const series = buildCostSeries([
    buildBill({ amount: 62, ...EARLIER_MARCH }),
    buildBill({ amount: 28, periodEnd: '2026-03-14' }),
  ]);

  expect(getYearChange([series], MARCH)).toBe(0);
});
