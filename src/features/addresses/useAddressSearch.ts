import { skipToken } from '@reduxjs/toolkit/query';

import { useSearchAddressesQuery, type AddressResponse } from '@/api';
import { useIsOnline } from '@/offline';
import { useDebouncedValue } from '@/ui';

const MIN_QUERY_LENGTH = 3;

export type FailedAddressSearch =
  | { status: 'noMatch' | 'offline' }
  | { status: 'unknownLocality'; locality: string }
  | { status: 'error'; retry: () => void };

type AddressSearchResult =
  { status: 'idle' } | { status: 'found'; suggestions: AddressResponse[] } | FailedAddressSearch;

/** While `isLoading`, `result` is that of the previous query. */
export function useAddressSearch(text: string): {
  result: AddressSearchResult;
  isLoading: boolean;
} {
  const query = text.trim();
  const debouncedQuery = useDebouncedValue(query);
  const isOnline = useIsOnline();
  const isTooShort = Math.min(query.length, debouncedQuery.length) < MIN_QUERY_LENGTH;
  const { data, error, isFetching, refetch } = useSearchAddressesQuery(
    isTooShort || !isOnline ? skipToken : { query: debouncedQuery },
  );

  function getResult(): AddressSearchResult {
    if (isTooShort) return { status: 'idle' };
    if (!isOnline) return { status: 'offline' };
    if (error) return { status: 'error', retry: () => void refetch() };
    if (!data || data.isQueryIncomplete) return { status: 'idle' };
    if (data.items.length > 0) return { status: 'found', suggestions: data.items };
    if (data.unknownLocality) return { status: 'unknownLocality', locality: data.unknownLocality };
    return { status: 'noMatch' };
  }

  const isDebouncing = isOnline && query.length >= MIN_QUERY_LENGTH && query !== debouncedQuery;
  return { result: getResult(), isLoading: isFetching || isDebouncing };
}
