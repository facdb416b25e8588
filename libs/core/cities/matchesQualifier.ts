import type { City } from './city';
import { createSearchKey, splitSearchWords } from './searchKey';

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  GB: ['uk', 'britain', 'ब्रिटेन'],
  IN: ['bharat'],
  NL: ['holland'],
  US: ['usa', 'america', 'unitedstatesofamerica', 'अमेरिका'],
};

function createKeys(names: (string | null)[]): string[] {
  return names.flatMap(name => (name ? createSearchKey(name) : []));
}

/** "Uttar Pradesh" gives "up". */
function createInitials(name: string | null): string | null {
  const words = splitSearchWords(name ?? '');
  return words.length > 1 ? words.map(word => word[0]).join('') : null;
}

/** Tests whether `qualifierKey` starts the city's region, its country, or both in that order. */
export function matchesQualifier(city: City, qualifierKey: string): boolean {
  const regionKeys = createKeys([
    city.region,
    city.regionHi,
    city.regionCode,
    createInitials(city.region),
  ]);
  const countryKeys = [
    ...createKeys([city.country, city.countryHi, city.countryCode]),
    ...(COUNTRY_ALIASES[city.countryCode] ?? []),
  ];
  return ['', ...regionKeys].some(regionKey =>
    countryKeys.some(countryKey =>
      (regionKey + countryKey).startsWith(qualifierKey),
    ),
  );
}
