import { listIntegers } from '../arithmetic';
import { memoize } from '../memoize';

const CACHED_DAY_COUNT = 2048;

export interface InterpolationOptions {
  /** Returns the value of every channel at a time in days. */
  sample: (days: number) => number[];
  segmentDays: number;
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
 * Approximates `sample` with one cached polynomial per segment and channel.
 * Segments lie on a fixed grid, so no result depends on earlier calls. The
 * Chebyshev-Lobatto nodes include both ends, so adjacent segments meet.
 */
export function createInterpolator({
  sample,
  segmentDays,
  nodeCount,
}: InterpolationOptions): (days: number, channel: number) => number {
  const lastIndex = nodeCount - 1;
  const nodes = listIntegers(0, lastIndex).map(
    index => (1 - Math.cos((Math.PI * index) / lastIndex)) / 2,
  );
  // The two entries let consecutive segments share the sample at their common end.
  const getEndSample = memoize(
    (segment: number) => sample(segment * segmentDays),
    2,
  );

  const getCoefficients = memoize((segment: number) => {
    const samples = nodes.map(node =>
      Number.isInteger(node)
        ? getEndSample(segment + node)
        : sample((segment + node) * segmentDays),
    );
    return samples[0].map((_, channel) =>
      computeDividedDifferences(
        nodes,
        samples.map(values => values[channel]),
      ),
    );
  }, CACHED_DAY_COUNT / segmentDays);

  return (days, channel) => {
    const segment = Math.floor(days / segmentDays);
    const position = days / segmentDays - segment;
    const coefficients = getCoefficients(segment)[channel];
    let value = coefficients[lastIndex];
    for (let index = lastIndex - 1; index >= 0; index--) {
      value = value * (position - nodes[index]) + coefficients[index];
    }
    return value;
  };
}
