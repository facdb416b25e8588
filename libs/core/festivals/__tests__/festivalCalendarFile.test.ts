import ICAL from 'ical.js';

import { createProfile } from '../../../../dev/testing/profiles';
import { listFestivalOccurrences } from '../../../panchang';
import type { Language } from '../../services';
import { createFestivalCalendarFile } from '../festivalCalendarFile';
import { writeCalendar } from '../icalendar';
import { createTextContext } from '../textContext';

const NOW_MS = Date.parse('2027-01-11T15:00:00Z');

function exportYear(
  cityQuery: string,
  festivalIds?: string[],
  language: Language = 'en',
) {
  const { city } = createProfile(cityQuery);
  return createFestivalCalendarFile(
    listFestivalOccurrences('2027-01-11', '2028-01-10', city, festivalIds),
    createTextContext(language, city, false),
    NOW_MS,
  ).content;
}

function parseEvents(content: string) {
  return new ICAL.Component(ICAL.parse(content))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component));
}

function writeSummary(summary: string) {
  const date = '2027-01-01';
  return writeCalendar(
    [{ uid: 'uid', startDate: date, endDate: date, summary, description: '' }],
    NOW_MS,
  );
}

test('a festival is an all-day event on its local date', () => {
  const [event] = parseEvents(exportYear('London', ['diwali']));

  expect([event.summary, `${event.startDate}`, `${event.endDate}`]).toEqual([
    'Diwali',
    '2027-10-28',
    '2027-10-29',
  ]);
});

test('the description has the times, the city and the zone', () => {
  const [event] = parseEvents(exportYear('Edison NJ', ['ekadashi']));

  expect(event.description).toContain(
    'Parana Tue, 19 Jan, 7:17 – 9:14 AM\nEdison, NJ · Eastern time',
  );
});

test('Navratri lasts until its ninth day', () => {
  const [event] = parseEvents(exportYear('Edison NJ', ['sharad-navratri']));

  expect([`${event.startDate}`, `${event.endDate}`]).toEqual([
    '2027-09-30',
    '2027-10-09',
  ]);
});

test('a UID is the same in another city and language, where the date differs', () => {
  const [london] = parseEvents(exportYear('London', ['diwali']));
  const [singapore] = parseEvents(exportYear('Singapore', ['diwali'], 'hi'));

  expect(`${singapore.startDate}`).toBe('2027-10-29');
  expect(singapore.uid).toBe(london.uid);
});

test('every event of a year has its own UID', () => {
  const uids = parseEvents(exportYear('London')).map(({ uid }) => uid);

  expect(uids.length).toBeGreaterThan(100);
  expect(new Set(uids).size).toBe(uids.length);
});

test('no line of a Hindi file exceeds 75 octets', () => {
  const lines = exportYear('Jaipur', undefined, 'hi').split('\r\n');

  expect(Math.max(...lines.map(line => Buffer.byteLength(line)))).toBe(75);
});

test.each(['a, b; c\\n d\nEND:VEVENT', 'दीपावली 🪔 é '.repeat(30) + '.'])(
  'text survives escaping and folding: %#',
  summary => {
    const encodedContent = Buffer.from(writeSummary(summary)).toString();

    expect(parseEvents(encodedContent).map(event => event.summary)).toEqual([
      summary,
    ]);
  },
);
