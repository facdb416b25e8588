// A writer for the part of iCalendar (RFC 5545) that all-day events need.
import { addDays } from '../../panchang';

const MAX_LINE_OCTETS = 75;
const LINE_BREAK = '\r\n';

export interface AllDayEvent {
  uid: string;
  /** Both dates are inclusive. */
  startDate: string;
  endDate: string;
  summary: string;
  description: string;
}

function escapeText(text: string): string {
  return text.replace(/[\\;,]/g, '\\$&').replace(/\r\n|[\r\n]/g, '\\n');
}

function countUtf8Octets(character: string): number {
  if (character.length === 2) return 4;
  const codeUnit = character.charCodeAt(0);
  if (codeUnit < 0x80) return 1;
  return codeUnit < 0x800 ? 2 : 3;
}

/** Breaks between code points. The space that starts a continuation line counts as one octet. */
function foldLine(line: string): string {
  let foldedLine = '';
  let lineOctets = 0;
  for (const character of line) {
    const octets = countUtf8Octets(character);
    if (lineOctets + octets > MAX_LINE_OCTETS) {
      foldedLine += `${LINE_BREAK} `;
      lineOctets = 1;
    }
    foldedLine += character;
    lineOctets += octets;
  }
  return foldedLine;
}

function formatBasicIso(isoText: string): string {
  return isoText.replace(/[-:]|\.\d+/g, '');
}

export function writeCalendar(
  events: readonly AllDayEvent[],
  createdAtMs: number,
): string {
  const timestamp = formatBasicIso(new Date(createdAtMs).toISOString());
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Udaya//Festivals//EN',
    ...events.flatMap(({ uid, startDate, endDate, summary, description }) => [
      'BEGIN:VEVENT',
      `UID:${escapeText(uid)}`,
      `DTSTAMP:${timestamp}`,
      `DTSTART;VALUE=DATE:${formatBasicIso(startDate)}`,
      `DTEND;VALUE=DATE:${formatBasicIso(addDays(endDate, 1))}`,
      `SUMMARY:${escapeText(summary)}`,
      `DESCRIPTION:${escapeText(description)}`,
      'TRANSP:TRANSPARENT',
      'END:VEVENT',
    ]),
    'END:VCALENDAR',
  ]
    .map(line => foldLine(line) + LINE_BREAK)
    .join('');
}
