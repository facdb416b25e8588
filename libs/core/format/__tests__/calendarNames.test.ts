import { getI18n } from '../../../localization';
import { createCalendarNames } from '../calendarNames';

const names = createCalendarNames(getI18n('en').t);

test.each([
  [12, 'Shukla Dwadashi'],
  [15, 'Purnima'],
  [16, 'Krishna Pratipada'],
  [30, 'Amavasya'],
])('tithi %i is %s', (index, expected) => {
  expect(names.getFullTithiName(index)).toBe(expected);
});

test.each([
  ['amanta', 'Ashvina'],
  ['purnimanta', 'Kartika'],
] as const)(
  'the fortnight of Diwali in the %s tradition is in %s',
  (tradition, expected) => {
    const month = {
      amantaIndex: 7,
      purnimantaIndex: 8,
      isAdhika: false,
      vikramSamvat: 2083,
    };

    expect(names.getLunarMonthName(month, tradition)).toBe(expected);
  },
);

test('an extra month is named adhika', () => {
  const month = {
    amantaIndex: 3,
    purnimantaIndex: 3,
    isAdhika: true,
    vikramSamvat: 2083,
  };

  expect(names.getLunarMonthName(month, 'amanta')).toBe('Adhika Jyeshtha');
});
