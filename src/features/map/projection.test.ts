import { fitCamera, getMetresPerPoint, unprojectPoint } from './projection';

const SIZE = { width: 512, height: 512 };
/** The north-east tile at zoom 1. */
const TILE_BOUNDS = [0, 0, 180, 85.051129];

test('the centre of the view follows Web Mercator, not the mean latitude', () => {
  expect(unprojectPoint({ x: 256, y: 256 }, SIZE, TILE_BOUNDS)).toEqual([
    90,
    expect.closeTo(66.51326, 4),
  ]);
});

test('a tile fits a view of its size at its own zoom', () => {
  expect(fitCamera(TILE_BOUNDS, SIZE, 15).zoom).toBeCloseTo(1);
});

test('a single point is fitted at the maximum zoom', () => {
  expect(fitCamera([12.5, 41.9, 12.5, 41.9], SIZE, 15)).toEqual({
    center: [12.5, expect.closeTo(41.9, 6)],
    zoom: 15,
  });
});

test('a point covers 3.6 metres in Rome at zoom 14', () => {
  expect(getMetresPerPoint(41.9, 14)).toBeCloseTo(3.56);
});
