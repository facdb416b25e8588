import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadStore } from '../../../../dev/testing/loadStore';
import { japaItemSelected, japaTargetSelected } from '../../reducers/japaSlice';
import { reminderSaved, selectReminders } from '../../reducers/remindersSlice';
import {
  selectCompletedItemIds,
  selectStreak,
} from '../../reducers/routineSlice';
import type { AppStore } from '../../store';
import {
  countBead,
  deleteRoutineItem,
  saveRoutineItem,
  toggleRoutineItem,
  undoBead,
} from '../routineThunks';

const TODAY = '2027-01-11';
const FORM = { title: 'Diya', trackId: null, reminderTime: '18:30' };

async function loadStoreWithItem() {
  const services = createTestServices();
  const { store, persistor } = await loadStore(services);
  store.dispatch(saveRoutineItem(FORM, 'diya'));
  store.dispatch(japaTargetSelected(11));
  store.dispatch(japaItemSelected('diya'));
  return { services, store, persistor };
}

function countBeads(store: AppStore, beadCount: number) {
  for (let index = 0; index < beadCount; index++) {
    store.dispatch(countBead(TODAY));
  }
}

test('renaming an item renames its reminder, and a disabled reminder stays disabled', async () => {
  const { store } = await loadStoreWithItem();
  store.dispatch(
    reminderSaved({
      ...selectReminders(store.getState())[0],
      isEnabled: false,
    }),
  );

  store.dispatch(saveRoutineItem({ ...FORM, title: 'Evening diya' }, 'diya'));

  expect(selectReminders(store.getState())).toMatchObject([
    { title: 'Evening diya', time: '18:30', isEnabled: false },
  ]);
});

test.each([
  [
    'saving an item without a time',
    saveRoutineItem({ ...FORM, reminderTime: null }, 'diya'),
  ],
  ['deleting an item', deleteRoutineItem('diya')],
])('%s deletes its reminder', async (_title, thunk) => {
  const { store } = await loadStoreWithItem();

  store.dispatch(thunk);

  expect(selectReminders(store.getState())).toEqual([]);
});

test('the tick that first counts a day has the success haptic, and later ticks a light one', async () => {
  const { services, store } = await loadStoreWithItem();

  store.dispatch(toggleRoutineItem('diya', TODAY));
  store.dispatch(toggleRoutineItem('verse', TODAY));

  expect(services.haptics.triggeredTypes).toEqual([
    'notificationSuccess',
    'impactLight',
  ]);
});

test.each([
  [10, []],
  [11, ['diya']],
  [22, ['diya']],
])(
  'after %i beads of 11, the completed items are %j',
  async (beadCount, expected) => {
    const { store } = await loadStoreWithItem();

    countBeads(store, beadCount);

    expect(selectCompletedItemIds(store.getState(), TODAY)).toEqual(expected);
  },
);

test.each([
  [11, []],
  [12, ['diya']],
  [22, ['diya']],
])(
  'after undoing bead %i of 11, the completed items are %j',
  async (beadCount, expected) => {
    const { store } = await loadStoreWithItem();
    countBeads(store, beadCount);

    store.dispatch(undoBead(TODAY));

    expect(selectCompletedItemIds(store.getState(), TODAY)).toEqual(expected);
  },
);

test('undoing a round keeps an item that was completed before the round ended', async () => {
  const { store } = await loadStoreWithItem();
  store.dispatch(toggleRoutineItem('diya', TODAY));
  countBeads(store, 11);

  store.dispatch(undoBead(TODAY));

  expect(selectCompletedItemIds(store.getState(), TODAY)).toEqual(['diya']);
});

test('each bead has a light haptic, and the last of a round the success haptic', async () => {
  const { services, store } = await loadStoreWithItem();

  countBeads(store, 11);

  expect(services.haptics.triggeredTypes).toEqual([
    ...Array(10).fill('impactLight'),
    'notificationSuccess',
  ]);
});

test('the streak and the japa count survive a restart', async () => {
  const { services, store, persistor } = await loadStoreWithItem();
  countBeads(store, 14);
  await persistor.flush();

  const state = (await loadStore(services)).store.getState();

  expect(selectStreak(state, TODAY)).toBe(1);
  expect(state.japa.progressByTarget[11]).toMatchObject({
    date: TODAY,
    roundCount: 1,
    beadCount: 3,
  });
});
