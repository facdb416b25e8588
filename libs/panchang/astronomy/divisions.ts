import { getRemainder } from '../arithmetic';
import type { Interval } from '../time/interval';
import { getLongitude, type MeanMotion, MOON, SUN } from './ephemeris';
import { findRoot } from './rootFinding';
import { convertDaysToInstant, getDaysSinceJ2000 } from './timeScale';

const BOUNDARY_TOLERANCE_DAYS = 1e-6;

/**
 * A growing angle whose circle is cut into `count` equal parts. A part's *serial*
 * counts parts without wrapping, so it identifies one span of time; its *index*,
 * from 1 to `count`, is its position in the circle.
 */
export interface Division {
  count: number;
  meanMotion: MeanMotion;
  getAngle: (days: number) => number;
}

/** Divides the angle `moonFactor * Moon + sunFactor * Sun` of the sidereal longitudes. */
function createDivision(
  count: number,
  moonFactor: number,
  sunFactor: number,
): Division {
  const combine = (field: keyof MeanMotion): number =>
    moonFactor * MOON.meanMotion[field] + sunFactor * SUN.meanMotion[field];
  return {
    count,
    meanMotion: {
      epochDegrees: combine('epochDegrees'),
      degreesPerDay: combine('degreesPerDay'),
    },
    getAngle: days =>
      (moonFactor === 0 ? 0 : moonFactor * getLongitude(MOON, days)) +
      (sunFactor === 0 ? 0 : sunFactor * getLongitude(SUN, days)),
  };
}

export const LUNATION = createDivision(1, 1, -1);
export const TITHI = createDivision(30, 1, -1);
export const KARANA = createDivision(60, 1, -1);
export const YOGA = createDivision(27, 1, 1);
export const NAKSHATRA = createDivision(27, 1, 0);
export const MOON_SIGN = createDivision(12, 1, 0);
export const SUN_SIGN = createDivision(12, 0, 1);

export function getSerialAt(division: Division, instantMs: number): number {
  const angle = division.getAngle(getDaysSinceJ2000(instantMs));
  return Math.floor((angle * division.count) / 360);
}

export function getIndex(division: Division, serial: number): number {
  return getRemainder(serial, division.count) + 1;
}

/** The start of `serial` under mean motion, in days since J2000. */
export function estimateStartDays(
  { count, meanMotion }: Division,
  serial: number,
): number {
  return (
    ((serial * 360) / count - meanMotion.epochDegrees) /
    meanMotion.degreesPerDay
  );
}

/** The instant at which `serial` begins. It depends on `serial` alone, so spans meet exactly. */
export function findStart(division: Division, serial: number): number {
  const targetAngle = (serial * 360) / division.count;
  const getExcess = (days: number): number =>
    division.getAngle(days) - targetAngle;
  const meanDays = estimateStartDays(division, serial);
  const meanExcess = getExcess(meanDays);
  const correctedDays =
    meanDays - meanExcess / division.meanMotion.degreesPerDay;
  const days = findRoot(
    getExcess,
    { x: meanDays, y: meanExcess },
    { x: correctedDays, y: getExcess(correctedDays) },
    BOUNDARY_TOLERANCE_DAYS,
  );
  return convertDaysToInstant(days);
}

export function findInterval(division: Division, serial: number): Interval {
  return {
    startMs: findStart(division, serial),
    endMs: findStart(division, serial + 1),
  };
}
