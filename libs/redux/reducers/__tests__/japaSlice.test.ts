import type { UnknownAction } from '@reduxjs/toolkit';

import {
  beadCounted,
  beadUndone,
  getJapaProgress,
  japaItemSelected,
  japaSlice,
  japaTargetSelected,
} from '../japaSlice';
import { routineItemDeleted } from '../routineSlice';

const TODAY = '2027-01-11';

function applyAfterBeads(beadCount: number, ...actions: UnknownAction[]) {
  return [
    japaTargetSelected(11),
    ...Array(beadCount).fill(beadCounted(TODAY)),
    ...actions,
  ].reduce(japaSlice.reducer, japaSlice.getInitialState());
}

test.each([
  ['25 beads are 2 rounds of 11 and 3 beads', 25, [], 2, 3],
  ['undo reopens a completed round', 11, [beadUndone(TODAY)], 0, 10],
  ['undo stops at 0', 1, [beadUndone(TODAY), beadUndone(TODAY)], 0, 0],
  ['another target has its own count', 14, [japaTargetSelected(21)], 0, 0],
  [
    'returning to a target restores its count',
    14,
    [japaTargetSelected(21), japaTargetSelected(11)],
    1,
    3,
  ],
])('%s', (_title, tapCount, actions, roundCount, beadCount) => {
  const state = applyAfterBeads(tapCount, ...actions);

  expect(getJapaProgress(state, TODAY)).toMatchObject({
    roundCount,
    beadCount,
  });
});

test('the next date starts with no rounds and continues the unfinished one', () => {
  expect(getJapaProgress(applyAfterBeads(25), '2027-01-12')).toMatchObject({
    roundCount: 0,
    beadCount: 3,
  });
});

test('deleting the chosen routine item clears the choice', () => {
  const state = applyAfterBeads(
    0,
    japaItemSelected('Diya'),
    routineItemDeleted('Diya'),
  );

  expect(state.routineItemId).toBeNull();
});
