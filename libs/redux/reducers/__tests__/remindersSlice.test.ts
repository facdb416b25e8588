import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadStore } from '../../../../dev/testing/loadStore';
import { createReminder } from '../../../../dev/testing/reminders';
import {
  reminderSaved,
  routineReminderDeleted,
  routineReminderSaved,
  selectReminders,
  selectRoutineReminder,
} from '../remindersSlice';

test('reminders of every kind survive a restart', async () => {
  const services = createTestServices();
  const reminders = (
    ['festival', 'rahukaal', 'routine', 'custom', 'yearlyTithi'] as const
  ).map(kind => createReminder(kind));
  const { store, persistor } = await loadStore(services);
  reminders.forEach(reminder => store.dispatch(reminderSaved(reminder)));
  await persistor.flush();

  const restarted = await loadStore(services);

  expect(selectReminders(restarted.store.getState())).toEqual(reminders);
});

test('saving the same rule twice keeps one reminder', async () => {
  const { store } = await loadStore(createTestServices());

  store.dispatch(
    reminderSaved(
      createReminder('festival', { id: 'first', isEnabled: false }),
    ),
  );
  store.dispatch(reminderSaved(createReminder('festival', { id: 'second' })));

  expect(selectReminders(store.getState())).toMatchObject([{ id: 'second' }]);
});

test('a new time for a routine item keeps its lead time', async () => {
  const { store } = await loadStore(createTestServices());
  store.dispatch(reminderSaved(createReminder('routine', { leadMinutes: 15 })));

  store.dispatch(
    routineReminderSaved({
      routineItemId: 'chalisa',
      title: 'Chalisa',
      time: '06:00',
    }),
  );

  expect(selectReminders(store.getState())).toMatchObject([
    { time: '06:00', leadMinutes: 15 },
  ]);
});

test('a routine reminder is deleted by its item', async () => {
  const { store } = await loadStore(createTestServices());
  store.dispatch(
    routineReminderSaved({
      routineItemId: 'diya',
      title: 'Diya',
      time: '06:00',
    }),
  );

  store.dispatch(routineReminderDeleted('diya'));

  expect(selectRoutineReminder(store.getState(), 'diya')).toBeUndefined();
});
