import { getLocalizedField } from '../../localization';
import {
  computeFestivalDetails,
  explainFestivalDate,
  type FestivalOccurrence,
  type Location,
} from '../../panchang';
import type { SharedFile } from '../services';
import { getFestival } from './catalog';
import { type FestivalEntry, mergeCoincidingVrats } from './festivalEntries';
import { getOccurrenceName } from './festivalNames';
import { describeCoincidingVrat, listTimingLines } from './festivalTexts';
import { type AllDayEvent, writeCalendar } from './icalendar';
import type { TextContext } from './textContext';

/**
 * Uses the UTC date of the tithi or ingress, which is the same in every city, so that an
 * import after a move updates an event instead of adding a second one.
 */
function createUid(occurrence: FestivalOccurrence, location: Location): string {
  const explanation = explainFestivalDate(occurrence, location);
  const cause =
    explanation.kind === 'day-after' ? explanation.anchor : explanation;
  const instant = cause.kind === 'tithi' ? cause.tithi.start : cause.ingress;
  return `udaya-${occurrence.festivalId}-${instant.slice(0, 10)}`;
}

function createEvent(entry: FestivalEntry, context: TextContext): AllDayEvent {
  const { city, language } = context;
  const details = computeFestivalDetails(entry, city);
  return {
    uid: createUid(entry, city),
    startDate: entry.date,
    endDate: details.navratriDays?.at(-1)?.endDate ?? entry.date,
    summary: getOccurrenceName(entry, language),
    description: [
      getLocalizedField(getFestival(entry.festivalId), 'summary', language),
      describeCoincidingVrat(entry, context),
      ...listTimingLines(details, context),
    ]
      .filter(Boolean)
      .join('\n'),
  };
}

/** An .ics file with one all-day event for each occurrence, whose description has the local times. */
export function createFestivalCalendarFile(
  occurrences: readonly FestivalOccurrence[],
  context: TextContext,
  nowMs: number,
): SharedFile {
  return {
    fileName: 'udaya-festivals.ics',
    mimeType: 'text/calendar',
    content: writeCalendar(
      mergeCoincidingVrats(occurrences).map(entry =>
        createEvent(entry, context),
      ),
      nowMs,
    ),
  };
}
