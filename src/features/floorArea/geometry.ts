import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import type { FloorPoint, FloorPolygon } from '@/platform';

/** An assumed share of the net area for partitions and outer walls, which a scan cannot see. */
export const WALL_AREA_RATIO = 0.2;

const MIN_FLOOR_AREA_M2 = 0.5;

function listEdges(polygon: FloorPolygon): [FloorPoint, FloorPoint][] {
  return polygon.map((start, index) => [start, polygon[(index + 1) % polygon.length] ?? start]);
}

/** The shoelace formula, for either winding direction. */
function computePolygonArea(polygon: FloorPolygon): number {
  return Math.abs(sumBy(listEdges(polygon), ([a, b]) => a.x * b.y - b.x * a.y)) / 2;
}

/** Drops degenerate and non-finite polygons, which an interrupted scan can produce. */
export function selectUsableFloors(floors: FloorPolygon[]): FloorPolygon[] {
  return floors.filter((floor) => {
    const areaM2 = computePolygonArea(floor);
    return Number.isFinite(areaM2) && areaM2 >= MIN_FLOOR_AREA_M2;
  });
}

/** Square metres, rounded to one decimal so that the displayed rooms add up to the total. */
export function computeNetArea(floors: FloorPolygon[]): number {
  return round(sumBy(floors, computePolygonArea), 1);
}

/** Whole square metres, since `WALL_AREA_RATIO` supports no more precision. */
export function convertToGrossArea(netAreaM2: number): number {
  return Math.round(netAreaM2 * (1 + WALL_AREA_RATIO));
}

/** Turns the longest edge horizontal, then centres `floors` in a square of side `size` at 0,0. */
export function fitFloors(floors: FloorPolygon[], size: number): FloorPolygon[] {
  const edgeVectors = floors.flatMap(listEdges).map(([a, b]) => ({ x: b.x - a.x, y: b.y - a.y }));
  const longestEdge = maxBy(edgeVectors, ({ x, y }) => Math.hypot(x, y));
  if (!longestEdge) return [];

  const angle = Math.atan2(longestEdge.y, longestEdge.x);
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  const rotatedFloors = floors.map((floor) =>
    floor.map(({ x, y }) => ({ x: x * cosine + y * sine, y: y * cosine - x * sine })),
  );
  const xValues = rotatedFloors.flat().map(({ x }) => x);
  const yValues = rotatedFloors.flat().map(({ y }) => y);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];
  const scale = size / Math.max(maxX - minX, maxY - minY);
  return rotatedFloors.map((floor) =>
    floor.map(({ x, y }) => ({
      x: (x - (minX + maxX) / 2) * scale + size / 2,
      y: (y - (minY + maxY) / 2) * scale + size / 2,
    })),
  );
}
