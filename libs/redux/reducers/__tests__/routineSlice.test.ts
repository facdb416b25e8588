import type { UnknownAction } from '@reduxjs/toolkit';

import { createRoutineState } from '../../../../dev/testing/routineState';
import { getCivilDate } from '../../../panchang';
import { listeningRecorded } from '../../listeningRecorded';
import {
  itemCompletionChanged,
  routineItemDeleted,
  routineItemMoved,
  routineSlice,
  selectCompletedItemIds,
  selectStreak,
  timeZoneChanged,
} from '../routineSlice';

const YESTERDAY = '2027-01-10';
const TODAY = '2027-01-11';

function applyActions(...actions: UnknownAction[]) {
  const initialState = createRoutineState(['Diya', 'Verse', 'Aarti']);
  return { routine: actions.reduce(routineSlice.reducer, initialState) };
}

function tickItem(itemId: string, date = TODAY) {
  return itemCompletionChanged({ date, itemId, isCompleted: true });
}

function untickItem(itemId: string) {
  return itemCompletionChanged({ date: TODAY, itemId, isCompleted: false });
}

function recordListening(
  seconds: number,
  date = TODAY,
  trackId = 'gayatri-mantra',
) {
  return listeningRecorded({ date, trackId, seconds });
}

test.each([
  ['one completed item counts the day', [tickItem('Diya')], 1],
  [
    'two completed items count the day once',
    [tickItem('Diya'), tickItem('Verse')],
    1,
  ],
  [
    'unticking the only completed item uncounts the day',
    [tickItem('Diya'), untickItem('Diya')],
    0,
  ],
  [
    'unticking one of two completed items keeps the day',
    [tickItem('Diya'), tickItem('Verse'), untickItem('Diya')],
    1,
  ],
  [
    'unticking keeps a day that listening counts',
    [tickItem('Diya'), recordListening(60), untickItem('Diya')],
    1,
  ],
  [
    '59 seconds of listening do not count the day',
    [recordListening(55), recordListening(4)],
    0,
  ],
  [
    '60 seconds of listening count the day',
    [recordListening(55), recordListening(5)],
    1,
  ],
  [
    'listening does not add up across tracks',
    [recordListening(40), recordListening(40, TODAY, 'om-chanting')],
    0,
  ],
  [
    'listening does not add up across midnight',
    [recordListening(40, YESTERDAY), recordListening(40)],
    0,
  ],
  [
    'deleting an item keeps the days that it counted',
    [tickItem('Diya', YESTERDAY), tickItem('Diya'), routineItemDeleted('Diya')],
    2,
  ],
])('%s', (_title, actions, expectedStreak) => {
  expect(selectStreak(applyActions(...actions), TODAY)).toBe(expectedStreak);
});

test('listening after the first minute leaves the state unchanged', () => {
  const { routine } = applyActions(recordListening(60));

  expect(routineSlice.reducer(routine, recordListening(5))).toBe(routine);
});

test('the checklist starts empty on each date', () => {
  expect(
    selectCompletedItemIds(applyActions(tickItem('Diya', YESTERDAY)), TODAY),
  ).toEqual([]);
});

test('a day stays counted after its log is discarded', () => {
  const dates = ['2027-01-07', '2027-01-08', '2027-01-09', YESTERDAY, TODAY];

  const state = applyActions(...dates.map(date => tickItem('Diya', date)));

  expect(state.routine.recentDayLogs).toHaveLength(3);
  expect(selectStreak(state, TODAY)).toBe(5);
});

test.each([
  ['begins', ['2027-03-14T04:30Z', '2027-03-14T05:30Z', '2027-03-15T04:30Z']],
  ['ends', ['2027-11-06T04:30Z', '2027-11-08T04:30Z', '2027-11-08T05:30Z']],
])(
  'ticks near midnight form one streak when daylight saving %s',
  (_event, instants) => {
    const dates = instants.map(instant =>
      getCivilDate(Date.parse(instant), 'America/New_York'),
    );

    const state = applyActions(...dates.map(date => tickItem('Diya', date)));

    expect(selectStreak(state, dates[2])).toBe(3);
  },
);

test('a flight from Sydney to Los Angeles keeps the streak and the repeated day’s checklist', () => {
  const state = applyActions(
    tickItem('Verse', YESTERDAY),
    tickItem('Diya', TODAY),
    timeZoneChanged({
      instantMs: Date.parse('2027-01-11T02:00Z'),
      previousTimeZone: 'Australia/Sydney',
      timeZone: 'America/Los_Angeles',
    }),
  );

  expect(selectStreak(state, YESTERDAY)).toBe(2);
  expect(selectCompletedItemIds(state, YESTERDAY)).toEqual(['Verse']);
});

test('a moved item takes the given index', () => {
  const { routine } = applyActions(
    routineItemMoved({ fromIndex: 0, toIndex: 2 }),
  );

  expect(routine.items.map(item => item.title)).toEqual([
    'Verse',
    'Aarti',
    'Diya',
  ]);
});
