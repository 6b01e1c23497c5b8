import chunk from 'lodash/chunk';

import { computeNetArea, convertToGrossArea, fitFloors, selectUsableFloors } from './geometry';

function buildFloor(...coordinates) {
  return chunk(coordinates, 2).map(([x, y]) => ({ x, y }));
}

const L_SHAPE = buildFloor(0, 0, 7, 0, 7, 3, 4, 3, 4, 5, 0, 5);
const ROTATED_RECTANGLE = buildFloor(10, -2, 18, 4, 15, 8, 7, 2);

test.each([
  ['a concave floor', [L_SHAPE], 29],
  ['the opposite winding', [[...L_SHAPE].reverse()], 29],
  ['a repeated closing corner', [[...L_SHAPE, L_SHAPE[0]]], 29],
  ['a rotated floor away from the origin', [ROTATED_RECTANGLE], 50],
  ['two floors', [L_SHAPE, ROTATED_RECTANGLE], 79],
  ['a fractional area', [buildFloor(0, 0, 3.33, 0, 3.33, 2, 0, 2)], 6.7],
])('computes the net area of %s', (_, floors, expectedArea) => {
  expect(computeNetArea(floors)).toBe(expectedArea);
});

test.each([
  ['no corners', []],
  ['collinear corners', buildFloor(0, 0, 1, 1, 2, 2)],
  ['a tiny area', buildFloor(0, 0, 0.5, 0, 0.5, 0.5)],
  ['a NaN coordinate', buildFloor(0, 0, NaN, 0, 3, 3)],
])('a floor with %s is unusable', (_, floor) => {
  expect(selectUsableFloors([floor, L_SHAPE])).toEqual([L_SHAPE]);
});

test('the gross area adds the walls and is a whole number', () => {
  expect(convertToGrossArea(66.4)).toBe(80);
});

test('a fitted floor is axis-aligned, centred and keeps its proportions', () => {
  const [floor] = fitFloors([ROTATED_RECTANGLE], 100);

  expect(floor.flatMap(({ x, y }) => [x, y])).toEqual(
    [0, 25, 100, 25, 100, 75, 0, 75].map((value) => expect.closeTo(value)),
  );
});
