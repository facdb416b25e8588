import type { ArtName } from '../../components/Art/Art';
import {
  addDays,
  computeDaySummary,
  isSupportedDate,
  listFestivalOccurrences,
  type Location,
} from '../../panchang';
import { getMonthEnd, listMonthWeeks } from '../calendar/monthWeeks';
import type { CalendarNames } from '../format/calendarNames';
import type { Steps } from '../runSteps';
import { getFestival } from './catalog';
import {
  type FestivalEntry,
  getForemostFestival,
  mergeCoincidingVrats,
} from './festivalEntries';
import { getOccurrenceName } from './festivalNames';
import type { TextContext } from './textContext';

const PAKSHA_LENGTH = 15;
/** A month, and the days beyond it that its festival rules examine. */
const PRELOAD_DAY_COUNT = 38;

/** What the month grid shows for one date. */
export interface DayCell {
  date: string;
  dayOfMonth: number;
  /** The paksha's initial and the tithi's number. */
  shortTithi: string;
  moonElongation: number;
  /** The motif of the day's foremost festival or vrat, if it has one. */
  motif: ArtName | null;
  /** The date, tithi and festivals in words, for a screen reader. */
  label: string;
}

function createCell(
  date: string,
  entries: FestivalEntry[],
  { t, city, language, formatDate }: TextContext,
  { getFullTithiName }: CalendarNames,
): DayCell {
  const { tithiIndex, paksha, moonPhase } = computeDaySummary(date, city);
  return {
    date,
    dayOfMonth: Number(date.slice(8)),
    shortTithi: t(`panchang.shortTithi.${paksha}`, {
      number: ((tithiIndex - 1) % PAKSHA_LENGTH) + 1,
    }),
    moonElongation: moonPhase.elongation,
    motif:
      entries.length > 0
        ? getFestival(getForemostFestival(entries).festivalId).artwork.motif
        : null,
    label: [
      formatDate(date, 'weekdayDayMonth'),
      getFullTithiName(tithiIndex),
      ...entries.map(entry => getOccurrenceName(entry, language)),
    ].join(', '),
  };
}

/** Returns the cells of the month that begins on `monthStart`, by date. */
export function createMonthCells(
  monthStart: string,
  context: TextContext,
  names: CalendarNames,
): Record<string, DayCell> {
  const entries = mergeCoincidingVrats(
    listFestivalOccurrences(monthStart, getMonthEnd(monthStart), context.city),
  );
  return Object.fromEntries(
    listMonthWeeks(monthStart)
      .flat()
      .filter(date => date !== null)
      .map(date => {
        const dayEntries = entries.filter(entry => entry.date === date);
        return [date, createCell(date, dayEntries, context, names)];
      }),
  );
}

/** Fills the calendar's caches of Sun and Moon positions, which are most of the cost of a new month. */
export function* preloadAdjacentMonths(
  monthStart: string,
  location: Location,
): Steps<void> {
  const monthEnd = getMonthEnd(monthStart);
  for (let offset = 1; offset <= PRELOAD_DAY_COUNT; offset++) {
    const dates = [addDays(monthEnd, offset), addDays(monthStart, -offset)];
    for (const date of dates.filter(isSupportedDate)) {
      computeDaySummary(date, location);
      yield;
    }
  }
}
