import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sortedLastIndex from 'lodash/sortedLastIndex';

/** Equal quantiles would give one shade to the whole centre, since most zones are suburban. */
const THRESHOLD_QUANTILES = [0.3, 0.55, 0.75, 0.87, 0.95];

/** Returns the €/m² at which each shade after the first starts; none if `prices` is empty. */
export function computePriceThresholds(prices: readonly number[]): number[] {
  const sortedPrices = sortBy(prices);
  return THRESHOLD_QUANTILES.flatMap(
    (quantile) => sortedPrices[Math.floor(quantile * sortedPrices.length)] ?? [],
  ).map((price) => round(price, -2));
}

export function getShadeIndex(price: number, thresholds: readonly number[]): number {
  return sortedLastIndex(thresholds, price);
}
