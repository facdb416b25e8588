// Each approximation is compared with astronomy-engine evaluated directly.
import {
  Body,
  EclipticGeoMoon,
  Observer,
  SearchRiseSet,
  SunPosition,
} from 'astronomy-engine';
import * as fc from 'fast-check';

import { computePanchangDetails } from '../..';
import {
  anyDate,
  createLocationArbitrary,
  getSecondsApart,
  PROPERTY_OPTIONS,
} from '../../__tests__/fixtures';
import { getSignedAngle } from '../../arithmetic';
import { convertToSidereal } from '../ayanamsa';
import { findStart, LUNATION } from '../divisions';
import { getLongitude, MOON, SUN } from '../ephemeris';
import { estimateNewMoonLongitude } from '../newMoonEstimate';
import { createAstroTime, getDaysSinceJ2000 } from '../timeScale';

const anyDays = fc
  .integer({ min: -3_650_000, max: 3_690_000 })
  .map(value => value / 100);

function searchEvent(body, direction, { lat, lon }, startMs, endMs) {
  const limitDays = (endMs - startMs) / 86_400_000;
  const time = SearchRiseSet(
    body,
    new Observer(lat, lon, 0),
    direction,
    new Date(startMs),
    limitDays,
  );
  return time && time.date.toISOString();
}

function expectSameEvent(actual, expected) {
  expect(actual === null).toBe(expected === null);
  if (expected !== null)
    expect(getSecondsApart(actual, expected)).toBeLessThan(2);
}

test.each([
  ['Sun', 0.1, SUN, time => SunPosition(time).elon],
  ['Moon', 1, MOON, time => EclipticGeoMoon(time).lon],
])(
  'the interpolated %s is within %s arcseconds',
  (_, tolerance, body, computeLongitude) => {
    fc.assert(
      fc.property(anyDays, days => {
        const time = createAstroTime(days);
        const error = getSignedAngle(
          getLongitude(body, days) -
            convertToSidereal(computeLongitude(time), time),
        );
        expect(Math.abs(error) * 3600).toBeLessThan(tolerance);
      }),
      PROPERTY_OPTIONS,
    );
  },
);

test('the estimated longitude of a new moon is within 0.05 degrees', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1230, max: 1250 }), lunation => {
      const expected = getLongitude(
        SUN,
        getDaysSinceJ2000(findStart(LUNATION, lunation)),
      );
      expect(estimateNewMoonLongitude(lunation)).toBeCloseTo(expected, 1);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['sunset', Body.Sun, -1],
  ['moonrise', Body.Moon, 1],
  ['moonset', Body.Moon, -1],
])('%s is the first one after sunrise', (field, body, direction) => {
  fc.assert(
    fc.property(anyDate, createLocationArbitrary(58), (date, location) => {
      const day = computePanchangDetails(date, location);
      const expected = searchEvent(
        body,
        direction,
        location,
        Date.parse(day.sunrise),
        Date.parse(day.nextSunrise),
      );
      expectSameEvent(day[field], expected);
    }),
    PROPERTY_OPTIONS,
  );
});
