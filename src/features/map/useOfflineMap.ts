import noop from 'lodash/noop';
import { useEffect } from 'react';

import type { CityResponse } from '@/api';
import { useServices } from '@/platform';

import { getStyleUrl, MIN_ZOOM } from './mapStyle';

/** The highest zoom that has tiles; closer views scale them. */
const MAX_TILE_ZOOM = 14;
const SCHEMES = ['light', 'dark'] as const;

/** Stores the map of `city` on the phone in both colour schemes, which share their tiles. */
export function useOfflineMap(city: CityResponse): void {
  const { apiUrl, offlineMaps } = useServices();
  const { west, south, east, north } = city.bounds;

  useEffect(() => {
    offlineMaps
      .downloadRegion({
        styleUrls: SCHEMES.map((scheme) => getStyleUrl(apiUrl, city.id, scheme)),
        revision: city.revision,
        bounds: [west, south, east, north],
        minZoom: MIN_ZOOM,
        maxZoom: MAX_TILE_ZOOM,
      })
      // The online map does not depend on the download, and the next mount retries it.
      .catch(noop);
  }, [apiUrl, offlineMaps, city.id, city.revision, west, south, east, north]);
}
