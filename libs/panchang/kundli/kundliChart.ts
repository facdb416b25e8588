import { getRemainder, listIntegers } from '../arithmetic';
import { type Division, MOON_SIGN, NAKSHATRA } from '../astronomy/divisions';
import { assertLocation, type Location } from '../location';
import { assertSupportedDate } from '../time/civilDate';
import { formatInstant } from '../time/interval';
import {
  convertLocalTimeToInstant,
  getLocalTimeStatus,
  getWallClockOffsetMinutes,
  type LocalTimeStatus,
} from '../time/timeZone';
import { computeAscendant } from './ascendant';
import { listMahadashas, type Mahadasha } from './dashas';
import {
  computeGrahaLongitude,
  GRAHA_IDS,
  type GrahaId,
  isGrahaRetrograde,
} from './grahas';
import { listMoonChanges, type MoonChange } from './moonChanges';

const UNKNOWN_TIME_SUBSTITUTE = '12:00';

export interface BirthInput extends Location {
  birthDate: string;
  /** `HH:mm` on the local clock, or null if unknown. */
  birthTime: string | null;
}

export interface ZodiacPosition {
  /** Sidereal degrees in [0, 360). */
  longitude: number;
  /** 1 is Mesha. */
  signIndex: number;
  /** Degrees in [0, 30). */
  degreeInSign: number;
  nakshatraIndex: number;
  /** The quarter of the nakshatra, 1 to 4. */
  pada: number;
}

export interface Graha extends ZodiacPosition {
  id: GrahaId;
  /** Always true for Rahu and Ketu. */
  isRetrograde: boolean;
  /** The whole-sign house, 1 to 12; null without a birth time. */
  house: number | null;
}

export interface KundliChart {
  /** Local noon if the birth time is unknown. */
  instant: string;
  /** The offset, in minutes east of UTC, that converted the local time to `instant`. */
  utcOffsetMinutes: number;
  localTimeStatus: LocalTimeStatus;
  /** Null without a birth time, like `ascendantIndex`, `ascendantLongitude` and `houses`. */
  ascendant: ZodiacPosition | null;
  ascendantIndex: number | null;
  ascendantLongitude: number | null;
  /** The sign index of each house, from the first. */
  houses: number[] | null;
  moonSignIndex: number;
  nakshatraIndex: number;
  grahas: Graha[];
  /** Without a birth time, these dates can be wrong by up to twelve years. */
  mahadashas: Mahadasha[];
  /** The changes during the birth date if the time is unknown, otherwise empty. */
  moonSignChanges: MoonChange[];
  /** As `moonSignChanges`. A date can have two. */
  nakshatraChanges: MoonChange[];
}

function getZodiacPosition(longitude: number): ZodiacPosition {
  const padaSerial = Math.floor((longitude * NAKSHATRA.count * 4) / 360);
  return {
    longitude,
    signIndex: Math.floor(longitude / 30) + 1,
    degreeInSign: longitude % 30,
    nakshatraIndex: Math.floor(padaSerial / 4) + 1,
    pada: (padaSerial % 4) + 1,
  };
}

function listHouseSigns({ signIndex }: ZodiacPosition): number[] {
  return listIntegers(0, 11).map(
    offset => getRemainder(signIndex - 1 + offset, 12) + 1,
  );
}

function computeGraha(
  id: GrahaId,
  instantMs: number,
  houses: number[] | null,
): Graha {
  const position = getZodiacPosition(computeGrahaLongitude(id, instantMs));
  return {
    id,
    ...position,
    isRetrograde: isGrahaRetrograde(id, instantMs),
    house: houses && houses.indexOf(position.signIndex) + 1,
  };
}

export function computeKundliChart(birth: BirthInput): KundliChart {
  const { birthDate, birthTime, timeZone } = birth;
  assertSupportedDate(birthDate, 'birthDate');
  assertLocation(birth);
  const isTimeKnown = birthTime !== null;
  const time = birthTime ?? UNKNOWN_TIME_SUBSTITUTE;
  const instantMs = convertLocalTimeToInstant(birthDate, time, timeZone);
  const ascendant = isTimeKnown
    ? getZodiacPosition(computeAscendant(instantMs, birth))
    : null;
  const houses = ascendant && listHouseSigns(ascendant);
  const moon = getZodiacPosition(computeGrahaLongitude('moon', instantMs));
  const listChanges = (division: Division): MoonChange[] =>
    isTimeKnown
      ? []
      : listMoonChanges(division, birthDate, birthDate, timeZone);
  return {
    instant: formatInstant(instantMs),
    utcOffsetMinutes: getWallClockOffsetMinutes(birthDate, time, timeZone),
    localTimeStatus: isTimeKnown
      ? getLocalTimeStatus(birthDate, time, timeZone)
      : 'unique',
    ascendant,
    ascendantIndex: ascendant && ascendant.signIndex,
    ascendantLongitude: ascendant && ascendant.longitude,
    houses,
    moonSignIndex: moon.signIndex,
    nakshatraIndex: moon.nakshatraIndex,
    grahas: GRAHA_IDS.map(id => computeGraha(id, instantMs, houses)),
    mahadashas: listMahadashas(moon.longitude, instantMs),
    moonSignChanges: listChanges(MOON_SIGN),
    nakshatraChanges: listChanges(NAKSHATRA),
  };
}
