import { area, curveMonotoneX, line } from 'd3-shape';
import range from 'lodash/range';

type Interval = readonly [start: number, end: number];
export type Position = [x: number, y: number];

/** The least span of a value axis, relative to its largest magnitude, so that noise looks flat. */
const MIN_RELATIVE_SPAN = 0.06;

export function getExtent(values: readonly number[]): Interval {
  return [Math.min(...values), Math.max(...values)];
}

/** Maps `domain` linearly onto `output`. A zero-width `domain` maps to the middle of `output`. */
export function createScale(domain: Interval, output: Interval): (value: number) => number {
  const span = domain[1] - domain[0];
  return (value) => {
    const fraction = span === 0 ? 0.5 : (value - domain[0]) / span;
    return output[0] + fraction * (output[1] - output[0]);
  };
}

export function getValueDomain(values: readonly number[]): Interval {
  const [min, max] = getExtent(values);
  const minSpan = Math.max(Math.abs(min), Math.abs(max)) * MIN_RELATIVE_SPAN || 2;
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
}

/** Returns up to six ascending, evenly spaced round numbers that enclose `values`. */
export function getValueTicks(values: readonly number[]): number[] {
  const [min, max] = getValueDomain(values);
  const minStep = (max - min) / 4;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((multiple) => multiple * magnitude >= minStep) ?? 10);
  return range(Math.floor(min / step), Math.ceil(max / step) + 1).map((index) => index * step);
}

export function findNearestIndex(positions: readonly Position[], targetX: number): number {
  const distances = positions.map(([x]) => Math.abs(x - targetX));
  return distances.indexOf(Math.min(...distances));
}

/** A position whose y is NaN leaves a gap. */
export function buildLinePath(positions: Position[]): string {
  const generatePath = line()
    .curve(curveMonotoneX)
    .defined(([, y]) => !Number.isNaN(y));
  return generatePath(positions) ?? '';
}

export function buildCurvePaths(
  positions: Position[],
  baselineY: number,
): { linePath: string; areaPath: string } {
  return {
    linePath: buildLinePath(positions),
    areaPath: area().curve(curveMonotoneX).y0(baselineY)(positions) ?? '',
  };
}
