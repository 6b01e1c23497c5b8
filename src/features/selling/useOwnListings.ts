import { useListOwnListingsQuery, type SellerListing } from '@/api';

export const OWN_LISTINGS_QUERY = { limit: 100 };

interface OwnListings {
  /** Newest first; undefined while nothing is known. */
  listings: SellerListing[] | undefined;
  error: unknown;
  isFetching: boolean;
  refetch: () => unknown;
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
