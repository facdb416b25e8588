import type { City } from './city';
import { getCityTable, readCity } from './cityTable';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Increases with the angle from 0° to 180°, so it can be compared in place of a distance. */
function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

/** Returns the index of the first row at or north of `lat`. */
function findLatitudeIndex(rows: string[], lat: number): number {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (parseFloat(rows[middle]) < lat) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Returns the listed city at the shortest great-circle distance, however far that is. */
export function findNearestCity(lat: number, lon: number): City {
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(
      `lat must be within ±90 degrees and lon within ±180, received ${lat}, ${lon}`,
    );
  }
  const { rows } = getCityTable();
  const cosineOfLat = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearestIndex = 0;
  let nearestHaversine = Infinity;

  /** Returns false when this row and all beyond it are too far by latitude alone. */
  function visitRow(index: number): boolean {
    const row = rows[index];
    if (row === undefined) {
      return false;
    }
    const rowLat = parseFloat(row);
    const latitudeTerm = computeHaversine(rowLat - lat);
    if (latitudeTerm >= nearestHaversine) {
      return false;
    }
    const rowLon = parseFloat(row.slice(row.indexOf('|') + 1));
    const haversine =
      latitudeTerm +
      cosineOfLat *
        Math.cos(rowLat * RADIANS_PER_DEGREE) *
        computeHaversine(rowLon - lon);
    if (haversine < nearestHaversine) {
      nearestHaversine = haversine;
      nearestIndex = index;
    }
    return true;
  }

  const startIndex = findLatitudeIndex(rows, lat);
  for (let offset = 0; ; offset += 1) {
    const continuesNorth = visitRow(startIndex + offset);
    const continuesSouth = visitRow(startIndex - offset - 1);
    if (!continuesNorth && !continuesSouth) {
      return readCity(nearestIndex);
    }
  }
}
