import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo } from 'react';

import type { ListingSort, SearchFilters } from '@/api';
import { parseFilters, serializeFilters, useCurrentCity } from '@/features/searchFilters';

export const SORT_ORDERS = [
  'newest',
  'match',
  'price_ascending',
  'price_descending',
  'price_per_m2',
  'zone_discount',
  'gross_yield',
] as const;

interface DisplayParams {
  mode: 'buy' | 'sell';
  view: 'list' | 'map';
  sort: ListingSort;
}

interface MarketParams extends DisplayParams {
  filters: SearchFilters;
  /** Merges `changes` into the filters; null, false and an empty list unset a filter. */
  updateFilters: (changes: SearchFilters) => void;
  setFilters: (filters: SearchFilters) => void;
  setDisplay: (params: Partial<DisplayParams>) => void;
}

function setFilters(filters: SearchFilters): void {
  router.setParams({ filters: serializeFilters(filters) });
}

/** The route parameters hold the whole search, so that any screen can link to one. */
export function useMarketParams(): MarketParams {
  const params = useLocalSearchParams<Partial<Record<keyof DisplayParams | 'filters', string>>>();
  const cityId = useCurrentCity().city?.id;
  const filters = useMemo(
    () => ({ cityId, ...parseFilters(params.filters) }),
    [cityId, params.filters],
  );

  return {
    mode: params.mode === 'sell' ? 'sell' : 'buy',
    view: params.view === 'map' ? 'map' : 'list',
    sort: SORT_ORDERS.find((order) => order === params.sort) ?? 'newest',
    filters,
    updateFilters: (changes) => setFilters({ ...filters, ...changes }),
    setFilters,
    setDisplay: (displayParams) => router.setParams(displayParams),
  };
}

/** Makes the city of a linked search the current one, which the zones and the map follow. */
export function useSyncCurrentCity({ cityId }: SearchFilters): void {
  const { city, cities, selectCity } = useCurrentCity();
  const linkedCity = cities.find(({ id }) => id === cityId);
  useEffect(() => {
    if (linkedCity && linkedCity !== city) selectCity(linkedCity.id);
  }, [linkedCity, city, selectCity]);
}
