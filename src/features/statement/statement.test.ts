import * as fastCheck from 'fast-check';
import sumBy from 'lodash/sumBy';

import { buildBill } from '@test/billFixtures';
import { buildEntry } from '@test/entryFixtures';
import { buildHome, buildMortgage } from '@test/homeFixtures';
import { TAX_RATES } from '@test/taxFixtures';

import { createStatement, findDefaultMonth } from './statement';

const SECOND_HOME = { isMainResidence: false, cadastralIncomeEur: 900 };
const RENT = buildEntry({
  category: 'rent',
  amount: 950,
  date: '2026-01-31',
  recurrence: 'monthly',
});

function buildStatement({ home = {}, bills = [], entries = [], today = '2027-01-10' } = {}) {
  return createStatement({ home: buildHome(home), bills, entries, imuRules: TAX_RATES.imu, today });
}

function listCosts(statement, months) {
  return months.map((month) => statement.getMonthStatement(month).costCents);
}

test('a bill is spread across the turn of the year', () => {
  const bills = [buildBill({ amount: 100, periodStart: '2025-12-01', periodEnd: '2026-02-28' })];

  expect(listCosts(buildStatement({ bills }), ['2025-12', '2026-01', '2026-02'])).toEqual([
    3445, 3444, 3111,
  ]);
});

test('a month without data is null and a bill of €0 is zero', () => {
  const statement = buildStatement({ bills: [buildBill({ amount: 0 })] });

  expect(listCosts(statement, ['2026-02', '2026-03'])).toEqual([null, 0]);
});

test('a credit note is refund income and does not lower its category', () => {
  const bills = [buildBill(), buildBill({ amount: 19.99, isCreditNote: true })];

  expect(buildStatement({ bills }).getMonthStatement('2026-03')).toMatchObject({
    incomeTotals: [{ category: 'refund', cents: 1999 }],
    costTotals: [{ category: 'gas', cents: 9000 }],
    netCents: -7001,
  });
});

test('only the interest of an instalment is a cost', () => {
  const statement = buildStatement({
    home: { mortgage: buildMortgage({ startDate: '2026-01-31' }) },
  });

  expect(listCosts(statement, ['2026-01', '2026-02', '2026-03'])).toEqual([null, 50_000, 49_888]);
});

test('a prepayment is not a cost and lowers later interest', () => {
  const prepayments = [{ id: 'prepayment-1', date: '2026-02-28', amount: 20_000, keeps: 'term' }];
  const mortgage = buildMortgage({ startDate: '2026-01-31', prepayments });

  expect(listCosts(buildStatement({ home: { mortgage } }), ['2026-02', '2026-03'])).toEqual([
    50_000, 44_888,
  ]);
});

test('a year nets its income against its costs', () => {
  const statement = buildStatement({ bills: [buildBill()], entries: [RENT, buildEntry()] });

  expect(statement.getYearStatement(2026)).toMatchObject({
    incomeCents: 1_140_000,
    costCents: 21_000,
    netCents: 1_119_000,
  });
});

test('the current month counts in full and no later month counts', () => {
  const statement = buildStatement({
    home: { ...SECOND_HOME, mortgage: buildMortgage() },
    bills: [buildBill({ periodStart: '2027-01-01', periodEnd: '2027-12-31' })],
    entries: [RENT],
  });

  const lines = statement.getYearStatement(2027).months.flatMap((month) => month.lines);
  expect(lines.map(({ month, category }) => `${month} ${category}`)).toEqual([
    '2027-01 rent',
    '2027-01 mortgage_interest',
    '2027-01 imu',
    '2027-01 gas',
  ]);
});

test.each([
  ['a whole year', { purchaseDate: '2020-05-01' }, 2026, 172_368],
  ['the year of purchase', { purchaseDate: '2026-07-01' }, 2026, 86_184],
  ['a year before the oldest known rate', { purchaseDate: '2020-05-01' }, 2024, null],
  ['a past year without a purchase date or a record', {}, 2026, null],
  ['a main residence', { isMainResidence: true }, 2027, null],
])('estimates the IMU of %s', (_name, fields, year, expectedCents) => {
  const statement = buildStatement({ home: { ...SECOND_HOME, ...fields } });

  expect(statement.getYearStatement(year).costCents).toBe(expectedCents);
});

test('the years run from the current one back to the first record', () => {
  const entries = [buildEntry({ date: '2025-06-01' }), buildEntry({ date: '2030-01-01' })];

  expect(buildStatement({ entries }).years).toEqual([2027, 2026, 2025]);
});

test.each([
  ['no data', {}, '2027-01'],
  ['an old bill', { bills: [buildBill()] }, '2026-03'],
  ['only scheduled lines this month', { entries: [RENT] }, '2026-12'],
  [
    'a one-off entry this month',
    { entries: [RENT, buildEntry({ date: '2027-01-04' })] },
    '2027-01',
  ],
])('finds the default month with %s', (_name, sources, expectedMonth) => {
  expect(findDefaultMonth(buildStatement(sources))).toBe(expectedMonth);
});

test('the years of 5,000 bills add up to their amounts', () => {
  const formatDay = (dayIndex) =>
    new Date(Date.UTC(2015, 0, 1 + dayIndex)).toISOString().slice(0, 10);
  const samples = fastCheck.sample(
    fastCheck.record({
      cents: fastCheck.nat(500_000),
      dayIndex: fastCheck.nat(3650),
      dayCount: fastCheck.nat(400),
    }),
    { seed: 2026, numRuns: 5000 },
  );
  const bills = samples.map(({ cents, dayIndex, dayCount }) =>
    buildBill({
      amount: cents / 100,
      periodStart: formatDay(dayIndex),
      periodEnd: formatDay(dayIndex + dayCount),
    }),
  );

  const { years, getYearStatement } = buildStatement({ bills });

  expect(sumBy(years, (year) => getYearStatement(year).costCents)).toBe(sumBy(samples, 'cents'));
});

test('interest, IMU and recurring entries end with the sale', () => {
  const home = { ...SECOND_HOME, mortgage: buildMortgage(), soldOn: '2026-06-30' };
  const statement = buildStatement({ home, entries: [RENT] });

  expect(statement.getMonthStatement('2026-06').lines).toHaveLength(3);
  expect(statement.getMonthStatement('2026-07').lines).toEqual([]);
});
