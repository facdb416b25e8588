export function DayFestivals(_props: { date: string }): null {
  return null;
}
