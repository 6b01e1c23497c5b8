import { buildHome, buildUncoveredHome, buildValuation } from '@test/homeFixtures';

import { getYearChangeRatio, summarizePortfolio } from './portfolio';

function buildValuedHome(value, valueYearAgo = null) {
  return buildHome({ valuation: buildValuation({ value }), valueYearAgo });
}

function buildHomeWithHistory(valuesByDate) {
  return buildHome({
    valueHistory: Object.entries(valuesByDate).map(([date, value]) => ({ date, value })),
  });
}

test('a portfolio without homes has no figures', () => {
  expect(summarizePortfolio([])).toEqual({
    homeCount: 0,
    valuedCount: 0,
    totalValue: null,
    yearChange: null,
    trendValues: [],
  });
});

test('the total covers the valued homes only', () => {
  const portfolio = summarizePortfolio([buildValuedHome(300_000), buildUncoveredHome()]);

  expect(portfolio).toMatchObject({ totalValue: 300_000, valuedCount: 1, homeCount: 2 });
});

test('the total is unknown when no home has a valuation', () => {
  expect(summarizePortfolio([buildUncoveredHome()]).totalValue).toBeNull();
});

test('the 12-month change nets gains against losses', () => {
  const homes = [buildValuedHome(300_000, 280_000), buildValuedHome(200_000, 225_000)];

  expect(summarizePortfolio(homes).yearChange).toBe(-5000);
});

test('the 12-month change is unknown when a valued home has no earlier value', () => {
  const homes = [buildValuedHome(300_000, 280_000), buildValuedHome(200_000, null)];

  expect(summarizePortfolio(homes).yearChange).toBeNull();
});

test('the trend starts when every valued home has a history', () => {
  const homes = [
    buildHomeWithHistory({ '2025-06-30': 100, '2025-12-31': 110, '2026-06-30': 120 }),
    buildHomeWithHistory({ '2025-12-31': 50, '2026-06-30': 55 }),
    buildUncoveredHome(),
  ];

  expect(summarizePortfolio(homes).trendValues).toEqual([160, 175]);
});

test('valuations in one month are one point of the trend', () => {
  const home = buildHomeWithHistory({ '2026-06-30': 100, '2027-01-08': 101, '2027-01-09': 102 });

  expect(summarizePortfolio([home]).trendValues).toEqual([100, 102]);
});

test('the change ratio is relative to the earlier value', () => {
  expect(getYearChangeRatio(buildValuedHome(270_000, 250_000))).toBeCloseTo(0.08, 6);
});
