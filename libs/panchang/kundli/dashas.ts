import { NAKSHATRA } from '../astronomy/divisions';
import {
  formatInterval,
  getDurationMs,
  type Interval,
  type TimeSpan,
} from '../time/interval';
import { DAY_MS } from '../time/units';
import type { GrahaId } from './grahas';

const YEAR_MS = 365.25 * DAY_MS;
const CYCLE_YEARS = 120;

/** The lords of the nakshatras from Ashwini, repeating three times. */
const LORDS: { grahaId: GrahaId; years: number }[] = [
  { grahaId: 'ketu', years: 7 },
  { grahaId: 'venus', years: 20 },
  { grahaId: 'sun', years: 6 },
  { grahaId: 'moon', years: 10 },
  { grahaId: 'mars', years: 7 },
  { grahaId: 'rahu', years: 18 },
  { grahaId: 'jupiter', years: 16 },
  { grahaId: 'saturn', years: 19 },
  { grahaId: 'mercury', years: 17 },
];

export interface DashaPeriod extends TimeSpan {
  grahaId: GrahaId;
}

export interface Mahadasha extends DashaPeriod {
  antardashas: DashaPeriod[];
}

export interface CurrentDasha {
  mahadasha: Mahadasha;
  antardasha: DashaPeriod;
}

interface LordInterval extends Interval {
  lordIndex: number;
}

/** Divides an interval among the nine lords, from `lordIndex` on, in proportion to their years. */
function divideAmongLords(whole: LordInterval): LordInterval[] {
  const getInstant = (years: number): number =>
    Math.round(whole.startMs + (getDurationMs(whole) * years) / CYCLE_YEARS);
  let elapsedYears = 0;
  return LORDS.map((_, offset) => {
    const lordIndex = (whole.lordIndex + offset) % LORDS.length;
    const startMs = getInstant(elapsedYears);
    elapsedYears += LORDS[lordIndex].years;
    return { lordIndex, startMs, endMs: getInstant(elapsedYears) };
  });
}

/** One Vimshottari cycle, without the part that the Moon's nakshatra had run before birth. */
export function listMahadashas(
  moonLongitude: number,
  birthMs: number,
): Mahadasha[] {
  const nakshatraPosition = (moonLongitude * NAKSHATRA.count) / 360;
  const lordIndex = Math.floor(nakshatraPosition) % LORDS.length;
  const startMs =
    birthMs - (nakshatraPosition % 1) * LORDS[lordIndex].years * YEAR_MS;
  const cycle = { lordIndex, startMs, endMs: startMs + CYCLE_YEARS * YEAR_MS };
  const describePeriod = (period: LordInterval): DashaPeriod => ({
    grahaId: LORDS[period.lordIndex].grahaId,
    ...formatInterval({
      startMs: Math.max(period.startMs, birthMs),
      endMs: period.endMs,
    }),
  });
  return divideAmongLords(cycle).map(mahadasha => ({
    ...describePeriod(mahadasha),
    antardashas: divideAmongLords(mahadasha)
      .filter(({ endMs }) => endMs > birthMs)
      .map(describePeriod),
  }));
}

/** Returns null before birth and after the cycle. */
export function findCurrentDasha(
  mahadashas: Mahadasha[],
  instantMs: number,
): CurrentDasha | null {
  const isCurrent = ({ start, end }: TimeSpan): boolean =>
    Date.parse(start) <= instantMs && instantMs < Date.parse(end);
  const mahadasha = mahadashas.find(isCurrent);
  const antardasha = mahadasha?.antardashas.find(isCurrent);
  return mahadasha && antardasha ? { mahadasha, antardasha } : null;
}
