import type { Href } from 'expo-router';

import type { SearchFilters } from '@/api';
import { serializeFilters } from '@/features/searchFilters';

/** `filters` prefill a first profile, and offer their drawn area to an existing one. */
export function getMatchProfileHref(filters: SearchFilters = {}): Href {
  return { pathname: '/match-profile', params: { filters: serializeFilters(filters) } };
}
