import type { City } from './city';

/**
 * Maps the first character of a search key to its entries, each `\n<key>\t<row index>`, largest
 * population first. A lookup is then a native string search, with no index to build on the phone.
 */
export type NameIndex = Record<string, string | undefined>;

export type RegionRow = [
  countryCode: string,
  name: string | null,
  nameHi: string | null,
  code: string | null,
];

/** The format of `cities.generated.json`. */
export interface CityTable {
  attribution: string;
  countries: Record<string, [name: string, nameHi: string]>;
  regions: RegionRow[];
  timeZones: string[];
  /** `lat|lon|id|name|nameHi|region index|time zone index`, from south to north. */
  rows: string[];
  names: NameIndex;
  aliases: NameIndex;
}

let table: CityTable | undefined;

/** Loads the table on first use, which keeps it out of startup. */
export function getCityTable(): CityTable {
  table ??=
    require('../../../content/cities/cities.generated.json') as CityTable;
  return table;
}

export function readCity(rowIndex: number): City {
  const { rows, regions, countries, timeZones } = getCityTable();
  const [lat, lon, id, name, nameHi, regionIndex, timeZoneIndex] =
    rows[rowIndex].split('|');
  const [countryCode, region, regionHi, regionCode] =
    regions[Number(regionIndex)];
  const [country, countryHi] = countries[countryCode];
  return {
    id,
    name,
    nameHi: nameHi || null,
    region,
    regionHi,
    regionCode,
    country,
    countryHi,
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
    timeZone: timeZones[Number(timeZoneIndex)],
  };
}
