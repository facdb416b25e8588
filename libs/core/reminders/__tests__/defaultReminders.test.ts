import { createProfile } from '../../../../dev/testing/profiles';
import { createFestivalReminder } from '../defaultReminders';

const { city } = createProfile();

test.each([
  [
    'a moonrise fast',
    'karva-chauth',
    '2027-10-18',
    '2027-10-01T12:00-04:00',
    'moonrise',
    60,
  ],
  [
    'a coming Ekadashi',
    'ekadashi',
    '2027-01-18',
    '2027-01-11T12:00-05:00',
    'fast',
    1440,
  ],
  [
    'the eve of an Ekadashi',
    'ekadashi',
    '2027-01-18',
    '2027-01-17T20:00-05:00',
    'fast',
    60,
  ],
  [
    'an Ekadashi in progress',
    'ekadashi',
    '2027-01-18',
    '2027-01-18T12:00-05:00',
    'parana',
    60,
  ],
])(
  'the default for %s is its next useful time',
  (_case, festivalId, date, now, eventKind, leadMinutes) => {
    expect(
      createFestivalReminder('id', { festivalId, date }, city, Date.parse(now)),
    ).toMatchObject({ eventKind, leadMinutes });
  },
);
