import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';

import type { CityResponse } from '@/api';
import { fitCamera, MAX_ZOOM, type ViewSize } from '@/features/map';
import type { MapBounds, MapCamera, MapHandle, MapViewport } from '@/platform';

const CITY_ZOOM = 11;
const MAX_FIT_ZOOM = 15;

interface MapCameraControls {
  mapRef: RefObject<MapHandle | null>;
  initialView: MapCamera;
  /** Undefined until the map has loaded. */
  viewport: MapViewport | undefined;
  setViewport: (viewport: MapViewport) => void;
  /** Zooms in on `bounds` by at least one level. */
  zoomToBounds: (bounds: MapBounds) => void;
}

/** Fits `searchBounds`, whenever they change, in the central `clearSize` that no control covers. */
export function useMapCamera(
  city: CityResponse,
  searchBounds: MapBounds | undefined,
  clearSize: ViewSize,
): MapCameraControls {
  const mapRef = useRef<MapHandle>(null);
  const [viewport, setViewport] = useState<MapViewport>();
  const searchCamera = searchBounds && fitCamera(searchBounds, clearSize, MAX_FIT_ZOOM);
  const [initialView] = useState<MapCamera>(
    searchCamera ?? { center: [city.centerLng, city.centerLat], zoom: CITY_ZOOM },
  );

  const showSearchBounds = useEffectEvent(
    () => searchCamera && mapRef.current?.moveTo(searchCamera),
  );
  const searchBoundsKey = searchBounds?.join();
  const isLoaded = viewport !== undefined;
  useEffect(() => {
    if (isLoaded) showSearchBounds();
  }, [isLoaded, searchBoundsKey]);

  function zoomToBounds(bounds: MapBounds): void {
    const { center, zoom } = fitCamera(bounds, clearSize, MAX_FIT_ZOOM);
    const nextZoom = (viewport ?? initialView).zoom + 1;
    mapRef.current?.moveTo({ center, zoom: Math.min(Math.max(zoom, nextZoom), MAX_ZOOM) });
  }

  return { mapRef, initialView, viewport, setViewport, zoomToBounds };
}
