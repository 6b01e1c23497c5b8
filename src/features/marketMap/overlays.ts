import type { ZoneResponse } from '@/api';
import { OVERLAY_ANCHOR_LAYER_ID } from '@/features/map';
import type { MapOverlay } from '@/platform';
import { colorsByScheme, zoneColorsByScheme, type Scheme } from '@/theme';

import { getShadeIndex } from './priceScale';

export const ZONE_FILL_LAYER_ID = 'zone-fill';

export function buildZoneOverlay(
  zones: readonly ZoneResponse[],
  thresholds: readonly number[],
  scheme: Scheme,
): MapOverlay {
  const { shades, unpriced } = zoneColorsByScheme[scheme];
  const features = zones.flatMap(({ id, polygon, medianEurM2 }): GeoJSON.Feature[] => {
    const color = medianEurM2 === null ? unpriced : shades[getShadeIndex(medianEurM2, thresholds)];
    return polygon
      ? [{ type: 'Feature', geometry: polygon, properties: { zoneId: id, color } }]
      : [];
  });
  return {
    id: 'zones',
    data: { type: 'FeatureCollection', features },
    layers: [
      {
        id: ZONE_FILL_LAYER_ID,
        type: 'fill',
        beforeId: OVERLAY_ANCHOR_LAYER_ID,
        paint: {
          'fill-color': ['get', 'color'],
          // Fades at street level, where one zone fills the view.
          'fill-opacity': ['interpolate', ['linear'], ['zoom'], 12, 0.9, 15, 0.4],
        },
      },
      {
        id: 'zone-border',
        type: 'line',
        beforeId: OVERLAY_ANCHOR_LAYER_ID,
        paint: {
          'line-color': colorsByScheme[scheme].accent,
          'line-opacity': 0.3,
          'line-width': 0.7,
        },
      },
    ],
  };
}

/** Traces `rings` without a fill, which MapLibre draws wrongly for a ring that crosses itself. */
export function buildOutlineOverlay(rings: GeoJSON.Position[][], scheme: Scheme): MapOverlay {
  const { accent, card } = colorsByScheme[scheme];
  const layout = { 'line-cap': 'round', 'line-join': 'round' } as const;
  return {
    id: 'outlines',
    data: {
      type: 'FeatureCollection',
      features: rings.map((coordinates) => ({
        type: 'Feature',
        geometry: { type: 'LineString', coordinates },
        properties: {},
      })),
    },
    layers: [
      {
        id: 'outline-casing',
        type: 'line',
        layout,
        paint: { 'line-color': card, 'line-width': 5.5 },
      },
      { id: 'outline', type: 'line', layout, paint: { 'line-color': accent, 'line-width': 3 } },
    ],
  };
}

export function getZoneRings(
  zones: readonly ZoneResponse[],
  zoneIds: readonly string[],
): GeoJSON.Position[][] {
  return zones
    .filter(({ id }) => zoneIds.includes(id))
    .flatMap(({ polygon }) => polygon?.coordinates.flat() ?? []);
}
