import round from 'lodash/round';

import type { SellerListing } from '@/api';
import type { Home } from '@/features/homes';

/** The server requires a price; a draft stores this one until the seller has chosen. */
const UNSET_PRICE_EUR = 1;

export function getInitialPrice({ valuation }: Home): number {
  return valuation ? round(valuation.askingPrice ?? valuation.value, -3) : UNSET_PRICE_EUR;
}

export function getAskingPrice({ priceEur }: SellerListing): number | null {
  return priceEur === UNSET_PRICE_EUR ? null : priceEur;
}

type PriceBand = 'review' | 'bargain' | 'regular';

/** Mirrors the server's thresholds: 10% or more below the zone is a bargain, 40% needs a review. */
export function getPriceBand(priceEur: number, areaM2: number, medianEurM2: number): PriceBand {
  // Integers in ten-thousandths of a euro keep the comparison exact at the thresholds.
  const zonePrice = Math.round(medianEurM2 * 100) * Math.round(areaM2 * 100);
  const price = Math.round(priceEur * 10_000);
  if (price * 10 <= zonePrice * 6) return 'review';
  return price * 10 <= zonePrice * 9 ? 'bargain' : 'regular';
}

export function needsPriceReview({ priceEur, areaM2, zone }: SellerListing): boolean {
  return zone.medianEurM2 !== null && getPriceBand(priceEur, areaM2, zone.medianEurM2) === 'review';
}
