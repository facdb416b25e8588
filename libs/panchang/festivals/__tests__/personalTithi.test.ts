import {
  computeLunarDate,
  convertToAmantaMonth,
  convertToPurnimantaMonth,
  listPersonalTithiOccurrences,
} from '../..';
import { NEW_DELHI } from '../../__tests__/fixtures';

function listDates(personalTithi, year) {
  return listPersonalTithiOccurrences(
    personalTithi,
    `${year}-01-01`,
    `${year}-12-31`,
    NEW_DELHI,
  ).map(({ date }) => date);
}

test('a date without a time has the tithi of its sunrise', () => {
  expect(computeLunarDate('2025-12-04', NEW_DELHI)).toMatchObject({
    tithiIndex: 14,
    lunarMonth: { amantaIndex: 9 },
  });
});

test('a date with a time has the tithi of that instant', () => {
  expect(computeLunarDate('2025-12-04', NEW_DELHI, '12:00').tithiIndex).toBe(
    15,
  );
});

test('a birthday follows sunrise and a shraddha follows aparahna', () => {
  // Ashwina Shukla Navami runs from midday on 11 October to the morning of 12 October.
  const navami = { amantaMonth: 7, tithiIndex: 9 };

  expect(listDates({ ...navami, kind: 'birthday' }, 2024)).toEqual([
    '2024-10-12',
  ]);
  expect(listDates({ ...navami, kind: 'shraddha' }, 2024)).toEqual([
    '2024-10-11',
  ]);
});

test('a year with an adhika month has one anniversary, in the regular month', () => {
  expect(
    listDates({ kind: 'birthday', amantaMonth: 5, tithiIndex: 15 }, 2023),
  ).toEqual(['2023-08-31']);
});

test('only a krishna tithi changes its month between the traditions', () => {
  expect(convertToAmantaMonth(1, 16)).toBe(12);
  expect(convertToPurnimantaMonth(12, 16)).toBe(1);
  expect(convertToAmantaMonth(1, 15)).toBe(1);
});

test('a tithi index out of range is rejected by value', () => {
  expect(() =>
    listDates({ kind: 'birthday', amantaMonth: 1, tithiIndex: 31 }, 2027),
  ).toThrow('tithiIndex must be an integer from 1 to 30, received 31');
});
