import { assertTimeZone } from './time/timeZone';

export interface Location {
  /** Degrees north. */
  lat: number;
  /** Degrees east. */
  lon: number;
  /** IANA name. */
  timeZone: string;
}

function assertCoordinate(name: string, degrees: number, limit: number): void {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > limit) {
    throw new RangeError(
      `${name} must be between -${limit} and ${limit} degrees, received ${degrees}`,
    );
  }
}

export function assertLocation({ lat, lon, timeZone }: Location): void {
  assertCoordinate('latitude', lat, 90);
  assertCoordinate('longitude', lon, 180);
  assertTimeZone(timeZone);
}

/** A string that differs whenever a calendar result can differ. */
export function getLocationKey({ lat, lon, timeZone }: Location): string {
  return `${lat},${lon},${timeZone}`;
}
