export interface City {
  /** The GeoNames ID, or a slug for a town that GeoNames does not list. */
  id: string;
  name: string;
  nameHi: string | null;
  /** The state or province; null where the country has none. */
  region: string | null;
  regionHi: string | null;
  /** The abbreviation that addresses use, such as `NJ`; null where none is customary. */
  regionCode: string | null;
  country: string;
  countryHi: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  lat: number;
  lon: number;
  /** An IANA time zone. */
  timeZone: string;
}
