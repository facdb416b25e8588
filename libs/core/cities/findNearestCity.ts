import type { City } from './city';
import { getCityTable, readCity } from './cityTable';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Increases with the angle from 0° to 180°, so it can be compared in place of a distance. */
function computeHaversine(degrees: number): number {
  return Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
}

function readPosition(
  rows: string,
  rowOffset: number,
): [lat: number, lon: number] {
  const lonStart = rows.indexOf('|', rowOffset) + 1;
  return [
    Number(rows.slice(rowOffset + 1, lonStart - 1)),
    Number(rows.slice(lonStart, rows.indexOf('|', lonStart))),
  ];
}

/** Returns the offset of the first row at or north of `lat`, or else of the final separator. */
function findLatitudeOffset(rows: string, lat: number): number {
  let low = 0;
  let high = rows.length - 1;
  while (low < high) {
    const middle = rows.lastIndexOf(';', Math.floor((low + high) / 2));
    if (readPosition(rows, middle)[0] < lat) {
      low = rows.indexOf(';', middle + 1);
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
  let nearestOffset = 0;
  let nearestHaversine = Infinity;

  /** Returns false when this row and all beyond it are too far by latitude alone. */
  function visitRow(rowOffset: number): boolean {
    const [rowLat, rowLon] = readPosition(rows, rowOffset);
    const latitudeTerm = computeHaversine(rowLat - lat);
    if (latitudeTerm >= nearestHaversine) {
      return false;
    }
    const haversine =
      latitudeTerm +
      cosineOfLat *
        Math.cos(rowLat * RADIANS_PER_DEGREE) *
        computeHaversine(rowLon - lon);
    if (haversine < nearestHaversine) {
      nearestHaversine = haversine;
      nearestOffset = rowOffset;
    }
    return true;
  }

  let northOffset = findLatitudeOffset(rows, lat);
  let southOffset = northOffset;
  let continuesNorth = true;
  let continuesSouth = true;
  while (continuesNorth || continuesSouth) {
    continuesNorth &&= northOffset < rows.length - 1 && visitRow(northOffset);
    if (continuesNorth) {
      northOffset = rows.indexOf(';', northOffset + 1);
    }
    continuesSouth &&= southOffset > 0;
    if (continuesSouth) {
      southOffset = rows.lastIndexOf(';', southOffset - 1);
      continuesSouth = visitRow(southOffset);
    }
  }
  return readCity(nearestOffset);
}
