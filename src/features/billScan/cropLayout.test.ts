import { computeCropLayout } from './cropLayout';

const FRAME = { width: 320, height: 60 };
const CENTRAL_BOX = { left: 0.4, top: 0.3, width: 0.1, height: 0.02 };

test('a box away from the edges is centred in the frame', () => {
  const { highlight } = computeCropLayout(CENTRAL_BOX, 0.75, FRAME);

  expect(highlight.left + highlight.width / 2).toBeCloseTo(160);
  expect(highlight.top + highlight.height / 2).toBeCloseTo(30);
});

test('the photo keeps its aspect ratio', () => {
  const { photo } = computeCropLayout(CENTRAL_BOX, 1.5, FRAME);

  expect(photo.width / photo.height).toBeCloseTo(1.5);
});

test.each([
  ['in a corner', { left: 0.89, top: 0.97, width: 0.1, height: 0.02 }],
  ['as wide as the page', { left: 0, top: 0, width: 1, height: 0.02 }],
  ['on a sideways page', { left: 0.2, top: 0.4, width: 0.02, height: 0.3 }],
])('a box %s is wholly visible', (_description, box) => {
  const { left, top, width, height } = computeCropLayout(box, 0.75, FRAME).highlight;

  expect(Math.min(left, top)).toBeGreaterThanOrEqual(0);
  expect(left + width).toBeLessThanOrEqual(FRAME.width);
  expect(top + height).toBeLessThanOrEqual(FRAME.height);
});
