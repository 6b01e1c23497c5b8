import { buildHome, buildMortgage, buildUncoveredHome, buildValuation } from '@test/homeFixtures';

import { getYearChangeRatio, summarizePortfolio } from './portfolio';

const TODAY = '2027-01-10';

function buildNewMortgage(principal) {
  return buildMortgage({ principal, startDate: TODAY });
}

function buildValuedHome(value, valueYearAgo = null) {
  return buildHome({ valuation: buildValuation({ value }), valueYearAgo });
}

function buildHomeWithHistory(valuesByDate) {
  return buildHome({
    valueHistory: Object.entries(valuesByDate).map(([date, value]) => ({ date, value })),
  });
}

test('a portfolio without homes has no figures', () => {
  expect(summarizePortfolio([], TODAY)).toEqual({
    homeCount: 0,
    valuedCount: 0,
    totalValue: null,
    debtCount: 0,
    totalDebt: null,
    equityCount: 0,
    totalEquity: null,
    yearChange: null,
    trendValues: [],
  });
});

test('the total covers the valued homes only', () => {
  const portfolio = summarizePortfolio([buildValuedHome(300_000), buildUncoveredHome()], TODAY);

  expect(portfolio).toMatchObject({ totalValue: 300_000, valuedCount: 1, homeCount: 2 });
});

test('the total is unknown when no home has a valuation', () => {
  expect(summarizePortfolio([buildUncoveredHome()], TODAY).totalValue).toBeNull();
});

test('the 12-month change nets gains against losses', () => {
  const homes = [buildValuedHome(300_000, 280_000), buildValuedHome(200_000, 225_000)];

  expect(summarizePortfolio(homes, TODAY).yearChange).toBe(-5000);
});

test('the 12-month change is unknown when a valued home has no earlier value', () => {
  const homes = [buildValuedHome(300_000, 280_000), buildValuedHome(200_000, null)];

  expect(summarizePortfolio(homes, TODAY).yearChange).toBeNull();
});

test('the trend starts when every valued home has a history', () => {
  const homes = [
    buildHomeWithHistory({ '2025-06-30': 100, '2025-12-31': 110, '2026-06-30': 120 }),
    buildHomeWithHistory({ '2025-12-31': 50, '2026-06-30': 55 }),
    buildUncoveredHome(),
  ];

  expect(summarizePortfolio(homes, TODAY).trendValues).toEqual([160, 175]);
});

test('valuations in one month are one point of the trend', () => {
  const home = buildHomeWithHistory({ '2026-06-30': 100, '2027-01-08': 101, '2027-01-09': 102 });

  expect(summarizePortfolio([home], TODAY).trendValues).toEqual([100, 102]);
});

test('the change ratio is relative to the earlier value', () => {
  expect(getYearChangeRatio(buildValuedHome(270_000, 250_000))).toBeCloseTo(0.08, 6);
});

test('a home without a valuation adds to the debt but not to the equity', () => {
  const homes = [
    { ...buildValuedHome(300_000), mortgage: buildNewMortgage(200_000) },
    buildUncoveredHome({ mortgage: buildNewMortgage(50_000) }),
  ];

  expect(summarizePortfolio(homes, TODAY)).toMatchObject({
    totalValue: 300_000,
    totalDebt: 250_000,
    totalEquity: 100_000,
    equityCount: 1,
  });
});

test('equity may be negative', () => {
  const home = { ...buildValuedHome(180_000), mortgage: buildNewMortgage(200_000) };

  expect(summarizePortfolio([home], TODAY).totalEquity).toBe(-20_000);
});

test('a home declared free of mortgage is all equity', () => {
  expect(summarizePortfolio([buildHome({ hasNoMortgage: true })], TODAY)).toMatchObject({
    totalDebt: 0,
    totalEquity: 296_000,
  });
});

test('debt and equity are unknown until the mortgage question is answered', () => {
  expect(summarizePortfolio([buildHome()], TODAY)).toMatchObject({
    totalDebt: null,
    totalEquity: null,
  });
});
