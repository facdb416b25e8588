import { calculateStreak, getEpochDay } from '../streak';

function getJanuaryDays(daysOfMonth: number[]) {
  return daysOfMonth.map(day => getEpochDay('2027-01-01') + day - 1);
}

function createHistory(counted: number[], skipped: number[] = []) {
  return {
    countedDays: new Set(getJanuaryDays(counted)),
    skippedDays: new Set(getJanuaryDays(skipped)),
  };
}

describe('calculateStreak on 11 January', () => {
  test.each([
    ['is 0 without counted days', [], [], 0],
    ['counts consecutive days that end today', [9, 10, 11], [], 3],
    ['ends yesterday while today is not counted', [9, 10], [], 2],
    ['is 0 after one whole uncounted day', [8, 9], [], 0],
    ['stops at the latest gap', [6, 7, 8, 10, 11], [], 2],
    [
      'continues across the start of a year',
      [-1, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10],
      [],
      12,
    ],
    ['continues across a skipped day without counting it', [8, 9, 11], [10], 3],
    [
      'survives when yesterday was skipped and today is not counted',
      [8, 9],
      [10],
      2,
    ],
    [
      'counts a skipped day that was counted before the change',
      [9, 10, 11],
      [10],
      3,
    ],
    ['stops at a gap before a skipped day', [8, 11], [10], 1],
    ['includes a day counted in a zone with a later date', [10, 11, 12], [], 3],
    ['ignores days further ahead than any zone can be', [11, 20], [], 1],
  ])('%s', (_title, counted, skipped, expected) => {
    expect(calculateStreak(createHistory(counted, skipped), '2027-01-11')).toBe(
      expected,
    );
  });
});
