import {
  computePanchangDay,
  type FestivalDetails,
  type Location,
  type TimeSpan,
} from '../../panchang';
import { getFestival } from './catalog';

export const FESTIVAL_EVENT_KINDS = [
  'fast',
  'puja',
  'observance',
  'sunset',
  'moonrise',
  'parana',
] as const;
export type FestivalEventKind = (typeof FESTIVAL_EVENT_KINDS)[number];

/** A time within a festival that a family acts on. `end` is null for an instant. */
export interface FestivalEvent {
  kind: FestivalEventKind;
  start: string;
  end: string | null;
}

function createEvents(
  kind: FestivalEventKind,
  timing: TimeSpan | string | null,
): FestivalEvent[] {
  if (timing === null) return [];
  return typeof timing === 'string'
    ? [{ kind, start: timing, end: null }]
    : [{ kind, ...timing }];
}

function createSunriseParana(date: string, location: Location): FestivalEvent {
  const { nextSunrise } = computePanchangDay(date, location);
  return { kind: 'parana', start: nextSunrise, end: null };
}

/** Lists at least one event, in order of start. A moonrise that does not occur is omitted. */
export function listFestivalEvents(
  details: FestivalDetails,
  location: Location,
): FestivalEvent[] {
  const { festivalId, date, windowKind, puja, parana, moonrise, sunset } =
    details;
  if (festivalId === 'chhath-puja') {
    // The fast begins on the previous evening, so the two offerings are its only fixed times.
    return [
      ...createEvents('sunset', sunset),
      createSunriseParana(date, location),
    ];
  }
  if (festivalId === 'hartalika-teej') {
    // The fast lasts through the night, so a sunset would be mistaken for its end.
    return [
      ...createEvents('fast', details.fastStart),
      createSunriseParana(date, location),
    ];
  }
  const { isFast } = getFestival(festivalId);
  const window = { start: details.windowStart, end: details.windowEnd };
  const isAllDay = !puja && !parana;
  const isDaylightFast = windowKind === 'daylight' && isAllDay && isFast;
  return [
    ...createEvents('fast', isFast ? details.fastStart : null),
    ...createEvents('puja', puja),
    ...createEvents('observance', isAllDay && !isFast ? window : null),
    ...createEvents('sunset', isDaylightFast && !moonrise ? sunset : null),
    ...createEvents('moonrise', moonrise),
    ...createEvents('parana', parana),
  ].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

/** Returns the event of `kind`, or the first one where this occurrence has none. */
export function getFestivalEvent(
  details: FestivalDetails,
  kind: FestivalEventKind,
  location: Location,
): FestivalEvent {
  const events = listFestivalEvents(details, location);
  return events.find(event => event.kind === kind) ?? events[0];
}
