export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The remainder in [0, divisor), also for a negative `value`. */
export function getRemainder(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

/** Reduces `degrees` to [-180, 180). */
export function getSignedAngle(degrees: number): number {
  return getRemainder(degrees + 180, 360) - 180;
}

/** The integers from `first` to `last`, inclusive. */
export function listIntegers(first: number, last: number): number[] {
  const integers = [];
  for (let integer = first; integer <= last; integer++) integers.push(integer);
  return integers;
}
