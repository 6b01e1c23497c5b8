import { Delaunay } from 'd3-delaunay';
import {
  curveCatmullRom,
  curveCatmullRomClosed,
  type CurveFactory,
  curveLinearClosed,
  line,
} from 'd3-shape';
import clamp from 'lodash/clamp';
import range from 'lodash/range';

import { zoneShades } from '@/theme';

import { ANIENE, CONSULAR_ROADS, INNER_RING_ROAD, PARKS, RING_ROAD, TIBER } from './romeSketch';

type Point = [x: number, y: number];
type LayerName = 'tiber' | 'aniene' | 'mainRoads' | 'ringRoad';

export const MAP_WIDTH = 390;
export const MAP_HEIGHT = 620;
/** The price shades, then the green of the parks. */
export const BLOCK_COLORS = [...zoneShades, '#BFE2C4'];

const [CENTRE_X, CENTRE_Y] = [195, 285];
const BOUNDS: Delaunay.Bounds = [-10, -10, MAP_WIDTH + 10, MAP_HEIGHT + 10];
const ZONE_COUNT = 130;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const BLOCK_OFFSETS = range(-4, 5);
const PARK_RADIUS = 14;

/** Returns a repeatable pseudo-random number in [0, 1) for `seed`. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7 + 1) * 1000) % 1;
}

/** Projects a string of romeSketch.ts onto the canvas, magnifying the city centre. */
function projectSketch(sketch: string): Point[] {
  return sketch.split(' ').map((pair) => {
    const [east = 0, north = 0] = pair.split(',').map(Number);
    const scale = 44 / (1 + 0.085 * Math.hypot(east, north));
    return [CENTRE_X + east * scale, CENTRE_Y - north * scale];
  });
}

function buildSketchPath(sketches: string[], curve: CurveFactory = curveCatmullRom): string {
  return sketches.map((sketch) => line().curve(curve)(projectSketch(sketch))).join('');
}

/** Places zone centres on a jittered spiral, so that zones grow towards the outskirts. */
function createZoneCentre(index: number): Point {
  const radius = 15 * (index + getNoise(index)) ** 0.66;
  const angle = index * GOLDEN_ANGLE + (getNoise(index + 0.5) * 30) / radius;
  return [CENTRE_X + radius * Math.cos(angle), CENTRE_Y + radius * Math.sin(angle)];
}

function getShadeIndex([x, y]: Point, index: number): number {
  // Prices peak slightly north of the centre.
  const distance = Math.hypot(x - CENTRE_X, y - CENTRE_Y + 45);
  const level = Math.round(4.5 - distance / 58 + getNoise(index + 0.25) * 1.7);
  return clamp(level, 0, zoneShades.length - 1);
}

/** Returns a rotated grid around a zone's centre; its Voronoi edges look like streets. */
function createBlockCentres([x, y]: Point, index: number): Point[] {
  const spacing = 5.5 + Math.hypot(x - CENTRE_X, y - CENTRE_Y) / 28;
  const angle = getNoise(index + 0.75) * Math.PI;
  const [stepX, stepY] = [spacing * Math.cos(angle), spacing * Math.sin(angle)];
  return BLOCK_OFFSETS.flatMap((row) =>
    BLOCK_OFFSETS.map((column): Point => [
      x + 1.4 * column * stepX - row * stepY,
      y + 1.4 * column * stepY + row * stepX,
    ]),
  );
}

function isOnCanvas([x, y]: Point): boolean {
  return x > BOUNDS[0] && y > BOUNDS[1] && x < BOUNDS[2] && y < BOUNDS[3];
}

/** Returns one path of city blocks for each entry of `BLOCK_COLORS`. */
function buildBlockPaths(): string[] {
  const zoneCentres = range(ZONE_COUNT).map(createZoneCentre).filter(isOnCanvas);
  const triangulation = Delaunay.from(zoneCentres);
  const blocks = zoneCentres.flatMap((zoneCentre, index) => {
    const shadeIndex = getShadeIndex(zoneCentre, index);
    return createBlockCentres(zoneCentre, index)
      .filter((centre) => isOnCanvas(centre) && triangulation.find(...centre, index) === index)
      .map((centre) => ({ centre, shadeIndex }));
  });
  const cells = Delaunay.from(blocks.map((block) => block.centre)).voronoi(BOUNDS);
  const buildCellPath = line().curve(curveLinearClosed).digits(1);

  const parkPoints = PARKS.flatMap(projectSketch);
  const paths = BLOCK_COLORS.map(() => '');
  blocks.forEach(({ centre, shadeIndex }, index) => {
    const isPark = parkPoints.some(
      (point) => Math.hypot(point[0] - centre[0], point[1] - centre[1]) < PARK_RADIUS,
    );
    paths[isPark ? zoneShades.length : shadeIndex] += buildCellPath(cells.cellPolygon(index)) ?? '';
  });
  return paths;
}

/** Builds the SVG paths of a decorative price map. Its zones, streets and shades are synthetic. */
export function buildRomeMap(): Record<LayerName, string> & { blocksByColor: string[] } {
  return {
    blocksByColor: buildBlockPaths(),
    tiber: buildSketchPath([TIBER]),
    aniene: buildSketchPath([ANIENE]),
    mainRoads:
      buildSketchPath(CONSULAR_ROADS) + buildSketchPath([INNER_RING_ROAD], curveCatmullRomClosed),
    ringRoad: buildSketchPath([RING_ROAD], curveCatmullRomClosed),
  };
}
