import {
  addDays,
  type FestivalOccurrence,
  listFestivalOccurrences,
  type Location,
} from '../../panchang';
import { isMajorFestival } from './catalog';

/** A row of a festival list. */
export interface FestivalEntry extends FestivalOccurrence {
  /** The monthly vrat on the same date and tithi, which has no row of its own. */
  coincidingVrat: FestivalOccurrence | null;
}

const MAX_EKADASHI_GAP_DAYS = 17;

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

/** The first major festival on or after `date`. */
export function findNextFestival(
  date: string,
  location: Location,
): FestivalOccurrence {
  const endDate = addDays(date, MAX_EKADASHI_GAP_DAYS);
  return listFestivalOccurrences(date, endDate, location).filter(
    ({ festivalId }) => isMajorFestival(festivalId),
  )[0];
}
