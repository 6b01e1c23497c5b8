import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';

import type { SearchFilters } from '@/api';
import { omitUnsetFilters } from '@/features/searchFilters';

function normalizeFilters(filters: SearchFilters): object {
  return mapValues(omitUnsetFilters(filters), (value) =>
    Array.isArray(value) ? new Set(value) : value,
  );
}

/** Ignores unset filters and the order of choices. */
export function areFiltersEqual(first: SearchFilters, second: SearchFilters): boolean {
  return isEqual(normalizeFilters(first), normalizeFilters(second));
}
