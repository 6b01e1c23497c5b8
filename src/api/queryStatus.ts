/** The fields that the results of a query hook and of a collection's `useRecords` share. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

export interface PagedQueryStatus extends QueryStatus {
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Returns the status of an infinite query, with a `fetchNextPage` that stops at the last page. */
export function getPagedStatus(
  query: PagedQueryStatus & { hasNextPage: boolean },
): PagedQueryStatus {
  const { error, isFetching, isFetchingNextPage } = query;
  return {
    error,
    isFetching,
    isFetchingNextPage,
    fetchNextPage: () => query.hasNextPage && query.fetchNextPage(),
    refetch: () => query.refetch(),
  };
}
