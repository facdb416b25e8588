export function NextFestivalCard(): null {
  return null;
}
