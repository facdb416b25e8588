export const ARC_AREA_HEIGHT = 132;
export const LABEL_SIZE = { width: 88, height: 22 };

const ARC_MARGIN = 24;
const ARC_RISE = 88;
const HORIZON_Y = ARC_AREA_HEIGHT - 4;
const PATH_STEP_COUNT = 32;
/** The distance from a point on the arc to the centre of its label. */
const LABEL_OFFSET = 22;

export interface Point {
  x: number;
  y: number;
}

/** Returns the point at `fraction` of daylight, on an arc across an area of `width`. */
export function getArcPoint(fraction: number, width: number): Point {
  'worklet';
  return {
    x: ARC_MARGIN + fraction * (width - 2 * ARC_MARGIN),
    y: HORIZON_Y - ARC_RISE * 4 * fraction * (1 - fraction),
  };
}

export function getArcPath(
  startFraction: number,
  endFraction: number,
  width: number,
): string {
  const points = Array.from({ length: PATH_STEP_COUNT + 1 }, (_, index) =>
    getArcPoint(
      startFraction + ((endFraction - startFraction) * index) / PATH_STEP_COUNT,
      width,
    ),
  );
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Returns the centres of the two labels: above their segments, inside the area and clear of each other. */
export function getLabelCenters(
  abhijitFraction: number,
  rahukaalFraction: number,
  width: number,
): { abhijit: Point; rahukaal: Point } {
  const abhijitPoint = getArcPoint(abhijitFraction, width);
  const rahukaalPoint = getArcPoint(rahukaalFraction, width);
  const direction = Math.sign(rahukaalFraction - abhijitFraction);
  const overlap = Math.max(
    0,
    LABEL_SIZE.width - Math.abs(rahukaalPoint.x - abhijitPoint.x),
  );
  // The arc is steep near the horizon, where a label must move outwards and upwards to clear it.
  const steepness = Math.abs(rahukaalFraction - 0.5);
  const rahukaalX =
    rahukaalPoint.x + direction * (overlap / 2 + steepness * 90);
  const minimumX = LABEL_SIZE.width / 2 + 4;
  return {
    abhijit: {
      x: abhijitPoint.x - (direction * overlap) / 2,
      y: abhijitPoint.y - LABEL_OFFSET,
    },
    rahukaal: {
      x: Math.min(Math.max(rahukaalX, minimumX), width - minimumX),
      y: rahukaalPoint.y - LABEL_OFFSET - steepness ** 2 * 130,
    },
  };
}
