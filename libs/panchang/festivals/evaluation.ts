import { getRemainder, listIntegers } from '../arithmetic';
import {
  type Division,
  getIndex,
  SUN_SIGN,
  TITHI,
} from '../astronomy/divisions';
import { getMeanAngle } from '../astronomy/ephemeris';
import { getDaysSinceJ2000 } from '../astronomy/timeScale';
import { getDateOfSerial, type LocalSky } from '../day/localSky';
import {
  countSankrantis,
  getAmantaIndex,
  getLunation,
} from '../day/lunarMonth';
import { parseDate } from '../time/civilDate';
import { type DaySelection, selectDay } from './daySelection';
import { type IngressSelection, selectIngressDay } from './ingressSelection';
import {
  type DayAfterRule,
  type FestivalRule,
  getFestivalRule,
  type IngressRule,
  type TithiRule,
} from './rules';

/** Covers a time zone, a rule's shift of the day, and true against mean motion. */
const SEARCH_MARGIN_DAYS = 5;

interface SelectedDay {
  daySerial: number;
  date: string;
}

export interface TithiEvaluation extends SelectedDay {
  kind: 'tithi';
  rule: TithiRule;
  selection: DaySelection;
}

export interface IngressEvaluation extends SelectedDay {
  kind: 'ingress';
  rule: IngressRule;
  selection: IngressSelection;
}

export interface DayAfterEvaluation extends SelectedDay {
  kind: 'day-after';
  rule: DayAfterRule;
  anchor: TithiEvaluation;
}

/** One occurrence of a rule, with the reasoning that selected its day. */
export type Evaluation =
  TithiEvaluation | IngressEvaluation | DayAfterEvaluation;

/** Both dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** The first and last serial of `division` whose observance can fall in `range`. */
function getSerialBounds(
  division: Division,
  range: DateRange,
): [number, number] {
  const getMeanSerial = (date: string, marginDays: number): number => {
    const days = getDaysSinceJ2000(parseDate(date)) + marginDays;
    return Math.floor(
      (getMeanAngle(division.meanMotion, days) * division.count) / 360,
    );
  };
  return [
    getMeanSerial(range.startDate, -SEARCH_MARGIN_DAYS),
    getMeanSerial(range.endDate, SEARCH_MARGIN_DAYS),
  ];
}

/** An adhika month has no annual festivals, and a kshaya month has those of two months. */
function isMonthOfRule(
  { amantaMonth, prefersAdhika }: TithiRule,
  lunation: number,
): boolean {
  if (amantaMonth === null) return true;
  const monthsAhead = getRemainder(amantaMonth - getAmantaIndex(lunation), 12);
  return prefersAdhika
    ? monthsAhead === 0 && countSankrantis(lunation - 1) > 0
    : monthsAhead < countSankrantis(lunation);
}

function getSelectedDay(sky: LocalSky, daySerial: number): SelectedDay {
  return { daySerial, date: getDateOfSerial(sky, daySerial) };
}

function evaluateTithiRule(
  sky: LocalSky,
  rule: TithiRule,
  range: DateRange,
): TithiEvaluation[] {
  const [firstSerial, lastSerial] = getSerialBounds(TITHI, range);
  return listIntegers(getLunation(firstSerial), getLunation(lastSerial))
    .filter(lunation => isMonthOfRule(rule, lunation))
    .flatMap(lunation =>
      rule.tithiIndices.map(index => lunation * TITHI.count + index - 1),
    )
    .filter(serial => serial >= firstSerial && serial <= lastSerial)
    .map(serial => {
      const selection = selectDay(sky, rule, serial);
      return {
        kind: 'tithi',
        rule,
        selection,
        ...getSelectedDay(sky, selection.daySerial),
      };
    });
}

function evaluateIngressRule(
  sky: LocalSky,
  rule: IngressRule,
  range: DateRange,
): IngressEvaluation[] {
  return listIntegers(...getSerialBounds(SUN_SIGN, range))
    .filter(
      serial =>
        rule.signIndex === null ||
        rule.signIndex === getIndex(SUN_SIGN, serial),
    )
    .map(serial => {
      const selection = selectIngressDay(sky, serial);
      return {
        kind: 'ingress',
        rule,
        selection,
        ...getSelectedDay(sky, selection.daySerial),
      };
    });
}

function evaluateNearRange(
  sky: LocalSky,
  rule: FestivalRule,
  range: DateRange,
): Evaluation[] {
  switch (rule.kind) {
    case 'tithi':
      return evaluateTithiRule(sky, rule, range);
    case 'ingress':
      return evaluateIngressRule(sky, rule, range);
    case 'day-after':
      return evaluateTithiRule(
        sky,
        getFestivalRule(rule.festivalId) as TithiRule,
        range,
      ).map(anchor => ({
        kind: 'day-after',
        rule,
        anchor,
        ...getSelectedDay(sky, anchor.daySerial + 1),
      }));
  }
}

/** The occurrences of `rule` in `range`, in order. */
export function evaluateRule(
  sky: LocalSky,
  rule: FestivalRule,
  range: DateRange,
): Evaluation[] {
  return evaluateNearRange(sky, rule, range).filter(
    ({ date }) => date >= range.startDate && date <= range.endDate,
  );
}
