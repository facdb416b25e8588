import { findStart, getIndex, SUN_SIGN } from '../astronomy/divisions';
import { getPositionInstant } from '../day/hinduDay';
import { getDayAt, type LocalSky } from '../day/localSky';
import { MIDNIGHT_POSITION } from './observance';

const KARKA_INDEX = 4;
export const MAKARA_INDEX = 10;

/** The step of the sankranti rule that fixed the day. */
export type IngressDecision = 'ingress-day' | 'after-sunset' | 'after-midnight';

export interface IngressSelection {
  signIndex: number;
  ingressMs: number;
  daySerial: number;
  decidedBy: IngressDecision;
}

/**
 * Selects the Hindu day of the Sun's entry into `signSerial`, or the next day if the
 * entry is after midnight. Makara moves from sunset onwards, and Karka never moves.
 */
export function selectIngressDay(
  sky: LocalSky,
  signSerial: number,
): IngressSelection {
  const signIndex = getIndex(SUN_SIGN, signSerial);
  const ingressMs = findStart(SUN_SIGN, signSerial);
  const day = getDayAt(sky, ingressMs);
  const nextDay = { signIndex, ingressMs, daySerial: day.serial + 1 };
  if (signIndex === MAKARA_INDEX && ingressMs >= day.sunsetMs) {
    return { ...nextDay, decidedBy: 'after-sunset' };
  }
  if (
    signIndex !== KARKA_INDEX &&
    ingressMs > getPositionInstant(day, MIDNIGHT_POSITION)
  ) {
    return { ...nextDay, decidedBy: 'after-midnight' };
  }
  return {
    signIndex,
    ingressMs,
    daySerial: day.serial,
    decidedBy: 'ingress-day',
  };
}
