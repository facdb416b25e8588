import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createReminder } from '../../../../dev/testing/reminders';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Reminder } from '../../../../libs/core/reminders/reminder';

async function press(name: string | RegExp, role = 'button') {
  await act(async () =>
    fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!),
  );
}

async function pickValue(field: RegExp, value: string) {
  await press(field);
  fireEvent.changeText(screen.getByTestId('date-picker'), value);
  await press('Done');
}

async function openReminders(
  reminders: Reminder[] = [],
  services = createTestServices(),
) {
  await renderApp({ services, slices: { reminders: { reminders } } });
  await press('Reminders');
  return services;
}

async function openForm(option: RegExp, title: string) {
  const services = await openReminders();
  await press('Add reminder');
  await press(option);
  await act(async () =>
    fireEvent.changeText(screen.getByLabelText('Name'), title),
  );
  return services;
}

test('an incomplete form names each missing value', async () => {
  await openForm(/A puja/, '   ');

  await press('Save reminder');

  expect(screen.getByText('Give the reminder a name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
});

test('an overlong name is refused and kept', async () => {
  await openForm(/A puja/, 'a'.repeat(81));

  await press('Save reminder');

  expect(screen.getByText('Keep the name to 80 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(81));
});

test('a past time cannot be saved', async () => {
  await openForm(/A puja/, 'Puja');

  await pickValue(/^Time/, '09:00');

  expect(screen.getByText('That time has already passed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save reminder' })).toBeDisabled();
});

test('a lead time that has passed asks for a shorter one', async () => {
  await openForm(/A puja/, 'Puja');

  await pickValue(/^Time/, '10:30');
  await press('1 hour', 'radio');

  expect(screen.getByText(/Choose a shorter time/)).toBeOnTheScreen();
});

test('leaving a form with typed text asks first', async () => {
  await openForm(/A puja/, 'Puja');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Puja');
});

test('a yearly tithi uses the month names of the user’s tradition', async () => {
  const { notifications } = await openForm(/A birthday/, 'Dadi');

  await press(/^Month \(Purnimanta\)/);
  await press('Kartika', 'radio');
  await press(/^Tithi/);
  await press('Krishna Chaturdashi', 'radio');
  await press('Save reminder');

  // Kartika Krishna Chaturdashi is Naraka Chaturdashi.
  expect(notifications.scheduled[0]).toMatchObject({
    title: 'Dadi',
    data: { date: '2027-10-28' },
  });
});

test('a yearly tithi is found from a date', async () => {
  await openForm(/A birthday/, 'Nani');

  await press('Find from a date', 'radio');
  await pickValue(/^Date it happened/, '2024-04-23');

  expect(screen.getByText('Chaitra, Purnima')).toBeOnTheScreen();
  expect(screen.getByText('Next on Tuesday, 20 April 2027')).toBeOnTheScreen();
});

test('a switch turns a reminder off', async () => {
  const { notifications } = await openReminders([createReminder('custom')]);

  await press('Reminder for Satyanarayan puja', 'switch');

  expect(notifications.scheduled).toEqual([]);
});

test('a deleted reminder can be restored', async () => {
  const { notifications } = await openReminders([createReminder('custom')]);

  await press('Delete Satyanarayan puja');
  expect(notifications.scheduled).toEqual([]);
  await press('Undo');

  expect(notifications.scheduled).toHaveLength(1);
});

test('a reminder in another year names the year', async () => {
  await openReminders([createReminder('custom', { date: '2028-06-01' })]);

  expect(screen.getByText('Thu, 1 Jun 2028, 10:00 AM')).toBeOnTheScreen();
});

test('a passed reminder says so instead of offering a switch', async () => {
  await openReminders([createReminder('custom', { date: '2027-01-10' })]);

  expect(screen.getByText('Passed')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a refused permission keeps the reminder and leads to the settings', async () => {
  const services = createTestServices();
  services.notifications.permission = 'denied';
  await openReminders([], services);

  await press('Add reminder');
  await press(/Every Ekadashi/);
  await press('Save reminder');
  expect(screen.getByText(/can’t reach you yet/)).toBeOnTheScreen();
  await press('Open settings');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(screen.getByText('Pausha Putrada Ekadashi')).toBeOnTheScreen();
  expect(services.device.openedUrls).toEqual(['app-settings:']);
});

test('a missing exact alarm permission is explained and can be granted', async () => {
  const services = createTestServices();
  services.notifications.areExactAlarmsAllowed = false;
  await openReminders([createReminder('rahukaal')], services);

  expect(screen.getByText('Reminders may arrive late')).toBeOnTheScreen();
  await press('Allow');

  expect(services.notifications.areExactAlarmsAllowed).toBe(true);
});
