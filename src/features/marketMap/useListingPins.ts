import { skipToken } from '@reduxjs/toolkit/query/react';

import { useListListingPinsQuery, type ListingPin, type SearchFilters } from '@/api';
import type { MapBounds } from '@/platform';

interface ListingPins {
  pins: readonly ListingPin[];
  isUnavailable: boolean;
  refetch: () => void;
}

function toViewport([west, south, east, north]: MapBounds): ListingPin['bounds'] {
  return { west, south, east, north };
}

/** Returns the pins within `bounds`. The previous pins stay while the next ones load. */
export function useListingPins(filters: SearchFilters, bounds: MapBounds | undefined): ListingPins {
  const { data, currentData, isError, refetch } = useListListingPinsQuery(
    bounds ? { pinsRequest: { ...filters, viewport: toViewport(bounds) } } : skipToken,
  );
  // After a failure, `data` may belong to other filters.
  return { pins: (isError ? currentData : data)?.items ?? [], isUnavailable: isError, refetch };
}
