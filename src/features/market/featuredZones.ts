import countBy from 'lodash/countBy';
import orderBy from 'lodash/orderBy';

import type { MarketListing, ZoneResponse } from '@/api';

const FEATURED_ZONE_COUNT = 12;

/** Returns the priced zones with most of `listings`, then those whose prices grow fastest. */
export function selectFeaturedZones(
  zones: ZoneResponse[],
  listings: MarketListing[],
): ZoneResponse[] {
  const listingCounts = countBy(listings, ({ zoneId }) => zoneId);
  return orderBy(
    zones.filter(({ medianEurM2 }) => medianEurM2 !== null),
    [({ id }) => listingCounts[id] ?? 0, ({ growth12mPct }) => growth12mPct ?? -Infinity],
    ['desc', 'desc'],
  ).slice(0, FEATURED_ZONE_COUNT);
}
