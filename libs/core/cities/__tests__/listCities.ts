import { getCityTable, readCity } from '../cityTable';

export function listCities() {
  const separators = getCityTable().rows.matchAll(/;(?!$)/g);
  return [...separators].map(separator => readCity(separator.index));
}
