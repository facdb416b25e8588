import {
  addDays,
  computeFestivalDetails,
  type FestivalDetails,
  FIRST_SUPPORTED_DATE,
  getCivilDate,
  listFestivalOccurrences,
  type Location,
} from '../../panchang';
import { mergeCoincidingVrats } from './festivalEntries';
import { type FestivalEvent, listFestivalEvents } from './festivalEvents';

const NAVRATRI_IDS = ['chaitra-navratri', 'sharad-navratri'];
const MAX_NAVRATRI_DAY_COUNT = 10;

/** The last event of a festival, such as a parana or a late moonrise, that reaches the next date. */
export interface CarriedEvent {
  details: FestivalDetails;
  event: FestivalEvent;
}

function subtractDays(date: string, dayCount: number): string {
  const result = addDays(date, -dayCount);
  return result < FIRST_SUPPORTED_DATE ? FIRST_SUPPORTED_DATE : result;
}

/** Lists the events of the previous day's festivals that end on `date`. */
export function listCarriedEvents(
  date: string,
  location: Location,
): CarriedEvent[] {
  const previousDate = subtractDays(date, 1);
  if (previousDate === date) return [];
  return mergeCoincidingVrats(
    listFestivalOccurrences(previousDate, previousDate, location),
  )
    .map(entry => {
      const details = computeFestivalDetails(entry, location);
      const events = listFestivalEvents(details, location);
      return { details, event: events[events.length - 1] };
    })
    .filter(
      ({ event }) => getCivilDate(getEndMs(event), location.timeZone) === date,
    );
}

export function getEndMs({ start, end }: FestivalEvent): number {
  return Date.parse(end ?? start);
}

/** The days of a Navratri (1 to 9) that fall on `date`. Other festivals have none. */
export function listNavratriDaysOn(
  { navratriDays }: FestivalDetails,
  date: string,
): number[] {
  return (navratriDays ?? [])
    .filter(day => day.date <= date && date <= day.endDate)
    .map(({ day }) => day);
}

/** Finds the Navratri that began before `date`, with its days that fall on `date`. */
export function findOngoingNavratri(
  date: string,
  location: Location,
): { details: FestivalDetails; days: number[] } | null {
  const [occurrence] = listFestivalOccurrences(
    subtractDays(date, MAX_NAVRATRI_DAY_COUNT),
    date,
    location,
    NAVRATRI_IDS,
  );
  if (!occurrence || occurrence.date === date) return null;
  const details = computeFestivalDetails(occurrence, location);
  const days = listNavratriDaysOn(details, date);
  return days.length > 0 ? { details, days } : null;
}
