import { addMonths } from '@/format';
import { buildMortgage } from '@test/homeFixtures';

import { getDebt, getEquity, getLoanStatus } from './loanStatus';

const { startDate: START_DATE } = buildMortgage();

function getStatusAfter(monthCount, overrides = {}) {
  return getLoanStatus(buildMortgage(overrides), addMonths(START_DATE, monthCount));
}

function buildPrepayments(monthCount, amount, keeps) {
  return {
    prepayments: [{ id: 'event-1', date: addMonths(START_DATE, monthCount), amount, keeps }],
  };
}

function buildRateChanges(monthCount, annualRatePct) {
  return {
    rateChanges: [{ id: 'event-2', date: addMonths(START_DATE, monthCount), annualRatePct }],
  };
}

test.each([
  [-2, 200_000],
  [0, 200_000],
  [1, 199_551.58],
  [12, 194_544.32],
  [60, 171_010.95],
  [120, 137_336.79],
  [299, 946.06],
  [300, 0],
  [312, 0],
])('after %d months the balance is €%d', (monthCount, expected) => {
  expect(getStatusAfter(monthCount).balance).toBeCloseTo(expected, 2);
});

test('a loan at 0% is repaid in equal parts', () => {
  const status = getStatusAfter(60, { principal: 120_000, annualRatePct: 0, termMonths: 240 });

  expect(status).toMatchObject({
    balance: 90_000,
    nextInstalment: { amount: 500 },
    paymentsLeft: 180,
  });
});

test.each([
  ['2026-02-27', 200_000],
  ['2026-02-28', 199_551.58],
  ['2026-03-30', 199_551.58],
  ['2026-03-31', 199_102.03],
])('on %s a loan that started on 31 January has €%d left', (date, expected) => {
  const mortgage = buildMortgage({ startDate: '2026-01-31' });

  expect(getDebt({ mortgage }, date)).toBeCloseTo(expected, 2);
});

test('a rate change recomputes the payment over the remaining term', () => {
  const status = getStatusAfter(24, buildRateChanges(12, 4.5));

  expect(status.nextInstalment.amount).toBeCloseTo(1105.84, 2);
  expect(status.balance).toBeCloseTo(189_934.45, 2);
});

test.each([
  ['term', 837.5, 240],
  ['payment', 948.42, 204],
])('a prepayment that keeps the %s leaves €%d for %d months', (keeps, payment, paymentsLeft) => {
  const status = getStatusAfter(60, buildPrepayments(60, 20_000, keeps));

  expect(status.balance).toBeCloseTo(151_010.95, 2);
  expect(status.nextInstalment.amount).toBeCloseTo(payment, 2);
  expect(status.paymentsLeft).toBe(paymentsLeft);
});

test('a rate change keeps the term that a prepayment shortened', () => {
  const events = { ...buildPrepayments(60, 20_000, 'payment'), ...buildRateChanges(72, 5) };

  expect(getStatusAfter(60, events).paymentsLeft).toBe(204);
});

test.each([171_010.95, 180_000])('a prepayment of €%d ends the loan', (amount) => {
  const status = getStatusAfter(60, buildPrepayments(60, amount, 'payment'));

  expect(status).toMatchObject({ balance: 0, nextInstalment: null, endDate: '2027-01-08' });
});

test('events before the start date are ignored', () => {
  const events = { ...buildPrepayments(-1, 20_000, 'term'), ...buildRateChanges(-1, 5) };

  expect(getStatusAfter(12, events)).toEqual(getStatusAfter(12));
});

test.each([
  ['the value minus the debt', { value: 300_000 }, buildMortgage(), 100_000],
  ['negative when the debt is larger', { value: 150_000 }, buildMortgage(), -50_000],
  ['the value without a mortgage', { value: 300_000 }, null, 300_000],
  ['null without a valuation', null, buildMortgage(), null],
])('equity is %s', (_name, valuation, mortgage, expected) => {
  expect(getEquity({ valuation, mortgage }, START_DATE)).toBe(expected);
});
