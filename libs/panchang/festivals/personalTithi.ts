import { getRemainder } from '../arithmetic';
import { getIndex, getSerialAt, TITHI } from '../astronomy/divisions';
import { getDayOfDate, getLocalSky } from '../day/localSky';
import { getLunarMonth, getPaksha, type LunarMonth } from '../day/lunarMonth';
import type { Location } from '../location';
import {
  assertSupportedDate,
  assertSupportedDateRange,
} from '../time/civilDate';
import { convertLocalTimeToInstant } from '../time/timeZone';
import { evaluateRule } from './evaluation';
import { createOccurrence, type FestivalOccurrence } from './occurrences';
import type { DaySelectionRule, TithiRule } from './rules';

/** A yearly anniversary in the lunar calendar. */
export interface PersonalTithi {
  kind: 'birthday' | 'shraddha';
  amantaMonth: number;
  tithiIndex: number;
}

export type PersonalTithiOccurrence = Pick<
  FestivalOccurrence,
  'date' | 'windowKind' | 'windowStart' | 'windowEnd'
>;

export interface LunarDate {
  lunarMonth: LunarMonth;
  tithiIndex: number;
}

const SELECTION_RULES: Record<PersonalTithi['kind'], DaySelectionRule> = {
  birthday: { observance: 'sunrise' },
  shraddha: { observance: 'aparahna', tieBreak: 'longer', fallback: 'next' },
};

function assertIndex(name: string, index: number, count: number): void {
  if (!Number.isInteger(index) || index < 1 || index > count) {
    throw new RangeError(
      `${name} must be an integer from 1 to ${count}, received ${index}`,
    );
  }
}

/** The lunar month and tithi at `time` (`HH:mm`) on `date`, or at its sunrise without a time. */
export function computeLunarDate(
  date: string,
  location: Location,
  time: string | null = null,
): LunarDate {
  assertSupportedDate(date);
  const sky = getLocalSky(location);
  const instantMs =
    time === null
      ? getDayOfDate(sky, date).sunriseMs
      : convertLocalTimeToInstant(date, time, location.timeZone);
  const tithiSerial = getSerialAt(TITHI, instantMs);
  return {
    lunarMonth: getLunarMonth(tithiSerial),
    tithiIndex: getIndex(TITHI, tithiSerial),
  };
}

function shiftKrishnaMonth(
  month: number,
  tithiIndex: number,
  monthCount: number,
): number {
  return getPaksha(tithiIndex) === 'krishna'
    ? getRemainder(month - 1 + monthCount, 12) + 1
    : month;
}

export function convertToAmantaMonth(
  purnimantaMonth: number,
  tithiIndex: number,
): number {
  return shiftKrishnaMonth(purnimantaMonth, tithiIndex, -1);
}

export function convertToPurnimantaMonth(
  amantaMonth: number,
  tithiIndex: number,
): number {
  return shiftKrishnaMonth(amantaMonth, tithiIndex, 1);
}

/** One occurrence per lunar year, never in an adhika month. Both dates are inclusive. */
export function listPersonalTithiOccurrences(
  { kind, amantaMonth, tithiIndex }: PersonalTithi,
  startDate: string,
  endDate: string,
  location: Location,
): PersonalTithiOccurrence[] {
  assertIndex('amantaMonth', amantaMonth, 12);
  assertIndex('tithiIndex', tithiIndex, TITHI.count);
  assertSupportedDateRange(startDate, endDate);
  const sky = getLocalSky(location);
  const rule: TithiRule = {
    id: kind,
    kind: 'tithi',
    amantaMonth,
    tithiIndices: [tithiIndex],
    ...SELECTION_RULES[kind],
  };
  return evaluateRule(sky, rule, { startDate, endDate }).map(evaluation => {
    const { date, windowKind, windowStart, windowEnd } = createOccurrence(
      sky,
      evaluation,
    );
    return { date, windowKind, windowStart, windowEnd };
  });
}
