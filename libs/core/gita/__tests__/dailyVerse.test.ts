import dailyVerseRefs from '../../../../content/gita/daily-verses.json';
import { addDays } from '../../../panchang';
import { getDailyVerseRef } from '../dailyVerse';
import { findVerse } from '../verses';

test('each daily verse exists', () => {
  expect(dailyVerseRefs.filter(ref => !findVerse(ref))).toEqual([]);
});

test('no verse repeats within 120 days, across a new year', () => {
  const refs = Array.from({ length: 120 }, (_, dayCount) =>
    getDailyVerseRef(addDays('2027-11-01', dayCount)),
  );

  expect(new Set(refs).size).toBe(120);
});

test.each(['1.41', '1.46', '2.34', '2.37', '3.35', '4.13', '9.32', '11.32'])(
  '%s, which needs its context, is never the verse of the day',
  ref => {
    expect(dailyVerseRefs).not.toContain(ref);
  },
);
