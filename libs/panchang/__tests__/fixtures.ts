import * as fc from 'fast-check';

import {
  addDays,
  countDaysBetween,
  FIRST_SUPPORTED_DATE,
  getLocalTime,
  LAST_SUPPORTED_DATE,
} from '..';

export const NEW_DELHI = {
  lat: 28.6139,
  lon: 77.209,
  timeZone: 'Asia/Kolkata',
};
export const EDISON = {
  lat: 40.5187,
  lon: -74.4121,
  timeZone: 'America/New_York',
};
export const LONDON = { lat: 51.5074, lon: -0.1278, timeZone: 'Europe/London' };
export const SINGAPORE = {
  lat: 1.3521,
  lon: 103.8198,
  timeZone: 'Asia/Singapore',
};
export const SYDNEY = {
  lat: -33.8688,
  lon: 151.2093,
  timeZone: 'Australia/Sydney',
};
export const REYKJAVIK = {
  lat: 64.1466,
  lon: -21.9426,
  timeZone: 'Atlantic/Reykjavik',
};
export const TROMSO = { lat: 69.6492, lon: 18.9553, timeZone: 'Europe/Oslo' };
export const KIRITIMATI = {
  lat: 1.8721,
  lon: -157.4278,
  timeZone: 'Pacific/Kiritimati',
};
export const APIA = { lat: -13.8333, lon: -171.7667, timeZone: 'Pacific/Apia' };

export const PROPERTY_OPTIONS = { seed: 108, numRuns: 100 };

const LAST_DAY_OFFSET = countDaysBetween(
  FIRST_SUPPORTED_DATE,
  LAST_SUPPORTED_DATE,
);

/** Any supported date whose next day is supported too. */
export const anyDate = fc
  .integer({ min: 0, max: LAST_DAY_OFFSET - 1 })
  .map(offset => addDays(FIRST_SUPPORTED_DATE, offset));

/** A location at up to `maximumLatitude`, in the fixed zone of its longitude. */
export function createLocationArbitrary(maximumLatitude) {
  const createDegrees = limit =>
    fc
      .integer({ min: -limit * 100, max: limit * 100 })
      .map(value => value / 100);
  return fc
    .tuple(createDegrees(maximumLatitude), createDegrees(180))
    .map(([lat, lon]) => {
      const hours = Math.round(lon / 15);
      // The sign of an Etc zone is the opposite of its offset.
      return {
        lat,
        lon,
        timeZone: `Etc/GMT${hours > 0 ? '-' : '+'}${Math.abs(hours)}`,
      };
    });
}

export const anyLocation = fc.oneof(
  createLocationArbitrary(90),
  fc.constantFrom(NEW_DELHI, EDISON, SYDNEY, TROMSO),
);

export function getSecondsApart(first, second) {
  return Math.abs(Date.parse(first) - Date.parse(second)) / 1000;
}

/** Formats an ISO instant as `YYYY-MM-DD HH:mm` at `location`. */
export function formatLocal(instant, location) {
  const { date, hour, minute } = getLocalTime(
    Date.parse(instant),
    location.timeZone,
  );
  return `${date} ${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

export function expectSpansToMeet(spans) {
  expect(spans.slice(1).map(({ start }) => start)).toEqual(
    spans.slice(0, -1).map(({ end }) => end),
  );
}
