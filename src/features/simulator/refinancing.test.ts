import { buildMortgage } from '@test/homeFixtures';

import { computeRefinancing, getRemainingLoan } from './refinancing';

const TERMS = { principal: 200_000, annualRatePct: 3, termMonths: 300, startDate: '2017-01-08' };
const INPUTS = {
  principal: 200_000,
  annualRatePct: 6,
  termMonths: 240,
  newRatePct: 5.56,
  costs: 0,
};

test('costs reduce the saving and delay the break-even', () => {
  const result = computeRefinancing({ ...INPUTS, costs: 1000 });

  // 1,432.86 − 2 × 691.28
  expect(result.monthlySaving).toBeCloseTo(50.3, 1);
  expect(result.totalSaving).toBeCloseTo(result.monthlySaving * 240 - 1000);
  expect(result.breakEvenMonths).toBe(20);
});

test('a lower rate without costs breaks even at once', () => {
  expect(computeRefinancing(INPUTS).breakEvenMonths).toBe(0);
});

test.each([{ newRatePct: 7 }, { newRatePct: 6 }, { costs: 13_000 }])(
  '%o never breaks even',
  (overrides) => {
    expect(computeRefinancing({ ...INPUTS, ...overrides }).breakEvenMonths).toBeNull();
  },
);

test('the remaining loan ignores future events', () => {
  const prepayments = [{ id: 'event-1', date: '2028-01-08', amount: 50_000, keeps: 'payment' }];

  expect(getRemainingLoan(buildMortgage({ ...TERMS, prepayments }), '2027-01-10')).toEqual({
    principal: expect.closeTo(137_336.79, 2),
    annualRatePct: 3,
    termMonths: 180,
  });
});

test('the remaining loan has the latest rate', () => {
  const rateChanges = [{ id: 'event-1', date: '2023-01-08', annualRatePct: 4.5 }];

  expect(
    getRemainingLoan(buildMortgage({ ...TERMS, rateChanges }), '2027-01-10').annualRatePct,
  ).toBe(4.5);
});

test('a repaid mortgage has no remaining loan', () => {
  expect(getRemainingLoan(buildMortgage(TERMS), '2042-01-08')).toBeUndefined();
});
