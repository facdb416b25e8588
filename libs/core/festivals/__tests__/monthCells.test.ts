import { createProfile } from '../../../../dev/testing/profiles';
import { createCalendarNames } from '../../format/calendarNames';
import { getFestival } from '../catalog';
import { createMonthCells, preloadAdjacentMonths } from '../monthCells';
import { createTextContext } from '../textContext';

function createCells(monthStart: string) {
  const context = createTextContext('en', createProfile().city, false);
  return createMonthCells(monthStart, context, createCalendarNames(context.t));
}

test('a cell’s label names the date, the tithi and every festival', () => {
  expect(createCells('2027-10-01')['2027-10-28'].label).toBe(
    'Thursday, 28 October, Krishna Chaturdashi, Naraka Chaturdashi, Diwali',
  );
});

test('Diwali supplies the motif of a date that it shares', () => {
  expect(createCells('2027-10-01')['2027-10-28'].motif).toBe(
    getFestival('diwali').artwork.motif,
  );
});

test('a day without a festival has no motif', () => {
  expect(createCells('2027-10-01')['2027-10-20'].motif).toBeNull();
});

test.each(['1901-01-01', '2100-12-01'])(
  'the month from %s, at the edge of the calendar, has all its cells',
  monthStart => {
    expect(Object.keys(createCells(monthStart))).toHaveLength(31);
  },
);

test.each(['1901-01-01', '2100-12-01'])(
  'preloading around %s stays within the calendar',
  monthStart => {
    const steps = preloadAdjacentMonths(monthStart, createProfile().city);

    expect(() => [...steps]).not.toThrow();
  },
);
