import { getLocalizedField } from '../../localization';
import type { City } from '../cities';
import type { Language } from '../services';

export function getCityName(city: City, language: Language): string {
  return getLocalizedField(city, 'name', language) ?? city.name;
}

/** "Edison, NJ" where a region code is customary, otherwise the name alone. */
export function getCityLabel(city: City, language: Language): string {
  const name = getCityName(city, language);
  return city.regionCode && name === city.name
    ? `${name}, ${city.regionCode}`
    : name;
}

/** "New Jersey, United States" */
export function getCityRegion(city: City, language: Language): string {
  const region = getLocalizedField(city, 'region', language) ?? city.region;
  const country = getLocalizedField(city, 'country', language);
  return region && city.region !== city.name
    ? `${region}, ${country}`
    : country;
}
