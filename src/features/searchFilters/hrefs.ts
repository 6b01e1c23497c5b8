import type { Href } from 'expo-router';

import type { ListingSort, SearchFilters } from '@/api';

import { serializeFilters } from './filters';

/** Returns the route of the market's result list for `filters`. */
export function getSearchHref(filters: SearchFilters = {}, sort: ListingSort = 'newest'): Href {
  return {
    pathname: '/market',
    params: { mode: 'buy', view: 'list', sort, filters: serializeFilters(filters) },
  };
}
