import { createTestServices } from '../../../dev/testing/createTestServices';
import { saveState } from '../../../dev/testing/loadStore';
import { createReminder } from '../../../dev/testing/reminders';
import { refillNotifications } from '../refillNotifications';

async function createServicesWithDailyReminder() {
  const services = createTestServices();
  await saveState(services, {
    slices: { reminders: { reminders: [createReminder('rahukaal')] } },
  });
  return services;
}

test('the saved reminders fill the schedule', async () => {
  const services = await createServicesWithDailyReminder();

  await refillNotifications(services);

  expect(services.notifications.scheduled.length).toBeGreaterThan(45);
});

test('nothing is written to storage', async () => {
  const services = await createServicesWithDailyReminder();
  const setItem = jest.spyOn(services.storage, 'setItem');

  await refillNotifications(services);
  await new Promise(resolve => setTimeout(resolve, 100));

  expect(setItem).not.toHaveBeenCalled();
});

test('unreadable reminders leave the schedule as it is', async () => {
  const services = await createServicesWithDailyReminder();
  await services.storage.setItem('slice:reminders', 'not JSON');
  const replaceScheduled = jest.spyOn(
    services.notifications,
    'replaceScheduled',
  );

  await refillNotifications(services);

  expect(replaceScheduled).not.toHaveBeenCalled();
});
