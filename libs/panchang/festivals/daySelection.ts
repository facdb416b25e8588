import { listIntegers } from '../arithmetic';
import { findInterval, TITHI } from '../astronomy/divisions';
import { getPositionInstant } from '../day/hinduDay';
import { getDayAt, type LocalSky } from '../day/localSky';
import {
  containsInterval,
  getDurationMs,
  getOverlapMs,
  type Interval,
} from '../time/interval';
import { GHATI_MS } from '../time/units';
import { EXCEPTIONS } from './exceptions';
import { getObservanceInterval } from './observance';
import type { DaySelectionRule, RuleException } from './rules';

/** The step of a rule that fixed the day. */
export type TithiDecision =
  | 'only-qualifying-day'
  | 'tie-first'
  | 'tie-last'
  | 'tie-longer'
  | 'fallback-previous'
  | 'fallback-next'
  | RuleException;

export interface Candidate {
  daySerial: number;
  window: Interval;
  qualifies: boolean;
}

interface Choice {
  daySerial: number;
  decidedBy: TithiDecision;
}

export interface DaySelection extends Choice {
  tithiSerial: number;
  tithi: Interval;
}

function isQualifying(
  rule: DaySelectionRule,
  tithi: Interval,
  window: Interval,
): boolean {
  if (containsInterval(tithi, window)) return true;
  if (rule.requiredUntilPosition !== undefined) return false;
  const overlapMs = getOverlapMs(tithi, window);
  return rule.requiresGhati ? overlapMs >= GHATI_MS : overlapMs > 0;
}

export function evaluateCandidate(
  sky: LocalSky,
  rule: DaySelectionRule,
  tithi: Interval,
  daySerial: number,
): Candidate {
  const day = sky.getDay(daySerial);
  const window = getObservanceInterval(sky, day, rule.observance);
  if (rule.requiredUntilPosition !== undefined) {
    window.endMs = getPositionInstant(day, rule.requiredUntilPosition);
  }
  return { daySerial, window, qualifies: isQualifying(rule, tithi, window) };
}

function breakTie(
  rule: DaySelectionRule,
  tithi: Interval,
  first: Candidate,
  last: Candidate,
): Choice {
  const { tieBreak = 'first' } = rule;
  const getCoverage = ({ window }: Candidate): number =>
    getOverlapMs(tithi, window) / getDurationMs(window);
  const takesLast =
    tieBreak === 'last' ||
    (tieBreak === 'longer' && getCoverage(last) > getCoverage(first));
  return {
    daySerial: (takesLast ? last : first).daySerial,
    decidedBy: `tie-${tieBreak}`,
  };
}

function applyFallback(
  rule: DaySelectionRule,
  tithi: Interval,
  candidates: Candidate[],
): Choice {
  const { fallback = 'previous' } = rule;
  const earlierCount = candidates.filter(
    ({ window }) => window.startMs < tithi.startMs,
  ).length;
  const previousSerial = candidates[0].daySerial + earlierCount - 1;
  return {
    daySerial: fallback === 'previous' ? previousSerial : previousSerial + 1,
    decidedBy: `fallback-${fallback}`,
  };
}

function chooseDay(
  sky: LocalSky,
  rule: DaySelectionRule,
  tithi: Interval,
): Choice {
  // At high latitudes the previous day's moonrise can come after this day's sunrise.
  const candidates = listIntegers(
    getDayAt(sky, tithi.startMs).serial -
      (rule.observance === 'moonrise' ? 1 : 0),
    getDayAt(sky, tithi.endMs).serial,
  ).map(daySerial => evaluateCandidate(sky, rule, tithi, daySerial));
  const qualifying = candidates.filter(({ qualifies }) => qualifies);
  if (qualifying.length === 0) return applyFallback(rule, tithi, candidates);
  if (qualifying.length === 1) {
    return {
      daySerial: qualifying[0].daySerial,
      decidedBy: 'only-qualifying-day',
    };
  }
  return breakTie(
    rule,
    tithi,
    qualifying[0],
    qualifying[qualifying.length - 1],
  );
}

/** Selects the one Hindu day on which `rule` observes the tithi `tithiSerial`. */
export function selectDay(
  sky: LocalSky,
  rule: DaySelectionRule,
  tithiSerial: number,
): DaySelection {
  const tithi = findInterval(TITHI, tithiSerial);
  const choice = chooseDay(sky, rule, tithi);
  if (rule.exception) {
    const daySerial = EXCEPTIONS[rule.exception]({
      sky,
      tithiSerial,
      tithi,
      daySerial: choice.daySerial,
    });
    if (daySerial !== choice.daySerial) {
      return { tithiSerial, tithi, daySerial, decidedBy: rule.exception };
    }
  }
  return { tithiSerial, tithi, ...choice };
}
