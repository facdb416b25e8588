import ekadashis from '../../../content/festivals/ekadashis.json';
import { getIndex, TITHI } from '../astronomy/divisions';
import { getLocalSky, type LocalSky } from '../day/localSky';
import { getLunarMonth, getPaksha, type Paksha } from '../day/lunarMonth';
import type { Location } from '../location';
import {
  addDays,
  assertSupportedDate,
  assertSupportedDateRange,
} from '../time/civilDate';
import { formatInstant, formatOptionalInstant } from '../time/interval';
import { getDisplayedWindow, type WindowKind } from './displayedWindow';
import {
  evaluateRule,
  type Evaluation,
  type TithiEvaluation,
} from './evaluation';
import { findEveningMoonrise } from './observance';
import { FESTIVAL_RULES, type FestivalRule, getFestivalRule } from './rules';

/** Two cities differ by up to 3 days, and two occurrences of one vrat by at least 13. */
const MATCH_RADIUS_DAYS = 5;

export interface FestivalOccurrence {
  festivalId: string;
  date: string;
  locationKey: string;
  windowKind: WindowKind;
  /** A night window can start or end after the midnight that ends `date`. */
  windowStart: string;
  windowEnd: string;
  /** True for the vrats of every month, false for annual festivals. */
  isRecurring: boolean;
  /** Null for sankrantis and Holi, like `paksha`. */
  tithiIndex: number | null;
  paksha: Paksha | null;
  /** An ID from `content/festivals/ekadashis.json` if the tithi is an Ekadashi. */
  ekadashiId: string | null;
  /** The sign that the Sun enters at a sankranti; 1 is Mesha. */
  signIndex: number | null;
  /** Set for moonrise fasts and Purnimas, unless `isMoonriseAbsent`. */
  moonrise: string | null;
  /** The Moon does not rise that night, so `windowEnd` must not be shown as a moonrise. */
  isMoonriseAbsent: boolean;
}

/** Identifies an occurrence by a date within five days of it. */
export type OccurrenceRef = Pick<FestivalOccurrence, 'festivalId' | 'date'>;

type TithiFields = Pick<
  FestivalOccurrence,
  'tithiIndex' | 'paksha' | 'ekadashiId' | 'moonrise' | 'isMoonriseAbsent'
>;

const EMPTY_TITHI_FIELDS: TithiFields = {
  tithiIndex: null,
  paksha: null,
  ekadashiId: null,
  moonrise: null,
  isMoonriseAbsent: false,
};

function findEkadashiId(tithiSerial: number): string | null {
  const tithiIndex = getIndex(TITHI, tithiSerial);
  if (tithiIndex % 15 !== 11) return null;
  const { amantaIndex, isAdhika } = getLunarMonth(tithiSerial);
  const ekadashi = ekadashis.find(
    ({ amantaMonth, paksha }) =>
      amantaMonth === (isAdhika ? null : amantaIndex) &&
      paksha === getPaksha(tithiIndex),
  );
  return ekadashi?.id ?? null;
}

function getTithiFields(
  sky: LocalSky,
  { rule, selection, daySerial }: TithiEvaluation,
): TithiFields {
  const tithiIndex = getIndex(TITHI, selection.tithiSerial);
  const showsMoonrise = rule.showsMoonrise ?? rule.observance === 'moonrise';
  const moonriseMs = showsMoonrise
    ? findEveningMoonrise(sky, sky.getDay(daySerial))
    : null;
  return {
    tithiIndex,
    paksha: getPaksha(tithiIndex),
    ekadashiId: findEkadashiId(selection.tithiSerial),
    moonrise: formatOptionalInstant(moonriseMs),
    isMoonriseAbsent: showsMoonrise && moonriseMs === null,
  };
}

function isRecurring(rule: FestivalRule): boolean {
  return (
    (rule.kind === 'tithi' && rule.amantaMonth === null) ||
    (rule.kind === 'ingress' && rule.signIndex === null)
  );
}

export function createOccurrence(
  sky: LocalSky,
  evaluation: Evaluation,
): FestivalOccurrence {
  const { kind, interval } = getDisplayedWindow(sky, evaluation);
  return {
    festivalId: evaluation.rule.id,
    date: evaluation.date,
    locationKey: sky.locationKey,
    windowKind: kind,
    windowStart: formatInstant(interval.startMs),
    windowEnd: formatInstant(interval.endMs),
    isRecurring: isRecurring(evaluation.rule),
    signIndex:
      evaluation.kind === 'ingress' ? evaluation.selection.signIndex : null,
    ...(evaluation.kind === 'tithi'
      ? getTithiFields(sky, evaluation)
      : EMPTY_TITHI_FIELDS),
  };
}

/**
 * Lists the occurrences from `startDate` to `endDate` inclusive, by date, with annual
 * festivals before the vrats of the same date. `festivalIds` limits the rules evaluated.
 */
export function listFestivalOccurrences(
  startDate: string,
  endDate: string,
  location: Location,
  festivalIds?: readonly string[],
): FestivalOccurrence[] {
  assertSupportedDateRange(startDate, endDate);
  const sky = getLocalSky(location);
  return (festivalIds?.map(getFestivalRule) ?? FESTIVAL_RULES)
    .flatMap(rule => evaluateRule(sky, rule, { startDate, endDate }))
    .sort(
      (first, second) =>
        first.daySerial - second.daySerial ||
        FESTIVAL_RULES.indexOf(first.rule) -
          FESTIVAL_RULES.indexOf(second.rule),
    )
    .map(evaluation => createOccurrence(sky, evaluation));
}

function findEvaluation(
  sky: LocalSky,
  { festivalId, date }: OccurrenceRef,
): Evaluation | undefined {
  assertSupportedDate(date);
  return evaluateRule(sky, getFestivalRule(festivalId), {
    startDate: addDays(date, -MATCH_RADIUS_DAYS),
    endDate: addDays(date, MATCH_RADIUS_DAYS),
  })[0];
}

export function getEvaluation(sky: LocalSky, ref: OccurrenceRef): Evaluation {
  const evaluation = findEvaluation(sky, ref);
  if (!evaluation) {
    throw new RangeError(
      `date must be within ${MATCH_RADIUS_DAYS} days of an occurrence of "${ref.festivalId}", received "${ref.date}"`,
    );
  }
  return evaluation;
}

/** Finds the occurrence at `location`. A `ref` from another city gives the local date. */
export function findFestivalOccurrence(
  ref: OccurrenceRef,
  location: Location,
): FestivalOccurrence | null {
  const sky = getLocalSky(location);
  const evaluation = findEvaluation(sky, ref);
  return evaluation ? createOccurrence(sky, evaluation) : null;
}
