export const SCREEN_MARGIN = 16;
export const CARD_GAP = 12;
export const MIN_TOUCH_SIZE = 48;

export const RADII = {
  hero: 28,
  card: 24,
  list: 20,
  field: 16,
  tile: 14,
  iconBox: 12,
  pill: 999,
} as const;

export const DURATIONS_MS = {
  toggle: 200,
  sheet: 300,
  shimmer: 1200,
  sunTravel: 900,
} as const;

/** Returns the `hitSlop` that extends a control drawn at `size` to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TOUCH_SIZE - size) / 2);
}
