import type { PanchangDay, PanchangDetails, TimeSpan } from '../../panchang';
import { MINUTE_MS } from '../../panchang/time/units';
import type { SkyName } from '../../styles/artwork';

export type PeriodName = 'rahukaal' | 'abhijit' | 'brahma';

export type Countdown =
  | { kind: 'periodEnd' | 'periodStart'; period: PeriodName; targetMs: number }
  | { kind: 'sunrise' | 'sunset'; targetMs: number };

export function isWithinSpan(span: TimeSpan, instantMs: number): boolean {
  return (
    Date.parse(span.start) <= instantMs && instantMs < Date.parse(span.end)
  );
}

/** Returns where `instantMs` lies in `span`: 0 at its start, 1 at its end, and beyond those outside it. */
export function getSpanFraction(span: TimeSpan, instantMs: number): number {
  const startMs = Date.parse(span.start);
  return (instantMs - startMs) / (Date.parse(span.end) - startMs);
}

export function getSkyName(
  { sunrise, sunset, polarFallback }: PanchangDay,
  instantMs: number,
): SkyName {
  if (polarFallback) {
    return polarFallback.kind === 'polar-day' ? 'day' : 'night';
  }
  const minutesSinceSunrise = (instantMs - Date.parse(sunrise)) / MINUTE_MS;
  const minutesSinceSunset = (instantMs - Date.parse(sunset)) / MINUTE_MS;
  if (minutesSinceSunrise < -45 || minutesSinceSunset > 45) return 'night';
  if (minutesSinceSunrise < 120) return 'sunrise';
  return minutesSinceSunset < -90 ? 'day' : 'sunset';
}

/** Returns this morning's Brahma muhurat until sunrise, and tomorrow's afterwards. */
export function getUpcomingBrahmaMuhurat(
  day: PanchangDetails,
  instantMs: number,
): TimeSpan {
  return instantMs < Date.parse(day.sunrise)
    ? day.previousBrahmaMuhurat
    : day.brahmaMuhurat;
}

/** Returns the end of the period in progress, rahukaal first, or else the day's next event. */
export function getCountdown(
  day: PanchangDetails,
  instantMs: number,
): Countdown {
  const periods: [PeriodName, TimeSpan][] = [
    ['rahukaal', day.rahukaal],
    ['abhijit', day.abhijit],
    ['brahma', getUpcomingBrahmaMuhurat(day, instantMs)],
  ];
  const currentPeriod = periods.find(([, span]) =>
    isWithinSpan(span, instantMs),
  );
  if (currentPeriod) {
    const [period, span] = currentPeriod;
    return { kind: 'periodEnd', period, targetMs: Date.parse(span.end) };
  }
  const events: Countdown[] = [
    { kind: 'sunrise', targetMs: Date.parse(day.sunrise) },
    {
      kind: 'periodStart',
      period: 'rahukaal',
      targetMs: Date.parse(day.rahukaal.start),
    },
    {
      kind: 'periodStart',
      period: 'abhijit',
      targetMs: Date.parse(day.abhijit.start),
    },
    { kind: 'sunset', targetMs: Date.parse(day.sunset) },
  ];
  const [nextEvent] = events
    .filter(({ targetMs }) => targetMs > instantMs)
    .sort((first, second) => first.targetMs - second.targetMs);
  return (
    nextEvent ?? { kind: 'sunrise', targetMs: Date.parse(day.nextSunrise) }
  );
}
