import { getLocalizedField } from '../../localization';
import {
  type FestivalOccurrence,
  listFestivalOccurrences,
} from '../../panchang';
import { NAVRATRI_DAYS } from './festivalContent';
import { mergeCoincidingVrats } from './festivalEntries';
import { describeEntry, describeEvent } from './festivalTexts';
import { findOngoingNavratri, listCarriedEvents } from './ongoingFestivals';
import type { TextContext } from './textContext';

export interface DayFestival {
  occurrence: FestivalOccurrence;
  description: string;
}

/** The Navratri that began before `date`, described by the goddess of that date. */
export function listNavratriRows(
  date: string,
  { t, city, language }: TextContext,
): DayFestival[] {
  const navratri = findOngoingNavratri(date, city);
  if (!navratri) return [];
  const description = navratri.days
    .map(day =>
      t('festivals.navratriDay', {
        day,
        name: getLocalizedField(NAVRATRI_DAYS[day - 1], 'name', language),
      }),
    )
    .join('\n');
  return [{ occurrence: navratri.details, description }];
}

/** Lists what a family observes on `date`: its festivals, a day of Navratri, and the previous day's parana. */
export function listDayFestivals(
  date: string,
  context: TextContext,
): DayFestival[] {
  const { city } = context;
  return [
    ...mergeCoincidingVrats(listFestivalOccurrences(date, date, city)).map(
      entry => ({
        occurrence: entry,
        description: describeEntry(entry, context),
      }),
    ),
    ...listNavratriRows(date, context),
    ...listCarriedEvents(date, city)
      .filter(({ event }) => event.kind === 'parana')
      .map(({ details, event }) => ({
        occurrence: details,
        description: describeEvent(details, event, context),
      })),
  ];
}
