import { createProfile } from '../../../../dev/testing/profiles';
import { createReminder } from '../../../../dev/testing/reminders';
import { DAY_LEAD_MINUTES } from '../reminder';
import { getCurrentEvent, getUpcomingEvent } from '../reminderEvents';

const { city } = createProfile('Edison NJ');
const BIRTHDAY = createReminder('yearlyTithi', {
  leadMinutes: DAY_LEAD_MINUTES,
  tithi: { kind: 'birthday', amantaMonth: 1, tithiIndex: 15 },
});

describe('after the notification of tomorrow’s birthday', () => {
  const nowMs = Date.parse('2027-04-19T09:00-04:00');

  test('the upcoming event is still tomorrow', () => {
    expect(getUpcomingEvent(BIRTHDAY, city, nowMs).date).toBe('2027-04-20');
  });

  test('the next event to fire is next year', () => {
    expect(getCurrentEvent(BIRTHDAY, city, nowMs).date).toMatch(/^2028-/);
  });
});

test('a birthday that has ended gives way to next year’s', () => {
  const nowMs = Date.parse('2027-04-20T22:00-04:00');

  expect(getUpcomingEvent(BIRTHDAY, city, nowMs).date).toMatch(/^2028-/);
});
