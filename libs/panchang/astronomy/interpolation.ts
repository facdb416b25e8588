import { listIntegers } from '../arithmetic';
import { memoize } from '../memoize';

const CACHED_STEP_COUNT = 1024;

export interface InterpolationOptions {
  /** Returns the value of every channel at a time in days. */
  sample: (days: number) => number[];
  stepDays: number;
  /** An even number: half of the nodes lie on each side of the interpolated time. */
  nodeCount: number;
}

/** Converts values at 0, 1, 2 and so on to the coefficients of Newton's form, in place. */
function computeDividedDifferences(values: number[]): number[] {
  for (let order = 1; order < values.length; order++) {
    for (let index = values.length - 1; index >= order; index--) {
      values[index] = (values[index] - values[index - 1]) / order;
    }
  }
  return values;
}

/**
 * Approximates `sample` with the polynomial through the nearest `nodeCount` samples.
 * The samples are cached and lie on a fixed grid, so no result depends on earlier calls.
 */
export function createInterpolator({
  sample,
  stepDays,
  nodeCount,
}: InterpolationOptions): (days: number, channel: number) => number {
  const lastIndex = nodeCount - 1;
  const leadingStepCount = nodeCount / 2 - 1;
  const getSample = memoize(
    (node: number) => sample(node * stepDays),
    CACHED_STEP_COUNT,
  );
  const getCoefficients = memoize((firstNode: number) => {
    const samples = listIntegers(firstNode, firstNode + lastIndex).map(
      getSample,
    );
    return samples[0].map((_, channel) =>
      computeDividedDifferences(samples.map(values => values[channel])),
    );
  }, CACHED_STEP_COUNT);

  return (days, channel) => {
    const firstNode = Math.floor(days / stepDays) - leadingStepCount;
    const position = days / stepDays - firstNode;
    const coefficients = getCoefficients(firstNode)[channel];
    let value = coefficients[lastIndex];
    for (let index = lastIndex - 1; index >= 0; index--) {
      value = value * (position - index) + coefficients[index];
    }
    return value;
  };
}
