export function PracticeCard(): null {
  return null;
}
