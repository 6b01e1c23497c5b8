import { useListOwnListingsQuery, type QueryStatus, type SellerListing } from '@/api';

export const OWN_LISTINGS_QUERY = { limit: 100 };

interface OwnListings extends QueryStatus {
  /** Newest first; undefined while nothing is known. */
  listings: SellerListing[] | undefined;
}

export function useOwnListings(): OwnListings {
  const { data, error, isFetching, refetch } = useListOwnListingsQuery(OWN_LISTINGS_QUERY);
  return { listings: data?.items, error, isFetching, refetch };
}

/** Adds `listing`, the newest one of `homeId`. */
export function useHomeListing(homeId: string): OwnListings & { listing?: SellerListing } {
  const query = useOwnListings();
  return { ...query, listing: query.listings?.find((listing) => listing.homeId === homeId) };
}
