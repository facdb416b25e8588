import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { EDISON, NEW_DELHI } from './fixtures';

const RESULTS_SCRIPT = `
  const panchang = require(${JSON.stringify(join(__dirname, '../index.ts'))});
  const location = ${JSON.stringify(EDISON)};
  console.log(JSON.stringify([
    panchang.computePanchangDetails('2027-03-14', location),
    panchang.listFestivalOccurrences('2027-10-01', '2027-11-30', location),
    panchang.computeKundliChart({ ...location, birthDate: '1991-10-27', birthTime: '01:30' }),
    panchang.addMonths('2027-03-31', -1),
    panchang.getWeekday('2027-03-14'),
  ]));
`;

function computeInProcess(timeZone) {
  return execFileSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', RESULTS_SCRIPT],
    {
      encoding: 'utf8',
      env: { ...process.env, TZ: timeZone },
    },
  );
}

function loadUncachedModule() {
  jest.resetModules();
  return jest.requireActual('..');
}

test('no result depends on the time zone of the process', () => {
  const expected = computeInProcess('UTC');

  expect(computeInProcess('Pacific/Kiritimati')).toBe(expected);
  expect(computeInProcess('America/Los_Angeles')).toBe(expected);
});

test('no result depends on earlier calls', () => {
  const expected = loadUncachedModule().computePanchangDetails(
    '2027-10-29',
    NEW_DELHI,
  );
  const panchang = loadUncachedModule();

  panchang.listFestivalOccurrences('2027-01-01', '2027-12-31', NEW_DELHI);

  expect(panchang.computePanchangDetails('2027-10-29', NEW_DELHI)).toEqual(
    expected,
  );
});
