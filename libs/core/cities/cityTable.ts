import type { City } from './city';

/**
 * Maps the first character of a search key to its entries, each `;<key>:<row offset in base 36>`,
 * largest population first. A lookup is a native string search, with no index to build on the phone.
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
  /**
   * `;lat|lon|id|name|nameHi|region index|time zone index` for each city from south to north, then
   * a final `;`. The names are percent-encoded. One ASCII string loads far faster than an array.
   */
  rows: string;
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

/** `rowOffset` is the position in `rows` of the `;` that starts the row. */
export function readCity(rowOffset: number): City {
  const { rows, regions, countries, timeZones } = getCityTable();
  const [lat, lon, id, name, nameHi, regionIndex, timeZoneIndex] = rows
    .slice(rowOffset + 1, rows.indexOf(';', rowOffset + 1))
    .split('|');
  const [countryCode, region, regionHi, regionCode] =
    regions[Number(regionIndex)];
  const [country, countryHi] = countries[countryCode];
  return {
    id,
    name: decodeURIComponent(name),
    nameHi: decodeURIComponent(nameHi) || null,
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
