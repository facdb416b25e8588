import * as fc from 'fast-check';

import { addDays, computePanchangDetails } from '../..';
import {
  anyDate,
  anyLocation,
  expectSpansToMeet,
  NEW_DELHI,
  PROPERTY_OPTIONS,
} from '../../__tests__/fixtures';

function assertForAnyDay(check) {
  fc.assert(
    fc.property(anyDate, anyLocation, (date, location) => {
      check(
        computePanchangDetails(date, location),
        computePanchangDetails(addDays(date, 1), location),
      );
    }),
    PROPERTY_OPTIONS,
  );
}

describe.each(['tithiSpans', 'nakshatraSpans', 'yogaSpans', 'karanaSpans'])(
  '%s',
  field => {
    test('consecutive spans meet', () => {
      assertForAnyDay(day => expectSpansToMeet(day[field]));
    });

    test('the first span contains sunrise', () => {
      assertForAnyDay(day => {
        const { start, end } = day[field][0];
        expect(start <= day.sunrise && day.sunrise < end).toBe(true);
      });
    });

    test('the last span is the first of the next day', () => {
      assertForAnyDay((day, nextDay) =>
        expect(day[field].at(-1)).toEqual(nextDay[field][0]),
      );
    });
  },
);

test('sunset lies between the two sunrises at any latitude', () => {
  assertForAnyDay(({ sunrise, sunset, nextSunrise }) =>
    expect(sunrise < sunset && sunset < nextSunrise).toBe(true),
  );
});

test('the choghadiyas fill the time from one sunrise to the next day’s', () => {
  assertForAnyDay((day, nextDay) =>
    expectSpansToMeet([
      { end: day.sunrise },
      ...day.dayChoghadiyas,
      ...day.nightChoghadiyas,
      { start: nextDay.sunrise },
    ]),
  );
});

test('the Brahma muhurat before sunrise is that of the previous day', () => {
  assertForAnyDay((day, nextDay) =>
    expect(nextDay.previousBrahmaMuhurat).toEqual(day.brahmaMuhurat),
  );
});

test('a skipped tithi is listed between the tithis of the two sunrises', () => {
  const { tithiSpans } = computePanchangDetails('2025-12-04', NEW_DELHI);

  expect(tithiSpans.map(({ index }) => index)).toEqual([14, 15, 16]);
});
