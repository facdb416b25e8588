const MAXIMUM_ITERATION_COUNT = 60;

export interface Point {
  x: number;
  y: number;
}

/**
 * Finds the zero of an increasing, nearly linear function by the secant method, from two
 * of its points. A step that would leave the known bracket is replaced by bisection.
 * Stops once a step is smaller than `tolerance`.
 */
export function findRoot(
  evaluate: (x: number) => number,
  first: Point,
  second: Point,
  tolerance: number,
): number {
  let { x: previousX, y: previousY } = first;
  let { x, y } = second;
  let lowerX = previousY < 0 ? previousX : -Infinity;
  let upperX = previousY < 0 ? Infinity : previousX;
  for (
    let count = 0;
    count < MAXIMUM_ITERATION_COUNT && y !== previousY;
    count++
  ) {
    if (y < 0) lowerX = x;
    else upperX = x;
    const secantX = x + (y * (previousX - x)) / (y - previousY);
    previousX = x;
    previousY = y;
    x =
      secantX >= lowerX && secantX <= upperX ? secantX : (lowerX + upperX) / 2;
    if (Math.abs(x - previousX) < tolerance) break;
    y = evaluate(x);
  }
  return x;
}
