import { listIntegers } from '../arithmetic';
import { getIndex, TITHI } from '../astronomy/divisions';
import {
  getDateOfSerial,
  getDayAt,
  getLocalSky,
  type LocalSky,
} from '../day/localSky';
import { getLunarMonth, type LunarMonth } from '../day/lunarMonth';
import type { Location } from '../location';
import { addDays } from '../time/civilDate';
import { formatInstant, formatInterval, type TimeSpan } from '../time/interval';
import { getCivilDate } from '../time/timeZone';
import {
  type DaySelection,
  evaluateCandidate,
  selectDay,
  type TithiDecision,
} from './daySelection';
import type { IngressEvaluation, TithiEvaluation } from './evaluation';
import type { IngressDecision } from './ingressSelection';
import { findEveningMoonrise } from './observance';
import { getEvaluation, type OccurrenceRef } from './occurrences';
import type { Observance } from './rules';

/** The default rule knows only sunrise, moonrise, pradosh and nishita. */
const DEFAULT_RULE_OBSERVANCES: Record<Observance, Observance> = {
  sunrise: 'sunrise',
  purvahna: 'sunrise',
  'madhyahna-start': 'sunrise',
  madhyahna: 'sunrise',
  aparahna: 'sunrise',
  sunset: 'pradosh',
  pradosh: 'pradosh',
  nishita: 'nishita',
  moonrise: 'moonrise',
};

/** A day's observance window; `start` equals `end` for an instant. */
export interface CandidateDay extends TimeSpan {
  date: string;
  qualifies: boolean;
  isSelected: boolean;
  /** The instant stands for a moonrise that does not occur. */
  isMoonriseAbsent: boolean;
}

interface ExplainedDate {
  date: string;
  /** The date that some other calendars and temples keep, or null if it is the same. */
  alternativeDate: string | null;
}

export interface TithiExplanation extends ExplainedDate {
  kind: 'tithi';
  tithiIndex: number;
  tithi: TimeSpan;
  lunarMonth: LunarMonth;
  observance: Observance;
  /** If set, the tithi must cover a candidate's whole window: this many muhurtas from sunrise. */
  requiredMuhurtaCount: number | null;
  /** The tithi must cover at least 24 minutes of a candidate's window. */
  requiresGhati: boolean;
  /** In order: the selected day with the days that the tithi touches, or with the other day of a fallback. */
  candidates: CandidateDay[];
  decidedBy: TithiDecision;
}

export interface IngressExplanation extends ExplainedDate {
  kind: 'ingress';
  signIndex: number;
  ingress: string;
  decidedBy: IngressDecision;
}

export interface DayAfterExplanation extends ExplainedDate {
  kind: 'day-after';
  /** The festival on the day before, which `anchor` explains. */
  anchorFestivalId: string;
  anchor: TithiExplanation;
}

export type DateExplanation =
  TithiExplanation | IngressExplanation | DayAfterExplanation;

function createExplainedDate(date: string, otherDate: string): ExplainedDate {
  return { date, alternativeDate: otherDate === date ? null : otherDate };
}

/** A fallback chooses between the two days whose observances enclose the tithi. */
function getCandidateSerialBounds(
  sky: LocalSky,
  { tithi, daySerial, decidedBy }: DaySelection,
): [number, number] {
  if (decidedBy === 'fallback-previous') return [daySerial, daySerial + 1];
  if (decidedBy === 'fallback-next') return [daySerial - 1, daySerial];
  return [
    Math.min(daySerial, getDayAt(sky, tithi.startMs).serial),
    Math.max(daySerial, getDayAt(sky, tithi.endMs).serial),
  ];
}

function listCandidateDays(
  sky: LocalSky,
  { rule, selection }: TithiEvaluation,
): CandidateDay[] {
  const { tithi, daySerial: selectedSerial } = selection;
  return listIntegers(...getCandidateSerialBounds(sky, selection)).map(
    daySerial => {
      const { window, qualifies } = evaluateCandidate(
        sky,
        rule,
        tithi,
        daySerial,
      );
      return {
        date: getDateOfSerial(sky, daySerial),
        ...formatInterval(window),
        qualifies,
        isSelected: daySerial === selectedSerial,
        isMoonriseAbsent:
          rule.observance === 'moonrise' &&
          findEveningMoonrise(sky, sky.getDay(daySerial)) === null,
      };
    },
  );
}

function explainTithi(
  sky: LocalSky,
  evaluation: TithiEvaluation,
): TithiExplanation {
  const { rule, selection, date } = evaluation;
  const defaultRule = { observance: DEFAULT_RULE_OBSERVANCES[rule.observance] };
  const defaultSerial = selectDay(
    sky,
    defaultRule,
    selection.tithiSerial,
  ).daySerial;
  return {
    kind: 'tithi',
    ...createExplainedDate(date, getDateOfSerial(sky, defaultSerial)),
    tithiIndex: getIndex(TITHI, selection.tithiSerial),
    tithi: formatInterval(selection.tithi),
    lunarMonth: getLunarMonth(selection.tithiSerial),
    observance: rule.observance,
    requiredMuhurtaCount: rule.requiredUntilPosition ?? null,
    requiresGhati: rule.requiresGhati ?? false,
    candidates: listCandidateDays(sky, evaluation),
    decidedBy: selection.decidedBy,
  };
}

function explainIngress(
  sky: LocalSky,
  { selection, date }: IngressEvaluation,
): IngressExplanation {
  return {
    kind: 'ingress',
    ...createExplainedDate(
      date,
      getCivilDate(selection.ingressMs, sky.timeZone),
    ),
    signIndex: selection.signIndex,
    ingress: formatInstant(selection.ingressMs),
    decidedBy: selection.decidedBy,
  };
}

/** Reports how the evaluator chose the date. Throws a RangeError if `ref` matches no occurrence. */
export function explainFestivalDate(
  ref: OccurrenceRef,
  location: Location,
): DateExplanation {
  const sky = getLocalSky(location);
  const evaluation = getEvaluation(sky, ref);
  switch (evaluation.kind) {
    case 'tithi':
      return explainTithi(sky, evaluation);
    case 'ingress':
      return explainIngress(sky, evaluation);
    case 'day-after': {
      const anchor = explainTithi(sky, evaluation.anchor);
      return {
        kind: 'day-after',
        date: evaluation.date,
        alternativeDate:
          anchor.alternativeDate && addDays(anchor.alternativeDate, 1),
        anchorFestivalId: evaluation.rule.festivalId,
        anchor,
      };
    }
  }
}
