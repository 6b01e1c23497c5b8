import { computeScalePosition } from './scalePosition';

const BANDS = [
  { level: 'suspicious', maxPriceEur: 100 },
  { level: 'fair', maxPriceEur: 300 },
  { level: 'high', maxPriceEur: 400 },
  { level: 'very_high', maxPriceEur: null },
];

test.each([
  ['suspicious', 1, 0.03],
  ['fair', 200, 0.375],
  ['fair', 300, 0.47],
  ['very_high', 1_000_000, 0.97],
])('a %s price of %d is at %d', (level, askingPriceEur, expectedPosition) => {
  expect(computeScalePosition({ level, askingPriceEur, bands: BANDS })).toBeCloseTo(
    expectedPosition,
  );
});
