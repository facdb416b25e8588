import { findStart, KARANA } from '../astronomy/divisions';
import {
  getDaylightInterval,
  getPositionInstant,
  getWholeInterval,
  type HinduDay,
} from '../day/hinduDay';
import type { LocalSky } from '../day/localSky';
import {
  getDurationMs,
  intersectIntervals,
  type Interval,
} from '../time/interval';
import { GHATI_MS } from '../time/units';
import type { DaySelection } from './daySelection';
import type { Evaluation, TithiEvaluation } from './evaluation';
import { MAKARA_INDEX } from './ingressSelection';
import { getObservanceInterval, MIDNIGHT_POSITION } from './observance';

export type WindowKind =
  | 'daylight'
  | 'purvahna'
  | 'madhyahna'
  | 'aparahna'
  | 'pradosh'
  | 'nishita'
  | 'after-bhadra'
  | 'sunrise-to-moonrise'
  | 'sunrise-to-sunrise';

export interface DisplayedWindow {
  kind: WindowKind;
  interval: Interval;
}

function lastsOneGhati(interval: Interval): boolean {
  return getDurationMs(interval) >= GHATI_MS;
}

/** Clips `interval` to `tithi`, unless less than one ghati would remain. */
export function clipToTithi(interval: Interval, tithi: Interval): Interval {
  const clipped = intersectIntervals(interval, tithi);
  return lastsOneGhati(clipped) ? clipped : interval;
}

/** Bhadra is the first half of Purnima. */
function findBhadraEnd({ tithiSerial }: DaySelection): number {
  return findStart(KARANA, 2 * tithiSerial + 1);
}

/** Raksha Bandhan: after sunrise and bhadra, until sunset, or midnight for an evening start. */
function getDayAfterBhadra(
  day: HinduDay,
  selection: DaySelection,
  pradosh: Interval,
): DisplayedWindow {
  const startMs = Math.max(day.sunriseMs, findBhadraEnd(selection));
  const limitMs =
    startMs < day.sunsetMs
      ? day.sunsetMs
      : getPositionInstant(day, MIDNIGHT_POSITION);
  const interval = { startMs, endMs: Math.min(limitMs, selection.tithi.endMs) };
  if (!lastsOneGhati(interval)) return { kind: 'pradosh', interval: pradosh };
  return {
    kind: startMs > day.sunriseMs ? 'after-bhadra' : 'daylight',
    interval,
  };
}

/** Holika Dahan: the part of pradosh after bhadra, or else from bhadra's end until midnight. */
function getEveningAfterBhadra(
  day: HinduDay,
  selection: DaySelection,
  pradosh: Interval,
): DisplayedWindow {
  const startMs = findBhadraEnd(selection);
  const interval = [pradosh.endMs, getPositionInstant(day, MIDNIGHT_POSITION)]
    .map(endMs => ({ startMs, endMs }))
    .find(lastsOneGhati);
  return interval && startMs > pradosh.startMs
    ? { kind: 'after-bhadra', interval }
    : { kind: 'pradosh', interval: pradosh };
}

function getTithiWindow(
  sky: LocalSky,
  day: HinduDay,
  { rule, selection }: TithiEvaluation,
): DisplayedWindow {
  switch (rule.display) {
    case 'sunrise-to-sunrise':
      return { kind: rule.display, interval: getWholeInterval(day) };
    case 'day-after-bhadra':
      return getDayAfterBhadra(
        day,
        selection,
        getObservanceInterval(sky, day, 'pradosh'),
      );
    case 'evening-after-bhadra':
      return getEveningAfterBhadra(
        day,
        selection,
        getObservanceInterval(sky, day, 'pradosh'),
      );
  }
  const observed = getObservanceInterval(sky, day, rule.observance);
  switch (rule.observance) {
    case 'moonrise':
      return {
        kind: 'sunrise-to-moonrise',
        interval: { startMs: day.sunriseMs, endMs: observed.endMs },
      };
    case 'sunrise':
    case 'madhyahna-start':
    case 'sunset':
      return {
        kind: 'daylight',
        interval: clipToTithi(getDaylightInterval(day), selection.tithi),
      };
    default:
      return {
        kind: rule.observance,
        interval: clipToTithi(observed, selection.tithi),
      };
  }
}

/** The time of observance that a list row, a reminder and an export show. */
export function getDisplayedWindow(
  sky: LocalSky,
  evaluation: Evaluation,
): DisplayedWindow {
  const day = sky.getDay(evaluation.daySerial);
  if (evaluation.kind === 'tithi') return getTithiWindow(sky, day, evaluation);
  const interval = getDaylightInterval(day);
  if (
    evaluation.kind === 'ingress' &&
    evaluation.selection.signIndex === MAKARA_INDEX
  ) {
    interval.startMs = Math.max(
      interval.startMs,
      evaluation.selection.ingressMs,
    );
  }
  return { kind: 'daylight', interval };
}
