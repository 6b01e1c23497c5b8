import range from 'lodash/range';

import { convertStrokeToRing, enclosesArea } from './stroke';

const SIZE = { width: 400, height: 800 };
const BOUNDS = [12.4, 41.8, 12.6, 42];

function buildStroke(path) {
  return path.split(' ').map((pair) => {
    const [x, y] = pair.split(',').map(Number);
    return { x, y };
  });
}

test.each([
  ['a triangle', '0,0 100,0 50,80 2,3'],
  ['a figure eight', '0,100 100,0 100,100 0,0 0,100'],
  ['a loop circled twice', '0,0 90,0 90,90 0,90 0,0 90,0 90,90 0,90 0,0'],
  ['a loop left open', '0,0 0,100 100,100 100,0'],
  ['a narrow loop along a road', '0,0 300,0 300,30 0,30'],
])('%s encloses an area', (_name, path) => {
  expect(enclosesArea(buildStroke(path))).toBe(true);
});

test.each([
  ['a tap', '50,50'],
  ['a tap with jitter', '50,50 56,50 56,56 50,56'],
  ['a diagonal line', '0,0 100,100 200,200'],
  ['a slightly curved line', '0,0 150,40 300,0'],
  ['a retraced line', '0,0 200,200 4,0'],
])('%s encloses no area', (_name, path) => {
  expect(enclosesArea(buildStroke(path))).toBe(false);
});

test('a stroke becomes a closed ring of positions', () => {
  expect(convertStrokeToRing(buildStroke('0,0 400,0 200,800'), SIZE, BOUNDS)).toEqual([
    [12.4, 42],
    [12.6, 42],
    [12.5, 41.8],
    [12.4, 42],
  ]);
});

test('a long stroke is downsampled to 300 positions and the closing one', () => {
  const stroke = range(3000).map((index) => ({ x: index % 400, y: index / 4 }));

  expect(convertStrokeToRing(stroke, SIZE, BOUNDS)).toHaveLength(301);
});
