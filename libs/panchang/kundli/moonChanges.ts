import { listIntegers } from '../arithmetic';
import {
  type Division,
  findStart,
  getIndex,
  getSerialAt,
  MOON_SIGN,
} from '../astronomy/divisions';
import { addDays, assertSupportedDateRange } from '../time/civilDate';
import { formatInstant } from '../time/interval';
import { convertLocalTimeToInstant } from '../time/timeZone';

/** The Moon's move from one sign or nakshatra to the next. */
export interface MoonChange {
  instant: string;
  fromIndex: number;
  toIndex: number;
}

/** The changes of `division` during the civil dates `startDate` to `endDate`, inclusive. */
export function listMoonChanges(
  division: Division,
  startDate: string,
  endDate: string,
  timeZone: string,
): MoonChange[] {
  const getMidnightSerial = (date: string): number =>
    getSerialAt(division, convertLocalTimeToInstant(date, '00:00', timeZone));
  return listIntegers(
    getMidnightSerial(startDate) + 1,
    getMidnightSerial(addDays(endDate, 1)),
  ).map(serial => ({
    instant: formatInstant(findStart(division, serial)),
    fromIndex: getIndex(division, serial - 1),
    toIndex: getIndex(division, serial),
  }));
}

/** The Moon's changes of sign during the UTC dates `startDate` to `endDate`, inclusive. */
export function listMoonSignChanges(
  startDate: string,
  endDate: string,
): MoonChange[] {
  assertSupportedDateRange(startDate, endDate);
  return listMoonChanges(MOON_SIGN, startDate, endDate, 'UTC');
}
