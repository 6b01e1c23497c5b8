import { TAX_RATES } from '@test/taxFixtures';

import { computePurchaseCosts, estimateAgencyFee } from './purchaseCosts';

const PURCHASE = {
  price: 300_000,
  loanAmount: 240_000,
  isFirstHome: true,
  cadastralIncome: 900,
  fees: 4000,
};

function computeCosts(overrides = {}) {
  return computePurchaseCosts({ ...PURCHASE, ...overrides }, TAX_RATES);
}

test('a first home of €300,000 with a €240,000 loan needs €66,779', () => {
  expect(computeCosts()).toMatchObject({
    downPayment: 60_000,
    registrationTax: 2079,
    fixedTaxes: 100,
    loanTax: 600,
    cashToClose: 66_779,
    minCashToClose: 66_779,
  });
});

test.each([{ isFirstHome: false }, { isLuxury: true }])('%o pays the full rates', (overrides) => {
  expect(computeCosts(overrides)).toMatchObject({ registrationTax: 10_206, loanTax: 4800 });
});

test('the registration tax is at least €1,000', () => {
  expect(computeCosts({ cadastralIncome: 400 })).toMatchObject({
    registrationTax: 1000,
    isMinimumTax: true,
  });
});

test('a cadastral value above the price is not used', () => {
  expect(computeCosts({ cadastralIncome: 5000 }).taxBase).toBe(300_000);
});

test('an unknown cadastral income spans the minimum tax to the tax on the price', () => {
  expect(computeCosts({ cadastralIncome: null })).toMatchObject({
    minCashToClose: 65_700,
    cashToClose: 70_700,
  });
});

test('a purchase without a loan has no loan tax and one deed', () => {
  expect(computeCosts({ loanAmount: 0, fees: null })).toMatchObject({
    loanTax: 0,
    fees: 2700,
    cashToClose: 304_879,
  });
});

test.each([
  [null, 4500],
  [0, 0],
])('fees of %p count as %p', (fees, expected) => {
  expect(computeCosts({ fees }).fees).toBe(expected);
});

test('a loan above the price does not offset the costs', () => {
  expect(computeCosts({ loanAmount: 320_000 })).toMatchObject({
    downPayment: 0,
    cashToClose: 6979,
  });
});

test('the agency fee includes VAT', () => {
  expect(estimateAgencyFee(300_000, TAX_RATES.agency)).toBe(10_980);
});
