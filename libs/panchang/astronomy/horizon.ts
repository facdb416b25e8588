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
const CROSSING_TOLERANCE = 1e-5;

/** A point at sea level on the WGS 84 ellipsoid. */
export interface Observer {
  lon: number;
  latitudeSine: number;
  latitudeCosine: number;
  axisDistanceKm: number;
  equatorDistanceKm: number;
}

/** One circuit of a body around its upper transit. A rise or set that does not occur is null. */
export interface Passage {
  transitMs: number;
  isVisibleAtTransit: boolean;
  riseMs: number | null;
  setMs: number | null;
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

/** The serial of the passage whose mean transit is nearest to `instantMs`. */
export function getPassageSerial(
  body: Luminary,
  observer: Observer,
  instantMs: number,
): number {
  const hourAngle =
    getEpochHourAngle(body, observer) +
    getHourAngleRate(body) * getDaysSinceJ2000(instantMs);
  return Math.round(hourAngle / 360);
}

/** One Newton step from the mean transit: within 0.4 s for the Sun and 30 s for the Moon. */
function findTransitDays(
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
  return days - hourAngle / getHourAngleRate(body);
}

/** Finds the rise and set between the lower transits on either side of transit `serial`. */
export function findPassage(
  body: Luminary,
  observer: Observer,
  serial: number,
): Passage {
  const transitDays = findTransitDays(body, observer, serial);
  const transitAltitude = getLimbAltitude(body, observer, transitDays);

  // The altitude is nearly linear in the cosine of the hour angle, which is the unknown here.
  const findCrossing = (direction: -1 | 1): number | null => {
    const daysPerRadian =
      direction / (getHourAngleRate(body) * RADIANS_PER_DEGREE);
    const getDays = (cosine: number): number =>
      transitDays +
      daysPerRadian * Math.acos(Math.max(-1, Math.min(1, cosine)));
    const getAltitude = (cosine: number): number =>
      getLimbAltitude(body, observer, getDays(cosine));
    const lowest = { x: -1, y: getAltitude(-1) };
    if (transitAltitude <= 0 || lowest.y >= 0) return null;
    const highest = { x: 1, y: transitAltitude };
    return convertDaysToInstant(
      getDays(findRoot(getAltitude, lowest, highest, CROSSING_TOLERANCE)),
    );
  };

  return {
    transitMs: convertDaysToInstant(transitDays),
    isVisibleAtTransit: transitAltitude > 0,
    riseMs: findCrossing(-1),
    setMs: findCrossing(1),
  };
}
