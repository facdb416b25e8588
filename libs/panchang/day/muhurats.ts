import { listIntegers } from '../arithmetic';
import {
  formatInterval,
  getIntervalPart,
  type Interval,
  type TimeSpan,
} from '../time/interval';
import {
  getDaylightInterval,
  getNightInterval,
  getPositionInterval,
  type HinduDay,
} from './hinduDay';

/** The eighth of daylight (1 to 8) that each period takes, Sunday to Saturday. */
const KAAL_PARTS = {
  rahukaal: [8, 2, 7, 5, 6, 4, 3],
  yamaganda: [5, 4, 3, 2, 1, 7, 6],
  gulika: [7, 6, 5, 4, 3, 2, 1],
};

/** In the order of their lords' horas: Sun, Venus, Mercury, Moon, Saturn, Jupiter, Mars. */
const CHOGHADIYA_IDS = [
  'udveg',
  'char',
  'labh',
  'amrit',
  'kaal',
  'shubh',
  'rog',
] as const;

export type ChoghadiyaId = (typeof CHOGHADIYA_IDS)[number];

export interface Choghadiya extends TimeSpan {
  id: ChoghadiyaId;
  quality: 'auspicious' | 'neutral' | 'inauspicious';
}

const CHOGHADIYA_QUALITIES: Record<ChoghadiyaId, Choghadiya['quality']> = {
  amrit: 'auspicious',
  shubh: 'auspicious',
  labh: 'auspicious',
  char: 'neutral',
  udveg: 'inauspicious',
  kaal: 'inauspicious',
  rog: 'inauspicious',
};

export function computeKaal(
  kaal: keyof typeof KAAL_PARTS,
  day: HinduDay,
  weekday: number,
): TimeSpan {
  return formatInterval(
    getIntervalPart(getDaylightInterval(day), KAAL_PARTS[kaal][weekday] - 1, 8),
  );
}

/** One fifteenth of daylight, centred on the solar transit. */
export function computeAbhijit({
  sunriseMs,
  noonMs,
  sunsetMs,
}: HinduDay): TimeSpan {
  const halfMs = Math.round((sunsetMs - sunriseMs) / 30);
  return formatInterval({ startMs: noonMs - halfMs, endMs: noonMs + halfMs });
}

/** The fourteenth muhurta of the night that ends `day`. */
export function computeBrahmaMuhurat(day: HinduDay): TimeSpan {
  return formatInterval(getPositionInterval(day, 28, 29));
}

function listChoghadiyas(
  interval: Interval,
  firstLord: number,
  lordStep: number,
): Choghadiya[] {
  return listIntegers(0, 7).map(index => {
    const id = CHOGHADIYA_IDS[(firstLord + index * lordStep) % 7];
    return {
      id,
      quality: CHOGHADIYA_QUALITIES[id],
      ...formatInterval(getIntervalPart(interval, index, 8)),
    };
  });
}

/** Daylight begins with the weekday's lord, three horas on from the previous day's. */
export function listDayChoghadiyas(
  day: HinduDay,
  weekday: number,
): Choghadiya[] {
  return listChoghadiyas(getDaylightInterval(day), 3 * weekday, 1);
}

/** The night begins with the lord of the fifth weekday and advances five horas at a time. */
export function listNightChoghadiyas(
  day: HinduDay,
  weekday: number,
): Choghadiya[] {
  return listChoghadiyas(getNightInterval(day), 3 * (weekday + 4), 5);
}
