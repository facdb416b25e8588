import { createProfile } from '../../../../dev/testing/profiles';
import { createReminder } from '../../../../dev/testing/reminders';
import { addDays } from '../../../panchang';
import { FESTIVALS, isMonthlyVrat } from '../../festivals/catalog';
import { createTextContext } from '../../festivals/textContext';
import type { Language } from '../../services';
import { computeNotificationSchedule } from '../notificationSchedule';
import type { Reminder } from '../reminder';

const DIWALI = createReminder('festival', {
  id: 'diwali',
  festivalId: 'diwali',
  eventKind: 'puja',
  date: '2027-10-28',
});

function computeSchedule(
  reminders: Reminder[],
  {
    now = '2027-01-11T10:00-05:00',
    cityQuery = 'Edison NJ',
    language = 'en' as Language,
  } = {},
) {
  const context = createTextContext(
    language,
    createProfile(cityQuery).city,
    false,
  );
  const steps = computeNotificationSchedule(
    reminders,
    context,
    Date.parse(now),
  );
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

function listFireTimes(...parameters: Parameters<typeof computeSchedule>) {
  return computeSchedule(...parameters).map(({ fireAt }) => new Date(fireAt));
}

function createRoutineReminders(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createReminder('routine', { id: `routine:${index}` }),
  );
}

describe('the limit of 50', () => {
  test('a daily reminder fills it with consecutive days', () => {
    const dates = computeSchedule([createReminder('routine')]).map(
      ({ data }) => data.date,
    );

    expect(dates).toEqual(
      Array.from({ length: 50 }, (_, index) => addDays('2027-01-11', index)),
    );
  });

  test('notifications are in order and have distinct IDs', () => {
    const schedule = computeSchedule([
      DIWALI,
      createReminder('festival'),
      createReminder('rahukaal'),
      createReminder('routine'),
    ]);
    const fireTimes = schedule.map(({ fireAt }) => fireAt);

    expect(new Set(schedule.map(({ id }) => id)).size).toBe(50);
    expect(fireTimes).toEqual(
      [...fireTimes].sort((first, second) => first - second),
    );
  });

  test('daily reminders do not crowd out distant festivals and one-off reminders', () => {
    const custom = createReminder('custom', { date: '2028-06-01' });

    const schedule = computeSchedule([
      ...createRoutineReminders(60),
      DIWALI,
      custom,
      createReminder('yearlyTithi'),
    ]);

    expect(schedule).toHaveLength(50);
    expect(schedule.slice(-3).map(({ title }) => title)).toEqual([
      'Nani’s birthday',
      'Diwali',
      'Satyanarayan puja',
    ]);
  });

  test('one-off reminders of the next 60 days can take every slot', () => {
    const customs = Array.from({ length: 55 }, (_, index) =>
      createReminder('custom', {
        id: `custom:${index}`,
        date: addDays('2027-01-12', index),
      }),
    );

    const schedule = computeSchedule([createReminder('routine'), ...customs]);

    expect(schedule.map(({ data }) => data.date)).toEqual(
      customs.slice(0, 50).map(({ date }) => date),
    );
  });

  test('a year of festivals leaves ten slots for the routine', () => {
    const festivals = FESTIVALS.filter(({ id }) => !isMonthlyVrat(id)).map(
      ({ id }) => createReminder('festival', { id, festivalId: id }),
    );

    const schedule = computeSchedule([...festivals, createReminder('routine')]);

    expect(schedule.filter(({ data }) => data.kind === 'routine')).toHaveLength(
      10,
    );
  });
});

describe('daylight saving', () => {
  test('a daily time stays on the wall clock', () => {
    expect(
      listFireTimes([createReminder('routine')], {
        now: '2027-03-13T12:00-05:00',
      }).slice(0, 2),
    ).toEqual([
      new Date('2027-03-13T19:00-05:00'),
      new Date('2027-03-14T19:00-04:00'),
    ]);
  });

  test('a skipped time moves forward', () => {
    const reminder = createReminder('custom', {
      date: '2027-03-14',
      time: '02:30',
    });

    expect(listFireTimes([reminder])).toEqual([
      new Date('2027-03-14T03:30-04:00'),
    ]);
  });

  test('a repeated time fires once', () => {
    const reminder = createReminder('custom', {
      date: '2027-11-07',
      time: '01:30',
    });

    expect(listFireTimes([reminder])).toEqual([
      new Date('2027-11-07T01:30-04:00'),
    ]);
  });

  test('a lead of one day keeps the wall-clock time', () => {
    const reminder = createReminder('custom', {
      date: '2027-03-14',
      leadMinutes: 1440,
    });

    expect(listFireTimes([reminder])).toEqual([
      new Date('2027-03-13T10:00-05:00'),
    ]);
  });
});

