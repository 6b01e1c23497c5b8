import maxBy from 'lodash/maxBy';
import round from 'lodash/round';

import { unprojectPoint, type ScreenPoint, type ViewSize } from '@/features/map';
import type { LngLat, MapBounds } from '@/platform';

/** In points. */
const MIN_BREADTH = 16;
/** An open stroke that is flatter than this is a line that the finger curved. */
const MIN_OPEN_BREADTH_RATIO = 0.25;
const MAX_POSITION_COUNT = 300;
/** About one metre. */
const COORDINATE_DECIMALS = 5;

function getDistance(start: ScreenPoint, end: ScreenPoint): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function findFarthestPoint(stroke: readonly ScreenPoint[], origin: ScreenPoint): ScreenPoint {
  return maxBy(stroke, (point) => getDistance(origin, point)) ?? origin;
}

/**
 * Returns false for a tap or a line. It measures the breadth of `stroke` across its long axis,
 * because the signed area of a figure eight is zero.
 */
export function enclosesArea(stroke: readonly ScreenPoint[]): boolean {
  const [firstPoint] = stroke;
  const lastPoint = stroke.at(-1);
  if (!firstPoint || !lastPoint) return false;

  const start = findFarthestPoint(stroke, firstPoint);
  const end = findFarthestPoint(stroke, start);
  const length = getDistance(start, end);
  if (length < MIN_BREADTH) return false;

  const offsets = stroke.map(
    ({ x, y }) => ((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x)) / length,
  );
  const breadth = Math.max(...offsets) - Math.min(...offsets);
  const isClosed = getDistance(firstPoint, lastPoint) < length / 2;
  return breadth >= MIN_BREADTH && (isClosed || breadth >= length * MIN_OPEN_BREADTH_RATIO);
}

/** Returns `stroke` as a closed GeoJSON ring, for a map view of `size` that shows `bounds`. */
export function convertStrokeToRing(
  stroke: readonly ScreenPoint[],
  size: ViewSize,
  bounds: MapBounds,
): LngLat[] {
  const step = Math.ceil(stroke.length / MAX_POSITION_COUNT);
  const positions = stroke
    .filter((_point, index) => index % step === 0)
    .map((point): LngLat => {
      const [longitude, latitude] = unprojectPoint(point, size, bounds);
      return [round(longitude, COORDINATE_DECIMALS), round(latitude, COORDINATE_DECIMALS)];
    });
  return [...positions, ...positions.slice(0, 1)];
}
