import { z } from 'zod';

import { getCivilDate, getUtcOffsetMinutes } from '../../panchang';
import { DAY_MS } from '../../panchang/time/units';
import { getEpochDay } from './streak';

/** The shorter route between zones that are further apart than this crosses the date line. */
const DATE_LINE_OFFSET_MINUTES = 12 * 60;
/** A return to a zone within this time means that the user viewed another city and did not travel. */
const MAX_VIEWING_DURATION_MS = DAY_MS;

export const timeZoneHistorySchema = z.object({
  /** Epoch days that a change of time zone skipped or ended early. */
  skippedDays: z.array(z.int()),
  /** The zones that were left recently, each with the value that `skippedDays` had at that instant. */
  recentDepartures: z.array(
    z.object({
      timeZone: z.string(),
      instantMs: z.number(),
      skippedDays: z.array(z.int()),
    }),
  ),
});

export type TimeZoneHistory = z.infer<typeof timeZoneHistorySchema>;

export interface TimeZoneChange {
  instantMs: number;
  previousTimeZone: string;
  timeZone: string;
}

function getLocalEpochDay(instantMs: number, timeZone: string): number {
  return getEpochDay(getCivilDate(instantMs, timeZone));
}

/** Returns `skippedDays` after travel. A day that becomes today or a future day again is removed. */
function updateSkippedDays(
  skippedDays: number[],
  { instantMs, previousTimeZone, timeZone }: TimeZoneChange,
): number[] {
  const previousDay = getLocalEpochDay(instantMs, previousTimeZone);
  const currentDay = getLocalEpochDay(instantMs, timeZone);
  const offsetChangeMinutes =
    getUtcOffsetMinutes(instantMs, timeZone) -
    getUtcOffsetMinutes(instantMs, previousTimeZone);
  // A westward flight over the date line skips a day even if the city is changed hours
  // after landing, when both zones have the same date again.
  const firstSkippedDay =
    offsetChangeMinutes > DATE_LINE_OFFSET_MINUTES
      ? Math.min(previousDay, currentDay - 1)
      : previousDay;

  const days = new Set(skippedDays.filter(day => day < currentDay));
  for (let day = firstSkippedDay; day < currentDay; day++) {
    days.add(day);
  }
  return [...days];
}

/** A return to a recently left zone restores the days before that departure, so that it closes no gap in a streak. */
export function applyTimeZoneChange(
  history: TimeZoneHistory,
  change: TimeZoneChange,
): TimeZoneHistory {
  const { instantMs, previousTimeZone, timeZone } = change;
  const departures = history.recentDepartures.filter(
    departure => instantMs - departure.instantMs < MAX_VIEWING_DURATION_MS,
  );
  let skippedDays = updateSkippedDays(history.skippedDays, change);

  const reversedDeparture = departures.find(
    departure => departure.timeZone === timeZone,
  );
  if (reversedDeparture) {
    const departureDay = getLocalEpochDay(
      reversedDeparture.instantMs,
      timeZone,
    );
    skippedDays = [
      ...reversedDeparture.skippedDays,
      ...skippedDays.filter(day => day >= departureDay),
    ];
  }
  return {
    skippedDays,
    recentDepartures: [
      ...departures.filter(departure => departure !== reversedDeparture),
      {
        timeZone: previousTimeZone,
        instantMs,
        skippedDays: history.skippedDays,
      },
    ],
  };
}
