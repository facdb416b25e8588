export function VerseOfDayCard(): null {
  return null;
}
