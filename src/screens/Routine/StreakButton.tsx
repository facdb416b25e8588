export function StreakButton(): null {
  return null;
}
