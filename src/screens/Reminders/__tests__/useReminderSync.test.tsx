import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createProfile } from '../../../../dev/testing/profiles';
import { createReminder } from '../../../../dev/testing/reminders';
import {
  renderApp,
  renderWithProviders,
} from '../../../../dev/testing/renderApp';
import type { Reminder } from '../../../../libs/core/reminders/reminder';
import { citySelected } from '../../../../libs/redux/reducers/profileSlice';
import { settingsChanged } from '../../../../libs/redux/reducers/settingsSlice';
import { allDataErased } from '../../../../libs/redux/persistence/persistSlice';
import { loadStore, saveState } from '../../../../dev/testing/loadStore';
import { syncNotifications } from '../../../../libs/redux/thunks/reminderThunks';
import { useReminderSync } from '../useReminderSync';

const DIWALI = createReminder('festival', {
  festivalId: 'diwali',
  eventKind: 'puja',
  date: '2027-10-28',
});

function ReminderSync() {
  useReminderSync();
  return null;
}

async function renderSync(reminder: Reminder, services = createTestServices()) {
  const result = await renderWithProviders(<ReminderSync />, {
    services,
    slices: { reminders: { reminders: [reminder] } },
  });
  await act(async () => {});
  return { ...result, notifications: services.notifications };
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test('a launch schedules the stored reminders', async () => {
  const { notifications } = await renderSync(DIWALI);

  expect(notifications.scheduled).toMatchObject([{ title: 'Diwali' }]);
});

test('a change of city reschedules', async () => {
  const { notifications, store } = await renderSync(DIWALI);

  await act(async () =>
    store.dispatch(citySelected(createProfile('Singapore').city)),
  );

  expect(notifications.scheduled).toMatchObject([
    { data: { date: '2027-10-29' } },
  ]);
});

test('a change of language reschedules', async () => {
  const { notifications, store } = await renderSync(DIWALI);

  await act(async () => store.dispatch(settingsChanged({ language: 'hi' })));

  expect(notifications.scheduled).toMatchObject([{ title: 'दीपावली' }]);
});

test('a delivered notification frees a slot for the next one', async () => {
  const { notifications, services } = await renderSync(
    createReminder('routine'),
  );
  const [first] = notifications.scheduled;

  services.clock.setTime(first.fireAt);
  await act(async () => notifications.deliver(first.id));

  expect(notifications.scheduled).toHaveLength(50);
});

test('nothing is scheduled until a denied permission is granted and the app returns', async () => {
  const services = createTestServices();
  services.notifications.permission = 'denied';
  const { notifications } = await renderSync(DIWALI, services);
  expect(notifications.scheduled).toEqual([]);

  notifications.permission = 'granted';
  await act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener('active')),
  );

  expect(notifications.scheduled).toHaveLength(1);
});

test('a failure to schedule is shown', async () => {
  const services = createTestServices();
  jest
    .spyOn(services.notifications, 'replaceScheduled')
    .mockRejectedValue(new Error('alarm limit reached'));

  await renderSync(DIWALI, services);

  expect(screen.getByText(/didn’t accept the reminders/)).toBeOnTheScreen();
});

test('a sync in flight schedules nothing after the data is erased', async () => {
  const services = createTestServices();
  await saveState(services, { slices: { reminders: { reminders: [DIWALI] } } });
  const { store } = await loadStore(services);

  const sync = store.dispatch(syncNotifications());
  store.dispatch(allDataErased());
  await sync;

  expect(services.notifications.scheduled).toEqual([]);
});

test('a schedule is discarded if the data is erased while it is computed', async () => {
  const services = createTestServices();
  await saveState(services, { slices: { reminders: { reminders: [DIWALI] } } });
  const { store } = await loadStore(services);
  // The sync reads this setting after the state, just before it computes.
  jest.spyOn(services.device, 'uses24HourClock').mockImplementation(() => {
    store.dispatch(allDataErased());
    return false;
  });

  await store.dispatch(syncNotifications());

  expect(services.notifications.scheduled).toEqual([]);
});

test.each([
  ['festival', 'Why this date?'],
  ['rahukaal', 'Thursday, 28 October'],
  ['custom', 'No reminders yet'],
])(
  'the press of a %s notification that launches the app opens its subject',
  async (kind, expectedText) => {
    const services = createTestServices();
    jest
      .spyOn(services.notifications, 'subscribe')
      .mockImplementation(listener => {
        void listener({
          type: 'pressed',
          id: 'launch',
          data: { kind, festivalId: 'diwali', date: '2027-10-28' },
        });
        return () => {};
      });

    await renderApp({ services });

    await waitFor(() =>
      expect(screen.getByText(new RegExp(expectedText))).toBeOnTheScreen(),
    );
  },
);
