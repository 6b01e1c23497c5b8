import { getPriceBand } from './pricing';

test.each([
  [288_001, 'regular'],
  [288_000, 'bargain'],
  [272_000, 'bargain'],
  [192_001, 'bargain'],
  [192_000, 'review'],
])('€%d for 80 m² at a median of €4,000 is in the band %s', (priceEur, expectedBand) => {
  expect(getPriceBand(priceEur, 80, 4000)).toBe(expectedBand);
});

test('the threshold is exact for a fractional area', () => {
  expect(getPriceBand(230_760, 64.1, 4000)).toBe('bargain');
});
