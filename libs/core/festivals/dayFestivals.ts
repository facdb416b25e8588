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

/** "Day 2: Brahmacharini", with a line for each day of Navratri in `days`. */
export function describeNavratriDays(
  days: number[],
  { t, language }: TextContext,
): string {
  return days
    .map(day =>
      t('festivals.navratriDay', {
        day,
        name: getLocalizedField(NAVRATRI_DAYS[day - 1], 'name', language),
      }),
    )
    .join('\n');
}

/** The Navratri that began before `date`, described by the goddess of that date. */
export function listNavratriRows(
  date: string,
  context: TextContext,
): DayFestival[] {
  const navratri = findOngoingNavratri(date, context.city);
  if (!navratri) return [];
  const description = describeNavratriDays(navratri.days, context);
  return [{ occurrence: navratri.details, description }];
}

/** The festivals and vrats whose own date is `date`. */
export function listEntryRows(
  date: string,
  context: TextContext,
): DayFestival[] {
  return mergeCoincidingVrats(
    listFestivalOccurrences(date, date, context.city),
  ).map(entry => ({
    occurrence: entry,
    description: describeEntry(entry, context),
  }));
}

/** Lists what a family observes on `date`: its festivals, a day of Navratri, and the previous day's parana. */
export function listDayFestivals(
  date: string,
  context: TextContext,
): DayFestival[] {
  const { city } = context;
  return [
    ...listEntryRows(date, context),
    ...listNavratriRows(date, context),
    ...listCarriedEvents(date, city)
      .filter(({ event }) => event.kind === 'parana')
      .map(({ details, event }) => ({
        occurrence: details,
        description: describeEvent(details, event, context),
      })),
  ];
}
