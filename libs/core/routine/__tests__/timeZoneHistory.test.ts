import { getEpochDay } from '../streak';
import { applyTimeZoneChange, type TimeZoneHistory } from '../timeZoneHistory';

const DELHI = 'Asia/Kolkata';
const LOS_ANGELES = 'America/Los_Angeles';
const NEW_YORK = 'America/New_York';
const SYDNEY = 'Australia/Sydney';

/** Applies `changes`, each a UTC `DDTHH:mm` in January 2027 and a zone, and returns the skipped days of that month. */
function listSkippedDays(firstTimeZone: string, ...changes: string[][]) {
  let history: TimeZoneHistory = { skippedDays: [], recentDepartures: [] };
  let previousTimeZone = firstTimeZone;
  for (const [time, timeZone] of changes) {
    const instantMs = Date.parse(`2027-01-${time}Z`);
    history = applyTimeZoneChange(history, {
      instantMs,
      previousTimeZone,
      timeZone,
    });
    previousTimeZone = timeZone;
  }
  return history.skippedDays.map(day => day - getEpochDay('2026-12-31'));
}

describe('travel', () => {
  test('skips the day that a change to a later date ends early', () => {
    // Noon on 12 January in Los Angeles is 7 am on 13 January in Sydney.
    expect(listSkippedDays(LOS_ANGELES, ['12T20:00', SYDNEY])).toEqual([12]);
  });

  test('skips the day of a flight over the date line when both zones have the same date again', () => {
    // 2 am in Los Angeles and 9 pm in Sydney, both on 13 January.
    expect(listSkippedDays(LOS_ANGELES, ['13T10:00', SYDNEY])).toEqual([12]);
  });

  test('skips two days between zones that are 25 hours apart', () => {
    expect(
      listSkippedDays('Pacific/Pago_Pago', ['12T10:30', 'Pacific/Kiritimati']),
    ).toEqual([11, 12]);
  });

  test('skips nothing between nearby zones with the same date', () => {
    expect(listSkippedDays(NEW_YORK, ['12T15:00', 'Europe/London'])).toEqual(
      [],
    );
  });

  test('skips nothing on a change to an earlier date', () => {
    expect(listSkippedDays(SYDNEY, ['12T20:00', LOS_ANGELES])).toEqual([]);
  });

  test('keeps the outward flight’s skipped day after a return a week later', () => {
    expect(
      listSkippedDays(
        LOS_ANGELES,
        ['13T10:00', SYDNEY],
        ['20T20:00', LOS_ANGELES],
      ),
    ).toEqual([12]);
  });
});

describe('viewing another city', () => {
  test.each([
    ['a later date', NEW_YORK, '13T02:00', DELHI],
    ['an earlier date', DELHI, '12T02:30', NEW_YORK],
    ['the same date west of the date line', LOS_ANGELES, '12T16:00', DELHI],
    ['the same date east of the date line', SYDNEY, '12T10:00', LOS_ANGELES],
  ])('with %s skips nothing', (_title, homeTimeZone, time, viewedTimeZone) => {
    expect(
      listSkippedDays(
        homeTimeZone,
        [time, viewedTimeZone],
        [time, homeTimeZone],
      ),
    ).toEqual([]);
  });

  test('and then a third skips nothing', () => {
    expect(
      listSkippedDays(
        DELHI,
        ['12T02:30', NEW_YORK],
        ['12T02:35', SYDNEY],
        ['12T05:00', DELHI],
      ),
    ).toEqual([]);
  });

  test('after a flight keeps the day that the flight skipped', () => {
    expect(
      listSkippedDays(
        LOS_ANGELES,
        ['13T10:00', SYDNEY],
        ['13T22:00', LOS_ANGELES],
        ['13T22:05', SYDNEY],
      ),
    ).toEqual([12]);
  });

  test('past midnight skips the day whose practice was recorded on the other city’s date', () => {
    // From 9 pm on 12 January in New York, when it is 13 January in Delhi, until 8 am.
    expect(
      listSkippedDays(NEW_YORK, ['13T02:00', DELHI], ['13T13:00', NEW_YORK]),
    ).toEqual([12]);
  });
});
