import { skipToken } from '@reduxjs/toolkit/query/react';

import {
  useListListingPinsQuery,
  type CityResponse,
  type ZoneResponse,
  type SearchFilters,
} from '@/api';
import { computeBounds } from '@/features/map';
import type { LngLat, MapBounds } from '@/platform';

import { getZoneRings } from './overlays';

/** Returns the bounds of the drawn area, zones and street in `filters`; none for the whole city. */
export function useSearchBounds(
  city: CityResponse,
  zones: readonly ZoneResponse[],
  { drawnArea, street, zoneIds }: SearchFilters,
): MapBounds | undefined {
  const { currentData: streetPins } = useListListingPinsQuery(
    street ? { pinsRequest: { cityId: city.id, street, viewport: city.bounds } } : skipToken,
  );
  const positions = [
    ...(drawnArea?.coordinates.flat() ?? []),
    ...getZoneRings(zones, zoneIds ?? []).flat(),
    ...(streetPins?.items.map(({ lng, lat }) => [lng, lat]) ?? []),
  ];
  return positions.length > 0 ? computeBounds(positions as LngLat[]) : undefined;
}
