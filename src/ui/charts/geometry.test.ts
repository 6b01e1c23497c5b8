import * as fc from 'fast-check';

import { createScale, getValueTicks } from './geometry';

test('ticks are round numbers', () => {
  expect(getValueTicks([247_000, 296_000])).toEqual([240_000, 260_000, 280_000, 300_000]);
});

test('a change of 0.1% spans a small part of the axis', () => {
  expect(getValueTicks([300_000, 300_300])).toEqual([290_000, 295_000, 300_000, 305_000, 310_000]);
});

test('two to six ticks enclose any series', () => {
  const property = fc.property(fc.array(fc.integer(), { minLength: 1 }), (values) => {
    const ticks = getValueTicks(values);

    expect([2, 3, 4, 5, 6]).toContain(ticks.length);
    expect(ticks[0]).toBeLessThanOrEqual(Math.min(...values));
    expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...values));
  });
  fc.assert(property, { seed: 1, examples: [[[0]]] });
});

test('a zero-width domain maps to the middle of the output', () => {
  expect(createScale([5, 5], [0, 100])(5)).toBe(50);
});
