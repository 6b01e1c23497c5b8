/** Narrows any interval of prices or rates to well below the precision that is shown. */
const ITERATION_COUNT = 64;

/**
 * Returns the largest value from 0 to `upperBound` that satisfies `predicate`, or 0 if none does.
 * `predicate` must be true up to a threshold and false above it.
 */
export function findLargestValue(
  upperBound: number,
  predicate: (value: number) => boolean,
): number {
  let low = 0;
  let high = upperBound;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const middle = (low + high) / 2;
    if (predicate(middle)) low = middle;
    else high = middle;
  }
  return low;
}
