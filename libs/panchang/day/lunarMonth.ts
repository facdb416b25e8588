import { getRemainder } from '../arithmetic';
import {
  findStart,
  getIndex,
  getSerialAt,
  LUNATION,
  SUN_SIGN,
  TITHI,
} from '../astronomy/divisions';
import { estimateNewMoonLongitude } from '../astronomy/newMoonEstimate';
import { memoize } from '../memoize';

const CACHED_LUNATION_COUNT = 256;
/** Bounds the error of `estimateNewMoonLongitude` from 1900 to 2101. */
const ESTIMATE_ERROR_DEGREES = 0.1;
/** The Vikram Samvat that began with the Sun's sign serial at -1, in March 1999. */
const EPOCH_SAMVAT = 2056;

export type Paksha = 'shukla' | 'krishna';

export interface LunarMonth {
  /** 1 is Chaitra and 12 Phalguna. An adhika month has the index of the month after it. */
  amantaIndex: number;
  /** The name of the same fortnight where months end at the full moon. */
  purnimantaIndex: number;
  isAdhika: boolean;
  /** Increases at the start of amanta Chaitra. */
  vikramSamvat: number;
}

/**
 * The serial of the Sun's sign at the new moon that begins `lunation`. The exact
 * new moon is searched only if the Sun is near the boundary of a sign.
 */
const getNewMoonSignSerial = memoize((lunation: number) => {
  const longitude = estimateNewMoonLongitude(lunation);
  const lowestSerial = Math.floor((longitude - ESTIMATE_ERROR_DEGREES) / 30);
  const highestSerial = Math.floor((longitude + ESTIMATE_ERROR_DEGREES) / 30);
  return lowestSerial === highestSerial
    ? lowestSerial
    : getSerialAt(SUN_SIGN, findStart(LUNATION, lunation));
}, CACHED_LUNATION_COUNT);

/** 0 in an adhika month, 2 in a kshaya month, otherwise 1. */
export function countSankrantis(lunation: number): number {
  return getNewMoonSignSerial(lunation + 1) - getNewMoonSignSerial(lunation);
}

export function getLunation(tithiSerial: number): number {
  return Math.floor(tithiSerial / TITHI.count);
}

/** `tithiIndex` 1 to 15 is shukla and 16 to 30 is krishna. */
export function getPaksha(tithiIndex: number): Paksha {
  return tithiIndex <= 15 ? 'shukla' : 'krishna';
}

/** Counts month names without wrapping. Meena, the last sign, begins Chaitra, the first month. */
function getMonthSerial(lunation: number): number {
  return getNewMoonSignSerial(lunation) + 1;
}

export function getAmantaIndex(lunation: number): number {
  return getRemainder(getMonthSerial(lunation), 12) + 1;
}

export function getLunarMonth(tithiSerial: number): LunarMonth {
  const lunation = getLunation(tithiSerial);
  const isKrishna = getPaksha(getIndex(TITHI, tithiSerial)) === 'krishna';
  return {
    amantaIndex: getAmantaIndex(lunation),
    purnimantaIndex: getAmantaIndex(isKrishna ? lunation + 1 : lunation),
    isAdhika: countSankrantis(lunation) === 0,
    vikramSamvat: EPOCH_SAMVAT + Math.floor(getMonthSerial(lunation) / 12),
  };
}
