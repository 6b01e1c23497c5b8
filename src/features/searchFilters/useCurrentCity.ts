import { skipToken } from '@reduxjs/toolkit/query';

import { useListCitiesQuery, useListZonesQuery, type CityResponse, type ZoneResponse } from '@/api';
import { usePreferences } from '@/store';

/** Cities and zone prices change twice a year, so a mount refetches only after this many seconds. */
const QUERY_OPTIONS = { refetchOnMountOrArgChange: 3600 };

interface CurrentCity {
  /** The user's choice, or else the first city; undefined until the cities are known. */
  city: CityResponse | undefined;
  cities: CityResponse[];
  isLoading: boolean;
  selectCity: (cityId: string) => void;
}

export function useCurrentCity(): CurrentCity {
  const { cityId, setCityId } = usePreferences();
  const { data, isLoading } = useListCitiesQuery(undefined, QUERY_OPTIONS);
  const cities = data?.items ?? [];
  const city = cities.find(({ id }) => id === cityId) ?? cities[0];
  return { city, cities, isLoading, selectCity: setCityId };
}

/** Returns the current city's zones without polygons; empty until they are loaded. */
export function useCityZones(): ZoneResponse[] {
  const { city } = useCurrentCity();
  const { currentData } = useListZonesQuery(
    city ? { city: city.name, includePolygons: false } : skipToken,
    QUERY_OPTIONS,
  );
  return currentData?.items ?? [];
}
