import {
  addDays,
  type FestivalOccurrence,
  listFestivalOccurrences,
  type Location,
} from '../../panchang';
import { MAJOR_FESTIVAL_IDS } from './catalog';

/** A row of a festival list. */
export interface FestivalEntry extends FestivalOccurrence {
  /** The monthly vrat on the same date and tithi, which has no row of its own. */
  coincidingVrat: FestivalOccurrence | null;
}

const MAX_EKADASHI_GAP_DAYS = 17;
/** These often share a date with the festival of the tithi before them. */
const PRINCIPAL_FESTIVAL_IDS = ['diwali', 'dussehra'];

function isCoinciding(
  festival: FestivalOccurrence,
  vrat: FestivalOccurrence,
): boolean {
  return (
    !festival.isRecurring &&
    vrat.isRecurring &&
    festival.date === vrat.date &&
    festival.tithiIndex === vrat.tithiIndex &&
    festival.signIndex === vrat.signIndex
  );
}

/** Folds each monthly vrat into the annual festival that has its date and its tithi or sign. */
export function mergeCoincidingVrats(
  occurrences: readonly FestivalOccurrence[],
): FestivalEntry[] {
  const occurrencesByDate = new Map<string, FestivalOccurrence[]>();
  for (const occurrence of occurrences) {
    const sameDate = occurrencesByDate.get(occurrence.date) ?? [];
    occurrencesByDate.set(occurrence.date, [...sameDate, occurrence]);
  }
  return [...occurrencesByDate.values()].flatMap(sameDate =>
    sameDate
      .filter(vrat => !sameDate.some(festival => isCoinciding(festival, vrat)))
      .map(festival => ({
        ...festival,
        coincidingVrat:
          sameDate.find(vrat => isCoinciding(festival, vrat)) ?? null,
      })),
  );
}

/** The one occurrence that represents a date. `sameDate` lists annual festivals first. */
export function getForemostFestival(
  sameDate: readonly FestivalOccurrence[],
): FestivalOccurrence {
  return (
    sameDate.find(({ festivalId }) =>
      PRINCIPAL_FESTIVAL_IDS.includes(festivalId),
    ) ?? sameDate[0]
  );
}

/** The first major festival on or after `date`. */
export function findNextFestival(
  date: string,
  location: Location,
): FestivalOccurrence {
  const occurrences = listFestivalOccurrences(
    date,
    addDays(date, MAX_EKADASHI_GAP_DAYS),
    location,
    MAJOR_FESTIVAL_IDS,
  );
  return getForemostFestival(
    occurrences.filter(occurrence => occurrence.date === occurrences[0].date),
  );
}
