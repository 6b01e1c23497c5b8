import { router } from 'expo-router';

import { api } from '@/api';
import { useAppDispatch } from '@/store';

import { getListingHref } from './hrefs';
import type { Listing } from './listing';

// A cache entry with no request behind it: `useOpenListing` is its only writer.
const openedListingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOpenedListing: build.query<Listing | null, string>({ queryFn: () => ({ data: null }) }),
  }),
});

/** Returns a function that opens a listing's screen, which shows `listing` while it loads. */
export function useOpenListing(): (listing: Listing) => void {
  const dispatch = useAppDispatch();
  return (listing) => {
    const entry = { endpointName: 'getOpenedListing' as const, arg: listing.id, value: listing };
    dispatch(openedListingApi.util.upsertQueryEntries([entry]));
    router.navigate(getListingHref(listing.id));
  };
}

/** Returns the card that was pressed to open `listingId`, if there was one. */
export function useOpenedListing(listingId: string): Listing | undefined {
  const { currentData } = openedListingApi.useGetOpenedListingQuery(listingId, {
    refetchOnMountOrArgChange: false,
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  return currentData ?? undefined;
}
