import { TAX_RATES } from '@test/taxFixtures';

import { computeBudget } from './budget';
import { listImprovements } from './improvements';

const FINANCES = {
  netIncome: 4000,
  otherDebts: 0,
  savings: 70_800,
  isFirstHome: true,
  annualRatePct: 3,
  termYears: 25,
  paymentToIncomePct: 33,
  loanToValuePct: 80,
};

function getBudget(overrides = {}) {
  return computeBudget({ ...FINANCES, ...overrides }, TAX_RATES);
}

function listImprovementKinds(overrides = {}) {
  return listImprovements({ ...FINANCES, ...overrides }, TAX_RATES).map(({ kind }) => kind);
}

test('savings cover the deposit, taxes and fees', () => {
  // 60,000 + 6,000 registration tax + 100 fixed taxes + 600 loan tax + 4,500 notary
  expect(getBudget({ savings: 71_200 })).toMatchObject({
    price: 300_000,
    loanAmount: 240_000,
    downPayment: 60_000,
    purchaseCosts: 11_200,
    limit: 'deposit',
  });
  expect(getBudget({ savings: 71_199 }).price).toBe(299_000);
});

test('other debts reduce the payment that the income supports', () => {
  const budget = getBudget({ netIncome: 3000, otherDebts: 390 });

  expect(budget).toMatchObject({ maxPayment: 600, loanAmount: 126_525, limit: 'income' });
  expect(budget.payment).toBeCloseTo(600, 1);
});

test('purchase costs bind when the bank lends the whole price', () => {
  expect(getBudget({ savings: 8000, loanToValuePct: 100 })).toMatchObject({
    price: 151_000,
    downPayment: 0,
    limit: 'costs',
  });
});

test('savings below the minimum costs give no budget', () => {
  expect(getBudget({ savings: 3000 })).toMatchObject({ price: 0, payment: 0, limit: 'costs' });
});

test.each([1320, 1319, 5000])('debts of %d a month leave a cash purchase', (otherDebts) => {
  expect(getBudget({ otherDebts })).toMatchObject({
    price: 66_000,
    loanAmount: 0,
    limit: 'income',
  });
});

test('a second home pays higher taxes out of the same savings', () => {
  expect(getBudget({ isFirstHome: false }).price).toBe(216_000);
});

test.each([0, 900, 2500, 9000])('an income of %d never exceeds a cap', (netIncome) => {
  for (const savings of [0, 5000, 20_000, 80_000, 900_000]) {
    const budget = getBudget({ netIncome, savings });

    expect(budget.downPayment + budget.purchaseCosts).toBeLessThanOrEqual(savings);
    expect(budget.payment).toBeLessThanOrEqual(netIncome * 0.33);
    expect(budget.loanAmount).toBeLessThanOrEqual(budget.price * 0.8);
  }
});

test('more income is not suggested when the deposit binds', () => {
  expect(listImprovementKinds({ netIncome: 9000 })).toEqual(['loanToValue', 'savings']);
});

test('improvements of an income limit are ordered by gain', () => {
  expect(listImprovementKinds({ netIncome: 3000, otherDebts: 390 })).toEqual([
    'debts',
    'income',
    'term',
    'savings',
  ]);
});
