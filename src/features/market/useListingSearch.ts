import uniqBy from 'lodash/uniqBy';
import { useMemo } from 'react';

import { pagedApi, type ListingSort, type MarketListing, type SearchFilters } from '@/api';
import { useCurrentCity } from '@/features/searchFilters';

export interface ListingSearch {
  /** Undefined until a first page has loaded. */
  listings: MarketListing[] | undefined;
  total: number | undefined;
  /** Whether `listings` and `total` are those of the previous search, kept while this one loads. */
  isStale: boolean;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
  /** Repeats the request that failed. */
  retry: () => void;
}

export function useListingSearch(filters: SearchFilters, sort: ListingSort): ListingSearch {
  const { isLoading: isCityLoading } = useCurrentCity();
  const query = pagedApi.useGetListingFeedInfiniteQuery(
    { ...filters, sort },
    { skip: isCityLoading },
  );
  const { currentData, error, isFetching, hasNextPage } = query;
  const pages = (error ? currentData : query.data)?.pages;
  // A listing whose price changes between two requests can appear on both pages.
  const listings = useMemo(
    () =>
      pages &&
      uniqBy(
        pages.flatMap(({ items }) => items),
        'id',
      ),
    [pages],
  );

  return {
    listings,
    total: pages?.[0]?.total ?? undefined,
    isStale: pages !== undefined && currentData === undefined,
    error,
    isFetching,
    hasNextPage,
    fetchNextPage: () => {
      if (hasNextPage && !isFetching) void query.fetchNextPage();
    },
    refetch: async () => query.isUninitialized || query.refetch(),
    retry: () => void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch()),
  };
}
