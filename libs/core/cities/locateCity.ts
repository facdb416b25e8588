import {
  getUtcOffsetMinutes,
  isKnownTimeZone,
  type Location,
} from '../../panchang';
import type { City } from './city';
import { findNearestCity } from './findNearestCity';

/** The step between India and China. Almost no land border has a larger one. */
const MAX_BORDER_OFFSET_MINUTES = 150;

/**
 * Returns the device's position under the name of the nearest listed city. The device's time zone
 * is kept, since it is right near a border, unless it is unknown or too far off to be the local one.
 */
export function locateCity(
  { lat, lon, timeZone }: Location,
  instantMs: number,
): City {
  const city = findNearestCity(lat, lon);
  const isDeviceZoneLocal =
    isKnownTimeZone(timeZone) &&
    Math.abs(
      getUtcOffsetMinutes(instantMs, timeZone) -
        getUtcOffsetMinutes(instantMs, city.timeZone),
    ) <= MAX_BORDER_OFFSET_MINUTES;
  return {
    ...city,
    lat,
    lon,
    timeZone: isDeviceZoneLocal ? timeZone : city.timeZone,
  };
}
