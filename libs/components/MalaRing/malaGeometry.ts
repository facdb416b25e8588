/** The drawing's coordinate space: a square around the ring, and the tassel below it. */
export const VIEW_WIDTH = 300;
export const VIEW_HEIGHT = 330;
export const CENTER = VIEW_WIDTH / 2;
export const RING_RADIUS = 138;

const MAX_BEAD_RADIUS = 7;
/** The share of its part of the ring that a bead covers. */
const BEAD_COVERAGE = 0.83;

/** Returns degrees clockwise from the tassel, whose own bead is number 0. */
export function getBeadAngle(beadNumber: number, beadCount: number): number {
  return (360 * beadNumber) / (beadCount + 1);
}

/** Returns one SVG subpath for each bead, so that any number of beads is a single native view. */
export function createBeadPaths(beadCount: number): string[] {
  const radius = Math.min(
    MAX_BEAD_RADIUS,
    (BEAD_COVERAGE * Math.PI * RING_RADIUS) / (beadCount + 1),
  );
  const arc = `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 1 0`;
  const diameter = 2 * Number(radius.toFixed(2));
  return Array.from({ length: beadCount }, (_, index) => {
    const radians = (getBeadAngle(index + 1, beadCount) * Math.PI) / 180;
    const left = CENTER - RING_RADIUS * Math.sin(radians) - radius;
    const y = CENTER + RING_RADIUS * Math.cos(radians);
    return `M${left.toFixed(2)} ${y.toFixed(2)}${arc} ${diameter} 0${arc} ${-diameter} 0Z`;
  });
}
