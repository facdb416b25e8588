import { listIntegers } from '../arithmetic';
import { findInterval, TITHI } from '../astronomy/divisions';
import {
  getDaylightInterval,
  getPositionInstant,
  getPositionInterval,
} from '../day/hinduDay';
import { getDateOfSerial, getLocalSky, type LocalSky } from '../day/localSky';
import type { Location } from '../location';
import {
  formatInstant,
  formatInterval,
  getDurationMs,
  getIntervalPart,
  type Interval,
  type TimeSpan,
} from '../time/interval';
import { GHATI_MS } from '../time/units';
import { type DaySelection, selectDay } from './daySelection';
import {
  clipToTithi,
  getDisplayedWindow,
  type WindowKind,
} from './displayedWindow';
import type { TithiEvaluation } from './evaluation';
import { getObservanceInterval } from './observance';
import {
  createOccurrence,
  type FestivalOccurrence,
  getEvaluation,
  type OccurrenceRef,
} from './occurrences';

const NAVRATRI_DAY_COUNT = 9;
const ALL_DAY_WINDOW_KINDS: WindowKind[] = [
  'daylight',
  'sunrise-to-moonrise',
  'sunrise-to-sunrise',
];

export interface NavratriDay {
  /** 1 to 9. Two days share a `date` where a tithi is skipped. */
  day: number;
  date: string;
  /** The day after `date` where the tithi is repeated, otherwise equal to it. */
  endDate: string;
}

export interface FestivalDetails extends FestivalOccurrence {
  /** The sunrise of `date`, at which a fast begins. */
  fastStart: string;
  sunset: string;
  /** Null where the observance has no narrower time than the day. */
  puja: TimeSpan | null;
  /** For an Ekadashi, the time on the next day for breaking the fast. */
  parana: TimeSpan | null;
  navratriDays: NavratriDay[] | null;
  /** The times of day are borrowed from the nearest date with a sunrise and a sunset. */
  isPolarFallback: boolean;
}

function computePuja(
  sky: LocalSky,
  evaluation: TithiEvaluation,
): TimeSpan | null {
  const { rule, selection, daySerial } = evaluation;
  if (rule.pujaPositions) {
    const interval = getPositionInterval(
      sky.getDay(daySerial),
      ...rule.pujaPositions,
    );
    return formatInterval(clipToTithi(interval, selection.tithi));
  }
  const { kind, interval } = getDisplayedWindow(sky, evaluation);
  return ALL_DAY_WINDOW_KINDS.includes(kind) ? null : formatInterval(interval);
}

/**
 * Parana follows Hari Vasara, the first quarter of Dwadashi, in the first three
 * muhurtas of the next day. If Hari Vasara outlasts those, parana is in aparahna.
 * Only the end of Dwadashi can make it shorter than a ghati.
 */
function computeParana(
  sky: LocalSky,
  { tithiSerial, daySerial }: DaySelection,
): Interval {
  const day = sky.getDay(daySerial + 1);
  const dwadashi = findInterval(TITHI, tithiSerial + 1);
  const hariVasaraEndMs = getIntervalPart(dwadashi, 0, 4).endMs;
  const morningEndMs = getPositionInstant(day, 3);
  if (hariVasaraEndMs < morningEndMs) {
    const startMs = Math.max(day.sunriseMs, hariVasaraEndMs);
    const endMs = Math.max(morningEndMs, startMs + GHATI_MS);
    return { startMs, endMs: Math.min(endMs, dwadashi.endMs) };
  }
  const aparahna = getObservanceInterval(sky, day, 'aparahna');
  const muhurtaMs = Math.round(getDurationMs(getDaylightInterval(day)) / 15);
  const startMs = Math.max(aparahna.startMs, hariVasaraEndMs);
  return {
    startMs,
    endMs: Math.max(aparahna.endMs, startMs + muhurtaMs, startMs + GHATI_MS),
  };
}

/** The first day follows the festival's rule and the others the tithi at sunrise. */
function listNavratriDays(
  sky: LocalSky,
  { tithiSerial, daySerial }: DaySelection,
): NavratriDay[] {
  const startSerials = [
    daySerial,
    ...listIntegers(1, NAVRATRI_DAY_COUNT).map(
      offset =>
        selectDay(sky, { observance: 'sunrise' }, tithiSerial + offset)
          .daySerial,
    ),
  ];
  return listIntegers(1, NAVRATRI_DAY_COUNT).map(day => ({
    day,
    date: getDateOfSerial(sky, startSerials[day - 1]),
    endDate: getDateOfSerial(
      sky,
      Math.max(startSerials[day - 1], startSerials[day] - 1),
    ),
  }));
}

/** Throws a RangeError if `ref` matches no occurrence. */
export function computeFestivalDetails(
  ref: OccurrenceRef,
  location: Location,
): FestivalDetails {
  const sky = getLocalSky(location);
  const evaluation = getEvaluation(sky, ref);
  const day = sky.getDay(evaluation.daySerial);
  const details: FestivalDetails = {
    ...createOccurrence(sky, evaluation),
    fastStart: formatInstant(day.sunriseMs),
    sunset: formatInstant(day.sunsetMs),
    puja: null,
    parana: null,
    navratriDays: null,
    isPolarFallback: day.fallback !== null,
  };
  if (evaluation.kind !== 'tithi') return details;
  const { rule, selection } = evaluation;
  return {
    ...details,
    puja: computePuja(sky, evaluation),
    parana:
      details.ekadashiId === null
        ? null
        : formatInterval(computeParana(sky, selection)),
    navratriDays: rule.isNavratri ? listNavratriDays(sky, selection) : null,
  };
}
