// Writes the table of the Moon's sidereal signs that the server's horoscope job reads.
// Usage: npx tsx scripts/content/generateMoonSigns.ts
// docs/calendar.md describes the format.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LAST_SUPPORTED_DATE, listMoonSignChanges } from '../../libs/panchang';
import { MINUTE_MS } from '../../libs/panchang/time/units';

const FIRST_DATE = '2024-12-25';
const OUTPUT_PATH = join(
  __dirname,
  '../../content/guidance/moon-signs.generated.json',
);

const changes = listMoonSignChanges(FIRST_DATE, LAST_SUPPORTED_DATE);
// Rounding the instants, and not the durations, keeps errors from accumulating.
const changeMinutes = changes.map(({ instant }) =>
  Math.round(Date.parse(instant) / MINUTE_MS),
);
const table = {
  start: new Date(changeMinutes[0] * MINUTE_MS).toISOString(),
  firstSignIndex: changes[0].toIndex,
  durationsMinutes: changeMinutes
    .slice(1)
    .map((minutes, index) => minutes - changeMinutes[index]),
};

writeFileSync(OUTPUT_PATH, `${JSON.stringify(table)}\n`);
console.log(`Wrote ${changes.length} sign changes to ${OUTPUT_PATH}`);
