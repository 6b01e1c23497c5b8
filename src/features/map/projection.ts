import type { LngLat, MapBounds, MapCamera } from '@/platform';

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

/** MapLibre's width of the world at zoom 0, in points. */
const WORLD_SIZE = 512;
const EQUATOR_METRES = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the Web Mercator ordinate of `latitude`, on the scale of degrees of longitude. */
function projectLatitude(latitude: number): number {
  return Math.asinh(Math.tan(latitude * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

export function getMetresPerPoint(latitude: number, zoom: number): number {
  return (EQUATOR_METRES * Math.cos(latitude * RADIANS_PER_DEGREE)) / (WORLD_SIZE * 2 ** zoom);
}

/** Returns the position under `point` in a map view of `size` that shows `bounds`. */
export function unprojectPoint(point: ScreenPoint, size: ViewSize, bounds: MapBounds): LngLat {
  const [west, south, east, north] = bounds;
  const top = projectLatitude(north);
  return [
    west + ((east - west) * point.x) / size.width,
    unprojectLatitude(top + ((projectLatitude(south) - top) * point.y) / size.height),
  ];
}

export function computeBounds(positions: readonly LngLat[]): MapBounds {
  const longitudes = positions.map(([longitude]) => longitude);
  const latitudes = positions.map(([, latitude]) => latitude);
  return [
    Math.min(...longitudes),
    Math.min(...latitudes),
    Math.max(...longitudes),
    Math.max(...latitudes),
  ];
}

/** Returns the closest camera, up to `maxZoom`, at which `bounds` fit in a view of `size`. */
export function fitCamera(bounds: MapBounds, size: ViewSize, maxZoom: number): MapCamera {
  const [west, south, east, north] = bounds;
  const top = projectLatitude(north);
  const bottom = projectLatitude(south);
  const pointsPerDegree = Math.min(size.width / (east - west), size.height / (top - bottom));
  return {
    center: [(west + east) / 2, unprojectLatitude((top + bottom) / 2)],
    zoom: Math.min(Math.log2((pointsPerDegree * 360) / WORLD_SIZE), maxZoom),
  };
}
