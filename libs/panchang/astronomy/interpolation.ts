import { listIntegers } from '../arithmetic';
import { memoize } from '../memoize';

const CACHED_STEP_COUNT = 1024;

export interface InterpolationOptions {
  /** Returns the value of every channel at a time in days. No channel may have a trend. */
  sample: (days: number) => number[];
  /** The dominant period of the channels. */
  periodDays: number;
  stepDays: number;
  /** An even number: half of the nodes lie on each side of the interpolated time. */
  nodeCount: number;
}

/** Converts `values` at `nodes` to the coefficients of Newton's form, in place. */
function computeDividedDifferences(
  nodes: number[],
  values: number[],
): number[] {
  for (let order = 1; order < nodes.length; order++) {
    for (let index = nodes.length - 1; index >= order; index--) {
      values[index] =
        (values[index] - values[index - 1]) /
        (nodes[index] - nodes[index - order]);
    }
  }
  return values;
}

/**
 * Approximates `sample` from its nearest `nodeCount` samples. The samples are cached
 * and lie on a fixed grid, so no result depends on earlier calls.
 *
 * The polynomial's variable is sin(π t / periodDays), with t measured from the middle
 * of the nodes. That fits an orbit's first harmonics, and has less than half the error
 * of a polynomial in t.
 */
export function createInterpolator({
  sample,
  periodDays,
  stepDays,
  nodeCount,
}: InterpolationOptions): (days: number, channel: number) => number {
  const lastIndex = nodeCount - 1;
  const radiansPerStep = (Math.PI * stepDays) / periodDays;
  const nodes = listIntegers(0, lastIndex).map(index =>
    Math.sin((index - lastIndex / 2) * radiansPerStep),
  );
  const getSample = memoize(
    (step: number) => sample(step * stepDays),
    CACHED_STEP_COUNT,
  );
  const getCoefficients = memoize((step: number) => {
    const samples = listIntegers(
      step + 1 - nodeCount / 2,
      step + nodeCount / 2,
    ).map(getSample);
    return samples[0].map((_, channel) =>
      computeDividedDifferences(
        nodes,
        samples.map(values => values[channel]),
      ),
    );
  }, CACHED_STEP_COUNT);

  return (days, channel) => {
    const step = Math.floor(days / stepDays);
    const variable = Math.sin((days / stepDays - step - 0.5) * radiansPerStep);
    const coefficients = getCoefficients(step)[channel];
    let value = coefficients[lastIndex];
    for (let index = lastIndex - 1; index >= 0; index--) {
      value = value * (variable - nodes[index]) + coefficients[index];
    }
    return value;
  };
}
