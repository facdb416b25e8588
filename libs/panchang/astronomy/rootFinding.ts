const MAXIMUM_ITERATION_COUNT = 40;

export interface Point {
  x: number;
  y: number;
}

/**
 * Finds a zero of a nearly linear function by the secant method, starting from two
 * of its points. Stops once a step is smaller than `tolerance`.
 */
export function findRoot(
  evaluate: (x: number) => number,
  first: Point,
  second: Point,
  tolerance: number,
): number {
  let { x: previousX, y: previousY } = first;
  let { x, y } = second;
  for (
    let count = 0;
    count < MAXIMUM_ITERATION_COUNT && y !== previousY;
    count++
  ) {
    const step = (y * (previousX - x)) / (y - previousY);
    previousX = x;
    previousY = y;
    x += step;
    if (Math.abs(step) < tolerance) break;
    y = evaluate(x);
  }
  return x;
}
