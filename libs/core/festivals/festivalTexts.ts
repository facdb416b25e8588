import { getLocalizedField } from '../../localization';
import type festivalStrings from '../../localization/en/festivals.json';
import { computeFestivalDetails, type FestivalDetails } from '../../panchang';
import { getFestival } from './catalog';
import type { FestivalEntry } from './festivalEntries';
import {
  type FestivalEvent,
  type FestivalEventKind,
  getFestivalEvent,
  listFestivalEvents,
} from './festivalEvents';
import { getFestivalName, getOccurrenceName } from './festivalNames';
import type { TextContext } from './textContext';

type EventLabel = keyof typeof festivalStrings.events;

/** Events that have a name of their own, by festival ID. */
const NAMED_EVENTS: Partial<
  Record<string, Partial<Record<FestivalEventKind, EventLabel>>>
> = {
  'chaitra-navratri': { puja: 'ghatasthapana' },
  'sharad-navratri': { puja: 'ghatasthapana' },
  'chhath-puja': { sunset: 'eveningArghya', parana: 'morningArghya' },
  diwali: { puja: 'lakshmiPuja' },
  'holika-dahan': { puja: 'bonfire' },
  'raksha-bandhan': { puja: 'rakhi', observance: 'rakhi' },
  'sarva-pitru-amavasya': { puja: 'shraddha' },
};

export function getEventLabel(
  festivalId: string,
  kind: FestivalEventKind,
  { t }: TextContext,
): string {
  return t(`festivals.events.${NAMED_EVENTS[festivalId]?.[kind] ?? kind}`);
}

/** A parana always has its date, since it is never on the day of the fast. */
export function formatEventTiming(
  event: FestivalEvent,
  date: string,
  context: TextContext,
): string {
  return event.kind === 'parana'
    ? context.formatDatedTiming(event)
    : context.formatTiming(event, date);
}

/** "Lakshmi puja 4:46 – 7:30 PM" */
export function describeEvent(
  { festivalId, date }: FestivalDetails,
  event: FestivalEvent,
  context: TextContext,
): string {
  return `${getEventLabel(festivalId, event.kind, context)} ${formatEventTiming(event, date, context)}`;
}

/** The one line that a list shows for an occurrence. */
export function describeWindow(
  details: FestivalDetails,
  context: TextContext,
): string {
  const { t, city, formatTiming } = context;
  const { windowKind, moonrise, date } = details;
  if (windowKind === 'sunrise-to-moonrise' && moonrise) {
    return t('festivals.untilMoonrise', {
      time: formatTiming({ start: moonrise, end: null }, date),
    });
  }
  const event = getFestivalEvent(
    details,
    moonrise || windowKind === 'sunrise-to-moonrise' ? 'moonrise' : 'puja',
    city,
  );
  return event.kind === 'fast'
    ? t('festivals.fastFromSunrise', {
        time: formatTiming(event, date),
      })
    : describeEvent(details, event, context);
}

/** "Also Mokshada Ekadashi", unless the vrat is no fast or the festival's name already includes it. */
export function describeCoincidingVrat(
  { festivalId, coincidingVrat: vrat }: FestivalEntry,
  { t, language }: TextContext,
): string | null {
  if (!vrat || !getFestival(vrat.festivalId).isFast) return null;
  const name = getOccurrenceName(vrat, language);
  return getFestivalName(festivalId, language).includes(name)
    ? null
    : t('festivals.also', { name });
}

/** The window of a list entry, and its coinciding vrat on a second line. */
export function describeEntry(
  entry: FestivalEntry,
  context: TextContext,
): string {
  return [
    describeWindow(computeFestivalDetails(entry, context.city), context),
    describeCoincidingVrat(entry, context),
  ]
    .filter(Boolean)
    .join('\n');
}

/** "Today", "Tomorrow", "In 6 days" or "2 days ago" */
export function describeCountdown(
  dayCount: number,
  { t }: TextContext,
): string {
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.tomorrow');
  if (dayCount === -1) return t('festivals.yesterday');
  return t(dayCount > 0 ? 'festivals.inDays' : 'festivals.daysAgo', {
    dayCount: Math.abs(dayCount),
  });
}

/** Every time of an occurrence, then the city and zone that they hold for. */
export function listTimingLines(
  details: FestivalDetails,
  context: TextContext,
): string[] {
  return [
    ...listFestivalEvents(details, context.city).map(event =>
      describeEvent(details, event, context),
    ),
    ...(details.isMoonriseAbsent ? [context.t('festivals.noMoonrise')] : []),
    context.formatPlace(details.sunset),
  ];
}

export function createShareText(
  details: FestivalDetails,
  context: TextContext,
): string {
  const { language, formatDate } = context;
  return [
    getOccurrenceName(details, language),
    formatDate(details.date, 'weekdayDayMonthYear'),
    ...listTimingLines(details, context),
    '',
    getLocalizedField(getFestival(details.festivalId), 'summary', language),
  ].join('\n');
}
