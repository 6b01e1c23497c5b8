import type { ListingStatus, SellerListing } from '@/api';
import type { Prefill } from '@/features/calculators';
import type { Home } from '@/features/homes';

const ENDED_STATUSES: ListingStatus[] = ['removed', 'sold', 'withdrawn'];

/** Adds the home of the seller's own listing, or the asking price of a listed home. */
export function completePrefill(
  prefill: Prefill,
  homes: Home[],
  listings: SellerListing[],
): Prefill {
  if (prefill.listing) {
    const homeId = listings.find(({ id }) => id === prefill.listing?.id)?.homeId;
    return { ...prefill, home: homes.find(({ id }) => id === homeId) };
  }
  const listing = listings.find(
    ({ homeId, status }) => homeId === prefill.home?.id && !ENDED_STATUSES.includes(status),
  );
  return { ...prefill, listing };
}
