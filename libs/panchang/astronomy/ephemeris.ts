import {
  type AstroTime,
  e_tilt,
  EclipticGeoMoon,
  KM_PER_AU,
  SiderealTime,
  SunPosition,
} from 'astronomy-engine';

import { getSignedAngle, RADIANS_PER_DEGREE } from '../arithmetic';
import { convertToSidereal } from './ayanamsa';
import { createInterpolator } from './interpolation';
import { createAstroTime } from './timeScale';

/**
 * The values interpolated for each body: the true minus the mean sidereal longitude in
 * degrees, and the geocentric equatorial position in kilometres, with the x axis at the
 * origin of `getEarthRotationAngle`.
 */
export const CHANNEL = { longitudeOffset: 0, x: 1, y: 2, z: 3 } as const;

/** A uniformly growing angle: degrees at J2000, and degrees per day. */
export interface MeanMotion {
  epochDegrees: number;
  degreesPerDay: number;
}

export interface Luminary {
  meanMotion: MeanMotion;
  radiusKm: number;
  interpolate: (days: number, channel: number) => number;
}

/** Apparent geocentric position on the true ecliptic of date, in degrees and AU. */
interface EclipticPosition {
  lon: number;
  lat: number;
  dist: number;
}

export const EARTH_ROTATION_DEGREES_PER_DAY = 360.98561228808762;

/** The IAU 2000 Earth rotation angle in degrees, unwrapped. */
export function getEarthRotationAngle(days: number): number {
  return 280.46061837504 + EARTH_ROTATION_DEGREES_PER_DAY * days;
}

export function getMeanAngle(motion: MeanMotion, days: number): number {
  return motion.epochDegrees + motion.degreesPerDay * days;
}

/** Apparent sidereal degrees, unwrapped: the value keeps growing past 360. */
export function getLongitude(body: Luminary, days: number): number {
  return (
    getMeanAngle(body.meanMotion, days) +
    body.interpolate(days, CHANNEL.longitudeOffset)
  );
}

function computeEquatorialVector(
  { lon, lat, dist }: EclipticPosition,
  time: AstroTime,
): number[] {
  const distanceKm = dist * KM_PER_AU;
  const projectedKm = distanceKm * Math.cos(lat * RADIANS_PER_DEGREE);
  const x = projectedKm * Math.cos(lon * RADIANS_PER_DEGREE);
  const eclipticY = projectedKm * Math.sin(lon * RADIANS_PER_DEGREE);
  const eclipticZ = distanceKm * Math.sin(lat * RADIANS_PER_DEGREE);

  const obliquity = e_tilt(time).tobl * RADIANS_PER_DEGREE;
  const y = eclipticY * Math.cos(obliquity) - eclipticZ * Math.sin(obliquity);
  const z = eclipticY * Math.sin(obliquity) + eclipticZ * Math.cos(obliquity);

  const originAngle =
    (getEarthRotationAngle(time.ut) - 15 * SiderealTime(time)) *
    RADIANS_PER_DEGREE;
  const cosine = Math.cos(originAngle);
  const sine = Math.sin(originAngle);
  return [x * cosine - y * sine, x * sine + y * cosine, z];
}

function createLuminary(options: {
  computePosition: (time: AstroTime) => EclipticPosition;
  meanMotion: MeanMotion;
  radiusKm: number;
  stepDays: number;
  nodeCount: number;
}): Luminary {
  const { computePosition, meanMotion, radiusKm, stepDays, nodeCount } =
    options;
  const sample = (days: number): number[] => {
    const time = createAstroTime(days);
    const position = computePosition(time);
    const longitudeOffset = getSignedAngle(
      convertToSidereal(position.lon, time) - getMeanAngle(meanMotion, days),
    );
    return [longitudeOffset, ...computeEquatorialVector(position, time)];
  };
  return {
    meanMotion,
    radiusKm,
    interpolate: createInterpolator({
      sample,
      periodDays: 360 / meanMotion.degreesPerDay,
      stepDays,
      nodeCount,
    }),
  };
}

function computeSunPosition(time: AstroTime): EclipticPosition {
  const { elon, elat, vec } = SunPosition(time);
  return { lon: elon, lat: elat, dist: vec.Length() };
}

export const SUN = createLuminary({
  computePosition: computeSunPosition,
  meanMotion: { epochDegrees: 256.604, degreesPerDay: 0.98560911 },
  radiusKm: 696_000,
  stepDays: 4,
  nodeCount: 4,
});

export const MOON = createLuminary({
  computePosition: EclipticGeoMoon,
  meanMotion: { epochDegrees: 194.469, degreesPerDay: 13.17635823 },
  radiusKm: 1738,
  stepDays: 1.375,
  nodeCount: 6,
});
