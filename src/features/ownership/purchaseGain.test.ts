import { buildHome, buildValuation } from '@test/homeFixtures';

import { computePurchaseGain } from './purchaseGain';

function computeGain(fields) {
  const home = buildHome({
    purchasePriceEur: 200_000,
    valuation: buildValuation({ value: 242_000 }),
    ...fields,
  });
  return computePurchaseGain(home, '2027-01-10');
}

test('the gain is the estimate less the price', () => {
  expect(computeGain({})).toMatchObject({ amount: 42_000, ratio: expect.closeTo(0.21, 6) });
});

test('a loss is negative', () => {
  expect(computeGain({ purchasePriceEur: 250_000 }).amount).toBe(-8000);
});

test('the yearly rate is compounded', () => {
  expect(computeGain({ purchaseDate: '2025-01-10' }).annualRatio).toBeCloseTo(0.1, 6);
});

test.each([null, '2026-11-01'])(
  'there is no yearly rate for the purchase date %s',
  (purchaseDate) => {
    expect(computeGain({ purchaseDate }).annualRatio).toBeNull();
  },
);

test.each([{ purchasePriceEur: null }, { valuation: null }])(
  'the gain is unknown for %j',
  (fields) => {
    expect(computeGain(fields)).toBeNull();
  },
);
