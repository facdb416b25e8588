import { getSignedAngle, RADIANS_PER_DEGREE } from '../arithmetic';
import {
  CHANNEL,
  EARTH_ROTATION_DEGREES_PER_DAY,
  getEarthRotationAngle,
  type Luminary,
} from './ephemeris';
import { findRoot } from './rootFinding';
import { convertDaysToInstant, getDaysSinceJ2000 } from './timeScale';

const EARTH_RADIUS_KM = 6378.137;
const EARTH_AXIS_RATIO = 0.99664719;
const REFRACTION_SINE = Math.sin((34 / 60) * RADIANS_PER_DEGREE);
const CROSSING_TOLERANCE = 1e-6;

/** A point at sea level on the WGS 84 ellipsoid. */
export interface Observer {
  lon: number;
  latitudeSine: number;
  latitudeCosine: number;
  axisDistanceKm: number;
  equatorDistanceKm: number;
}

export function createObserver(lat: number, lon: number): Observer {
  const latitudeSine = Math.sin(lat * RADIANS_PER_DEGREE);
  const latitudeCosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const normalKm =
    EARTH_RADIUS_KM /
    Math.hypot(latitudeCosine, EARTH_AXIS_RATIO * latitudeSine);
  return {
    lon,
    latitudeSine,
    latitudeCosine,
    axisDistanceKm: normalKm * latitudeCosine,
    equatorDistanceKm: normalKm * latitudeSine * EARTH_AXIS_RATIO ** 2,
  };
}

/** The sine of the refracted upper limb's topocentric altitude; exact near zero. */
function getLimbAltitude(
  body: Luminary,
  observer: Observer,
  days: number,
): number {
  const rotation =
    (getEarthRotationAngle(days) + observer.lon) * RADIANS_PER_DEGREE;
  const cosine = Math.cos(rotation);
  const sine = Math.sin(rotation);
  const x = body.interpolate(days, CHANNEL.x);
  const y = body.interpolate(days, CHANNEL.y);
  const outward = x * cosine + y * sine - observer.axisDistanceKm;
  const eastward = y * cosine - x * sine;
  const axial = body.interpolate(days, CHANNEL.z) - observer.equatorDistanceKm;
  const upward =
    outward * observer.latitudeCosine + axial * observer.latitudeSine;
  const distance = Math.sqrt(
    outward * outward + eastward * eastward + axial * axial,
  );
  return (upward + body.radiusKm) / distance + REFRACTION_SINE;
}

function getHourAngleRate(body: Luminary): number {
  return EARTH_ROTATION_DEGREES_PER_DAY - body.meanMotion.degreesPerDay;
}

/** The mean hour angle at J2000, taking the sidereal origin as 23.857 degrees from the equinox. */
function getEpochHourAngle(body: Luminary, observer: Observer): number {
  return (
    getEarthRotationAngle(0) +
    observer.lon -
    body.meanMotion.epochDegrees -
    23.857
  );
}

/** The time of the mean body's upper transit number `serial`, in days since J2000. */
function getMeanTransitDays(
  body: Luminary,
  observer: Observer,
  serial: number,
): number {
  return (
    (serial * 360 - getEpochHourAngle(body, observer)) / getHourAngleRate(body)
  );
}

export function getMeanTransit(
  body: Luminary,
  observer: Observer,
  serial: number,
): number {
  return convertDaysToInstant(getMeanTransitDays(body, observer, serial));
}

/** The serial of the mean transit that is nearest to `instantMs`. */
export function getTransitSerial(
  body: Luminary,
  observer: Observer,
  instantMs: number,
): number {
  const hourAngle =
    getEpochHourAngle(body, observer) +
    getHourAngleRate(body) * getDaysSinceJ2000(instantMs);
  return Math.round(hourAngle / 360);
}

/** One Newton step from the mean transit: within 0.4 s for the Sun and 3 minutes for the Moon. */
export function findTransit(
  body: Luminary,
  observer: Observer,
  serial: number,
): number {
  const days = getMeanTransitDays(body, observer, serial);
  const rightAscension =
    Math.atan2(
      body.interpolate(days, CHANNEL.y),
      body.interpolate(days, CHANNEL.x),
    ) / RADIANS_PER_DEGREE;
  const hourAngle = getSignedAngle(
    getEarthRotationAngle(days) + observer.lon - rightAscension,
  );
  return convertDaysToInstant(days - hourAngle / getHourAngleRate(body));
}

export function isAboveHorizon(
  body: Luminary,
  observer: Observer,
  instantMs: number,
): boolean {
  return getLimbAltitude(body, observer, getDaysSinceJ2000(instantMs)) > 0;
}

/** The rise in the half circuit before `transitMs` or the set in the one after it, or null. */
export function findCrossing(
  body: Luminary,
  observer: Observer,
  transitMs: number,
  crossing: 'rise' | 'set',
): number | null {
  const transitDays = getDaysSinceJ2000(transitMs);
  const daysPerRadian =
    (crossing === 'rise' ? -1 : 1) /
    (getHourAngleRate(body) * RADIANS_PER_DEGREE);
  // The unknown is the cosine of the hour angle, in which the altitude is nearly linear.
  const getDays = (cosine: number): number =>
    transitDays + daysPerRadian * Math.acos(cosine);
  const getAltitude = (cosine: number): number =>
    getLimbAltitude(body, observer, getDays(cosine));
  const lowest = { x: -1, y: getAltitude(-1) };
  const highest = { x: 1, y: getAltitude(1) };
  if (highest.y <= 0 || lowest.y >= 0) return null;
  return convertDaysToInstant(
    getDays(findRoot(getAltitude, lowest, highest, CROSSING_TOLERANCE)),
  );
}