describe('lead time', () => {
  test('it is subtracted from the displayed minute of the event', () => {
    const moonrise = createReminder('festival', {
      festivalId: 'karva-chauth',
      eventKind: 'moonrise',
      date: '2027-10-18',
      leadMinutes: 60,
    });

    expect(computeSchedule([moonrise])).toEqual([
      {
        id: 'festival:2027-10-18',
        title: 'Karva Chauth',
        body: 'Moonrise: Mon, 18 Oct, 7:51 PM\nEdison, NJ · Eastern time',
        fireAt: Date.parse('2027-10-18T18:51-04:00'),
        data: {
          kind: 'festival',
          festivalId: 'karva-chauth',
          date: '2027-10-18',
        },
      },
    ]);
  });

  test('a day’s notice of a sunrise comes no earlier than 8 am', () => {
    const [first] = listFireTimes([
      createReminder('festival', { leadMinutes: 1440 }),
    ]);

    expect(first).toEqual(new Date('2027-01-17T08:00-05:00'));
  });

  test('it can reach into the previous date', () => {
    const [first] = listFireTimes([
      createReminder('routine', { time: '00:30', leadMinutes: 60 }),
    ]);

    expect(first).toEqual(new Date('2027-01-11T23:30-05:00'));
  });
});

describe('rules', () => {
  test('every Ekadashi is announced by its own name', () => {
    const titles = computeSchedule([createReminder('festival')]).map(
      ({ title }) => title,
    );

    expect(titles.slice(0, 3)).toEqual([
      'Pausha Putrada Ekadashi',
      'Shattila Ekadashi',
      'Jaya Ekadashi',
    ]);
  });

  test('the parana of yesterday’s Ekadashi is still announced', () => {
    const [first] = listFireTimes(
      [createReminder('festival', { eventKind: 'parana' })],
      { now: '2027-01-19T05:00-05:00' },
    );

    expect(first).toEqual(new Date('2027-01-19T07:17-05:00'));
  });

  test('rahukaal has the time of its own day', () => {
    const [first] = listFireTimes([createReminder('rahukaal')], {
      now: '2027-01-11T06:00-05:00',
    });

    expect(first).toEqual(new Date('2027-01-11T08:32-05:00'));
  });

  test('a birthday on Chaitra Purnima falls on Hanuman Jayanti', () => {
    expect(computeSchedule([createReminder('yearlyTithi')])[0].data.date).toBe(
      '2027-04-20',
    );
  });

  test('a moonrise that does not occur is replaced by the start of the fast', () => {
    const reminder = createReminder('festival', {
      festivalId: 'karva-chauth',
      eventKind: 'moonrise',
    });

    expect(
      computeSchedule([reminder], { cityQuery: 'Tromso' })[0].body,
    ).toMatch(/^Fast begins: Mon, 18 Oct/);
  });
});

test('a festival reminder follows the date of a new city', () => {
  const dates = ['London', 'Singapore'].map(
    cityQuery => computeSchedule([DIWALI], { cityQuery })[0].data.date,
  );

  expect(dates).toEqual(['2027-10-28', '2027-10-29']);
});

test('a custom reminder keeps its wall-clock time in a new city', () => {
  expect(
    listFireTimes([createReminder('custom')], { cityQuery: 'Singapore' }),
  ).toEqual([new Date('2027-01-24T10:00+08:00')]);
});

test('the text follows the language', () => {
  expect(computeSchedule([DIWALI], { language: 'hi' })[0]).toMatchObject({
    title: 'दीपावली',
    body: expect.stringContaining('लक्ष्मी पूजन'),
  });
});

test('the user’s title stays as typed', () => {
  const title = '{{time}} $t(common.today) <b>';

  expect(computeSchedule([createReminder('custom', { title })])[0].title).toBe(
    title,
  );
});

test('a disabled reminder is not scheduled', () => {
  expect(computeSchedule([{ ...DIWALI, isEnabled: false }])).toEqual([]);
});

test.each([
  ['its time has passed', { time: '09:59' }],
  ['its time is now', { time: '10:00' }],
  ['its lead time has passed', { time: '10:30', leadMinutes: 60 }],
])('a reminder is not scheduled when %s', (_case, overrides) => {
  expect(
    computeSchedule([
      createReminder('custom', { date: '2027-01-11', ...overrides }),
    ]),
  ).toEqual([]);
});
