import compact from 'lodash/compact';
import { useMemo } from 'react';

import type { ZoneResponse, SearchFilters } from '@/api';
import type { MapOverlay } from '@/platform';
import { useTheme } from '@/theme';

import { buildOutlineOverlay, buildZoneOverlay, getZoneRings } from './overlays';
import { computePriceThresholds } from './priceScale';

/** Returns the shaded zones, the outlines of the search area and the open zone, and the price scale. */
export function useMapOverlays(
  zones: readonly ZoneResponse[],
  { drawnArea, zoneIds }: SearchFilters,
  openZoneId: string | undefined,
): { overlays: MapOverlay[]; thresholds: number[] } {
  const { scheme } = useTheme();
  const thresholds = useMemo(
    () => computePriceThresholds(zones.flatMap((zone) => zone.medianEurM2 ?? [])),
    [zones],
  );
  const zoneOverlay = useMemo(
    () => buildZoneOverlay(zones, thresholds, scheme),
    [zones, thresholds, scheme],
  );
  const outlineOverlay = useMemo(() => {
    const zoneRings = getZoneRings(zones, compact([...(zoneIds ?? []), openZoneId]));
    return buildOutlineOverlay([...zoneRings, ...(drawnArea?.coordinates ?? [])], scheme);
  }, [zones, zoneIds, openZoneId, drawnArea, scheme]);

  return { overlays: [zoneOverlay, outlineOverlay], thresholds };
}
