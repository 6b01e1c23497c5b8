import range from 'lodash/range';

import { zoneColorsByScheme } from '@/theme';

import { buildZoneOverlay } from './overlays';
import { computePriceThresholds } from './priceScale';

const THRESHOLDS = [2000, 3000, 4000, 5000, 6000];
const { shades, unpriced } = zoneColorsByScheme.light;

test.each([
  [1999, shades[0]],
  [2000, shades[1]],
  [9000, shades[5]],
  [null, unpriced],
])('a zone priced at %s is filled with %s', (medianEurM2, expectedColor) => {
  const zone = { id: 'zone-1', medianEurM2, polygon: { type: 'MultiPolygon', coordinates: [] } };

  const { data } = buildZoneOverlay([zone], THRESHOLDS, 'light');

  expect(data.features[0].properties.color).toBe(expectedColor);
});

test('thresholds are quantiles of the prices, rounded to €100', () => {
  expect(computePriceThresholds(range(10_920, 1000, -100))).toEqual([
    4000, 6500, 8500, 9700, 10_500,
  ]);
});

test('a city without prices has no thresholds', () => {
  expect(computePriceThresholds([])).toEqual([]);
});
