import sum from 'lodash/sum';

import { buildHome } from '@test/homeFixtures';
import { TAX_RATES } from '@test/taxFixtures';

import { estimateImu } from './imu';

const LUXURY_MAIN_RESIDENCE = { isMainResidence: true, cadastralCategory: 'A/1' };

function buildSecondHome(fields = {}) {
  return buildHome({ cadastralIncomeEur: 900, isMainResidence: false, ...fields });
}

function estimateFor2026(fields = {}) {
  return estimateImu(buildSecondHome(fields), 2026, TAX_RATES.imu);
}

test.each([
  ['a second home', {}, 1723.68],
  ['half of a second home', { ownershipSharePct: 50 }, 861.84],
  ['a luxury second home', { cadastralCategory: 'A/1' }, 1723.68],
  ['a luxury main residence', LUXURY_MAIN_RESIDENCE, 707.2],
  [
    'half a year of a luxury main residence',
    { ...LUXURY_MAIN_RESIDENCE, purchaseDate: '2026-07-01' },
    353.6,
  ],
  ['a tax below the credit', { ...LUXURY_MAIN_RESIDENCE, cadastralIncomeEur: 100 }, 0],
])('computes the amount for %s', (_description, fields, expectedAmount) => {
  expect(estimateFor2026(fields).amount).toBe(expectedAmount);
});

test.each([
  ['exempt', { isMainResidence: true, cadastralCategory: 'A/2' }],
  ['exempt', { isMainResidence: true, cadastralIncomeEur: null, zone: null }],
  ['incomplete', { cadastralIncomeEur: null }],
  ['incomplete', { isMainResidence: null }],
  ['notOwned', { purchaseDate: '2026-12-20' }],
  ['noLocalRate', { zone: null }],
  ['noLocalRate', { zone: { cityId: 'F205' } }],
])('the status is %s for %j', (expectedStatus, fields) => {
  expect(estimateFor2026(fields)).toEqual({ status: expectedStatus });
});

test.each([
  ['2019-06-20', 12],
  ['2026-03-16', 10],
  ['2026-03-17', 9],
  ['2026-04-16', 9],
  ['2026-04-17', 8],
  ['2026-02-16', 10],
])('a purchase on %s is taxed for %i months', (purchaseDate, expectedMonthCount) => {
  expect(Object.keys(estimateFor2026({ purchaseDate }).amountsByMonth)).toHaveLength(
    expectedMonthCount,
  );
});

test('the monthly amounts sum to the yearly amount', () => {
  const { amount, amountsByMonth } = estimateFor2026({ cadastralIncomeEur: 777.77 });

  expect(sum(Object.values(amountsByMonth))).toBeCloseTo(amount, 6);
});

test.each([
  [2024, 2025],
  [2026, 2025],
  [2027, 2027],
])('the year %i uses the rate of %i', (year, expectedRateYear) => {
  const [rate] = TAX_RATES.imu.municipalRates;
  const rules = { ...TAX_RATES.imu, municipalRates: [{ ...rate, year: 2027 }, rate] };

  expect(estimateImu(buildSecondHome(), year, rules).rateYear).toBe(expectedRateYear);
});

test('there is no amount before the rules have loaded', () => {
  expect(estimateImu(buildSecondHome(), 2026, undefined)).toEqual({ status: 'rulesUnavailable' });
});
