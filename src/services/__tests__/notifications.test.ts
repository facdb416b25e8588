import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNativeNotifications } from '../notifications';

jest.mock(
  '@notifee/react-native',
  () => jest.requireActual('./notifeeMock').notifeeMock,
);

const NOW = Date.parse('2027-10-28T12:00:00Z');
const pendingById = new Map();

function createReminder(id, fireAt = NOW + 60_000) {
  return { id, title: 'Diwali', body: 'Tomorrow', fireAt, data: { id } };
}

function mockSettings({
  alarm = AndroidNotificationSetting.ENABLED,
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
} = {}) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(NOW);
  pendingById.clear();
  mockSettings();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.getTriggerNotifications.mockImplementation(async () => [
    ...pendingById.values(),
  ]);
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) =>
      pendingById.set(notification.id, { notification, trigger }),
  );
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    pendingById.delete(id),
  );
  notifee.cancelAllNotifications.mockImplementation(async () =>
    pendingById.clear(),
  );
});

test.each([
  ['NOT_DETERMINED', 'denied'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('status %s is %s', async (status, expected) => {
  mockSettings({ authorizationStatus: AuthorizationStatus[status] });

  expect(await createNativeNotifications().getPermission()).toBe(expected);
});

test.each([
  ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
  ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
])('exact alarm setting %s selects %s', async (setting, expectedType) => {
  mockSettings({ alarm: AndroidNotificationSetting[setting] });

  await createNativeNotifications().replaceScheduled(
    [createReminder('a')],
    'Reminders',
  );

  expect(pendingById.get('a').trigger).toMatchObject({
    timestamp: NOW + 60_000,
    alarmManager: { type: AlarmType[expectedType] },
  });
});

test('the later of two overlapping schedules remains', async () => {
  const notifications = createNativeNotifications();

  await Promise.all([
    notifications.replaceScheduled(
      [createReminder('a'), createReminder('b')],
      'Reminders',
    ),
    notifications.replaceScheduled([createReminder('c')], 'Reminders'),
  ]);

  expect([...pendingById.keys()]).toEqual(['c']);
});

test('a past notification is skipped', async () => {
  await createNativeNotifications().replaceScheduled(
    [createReminder('past', NOW - 1), createReminder('future')],
    'Reminders',
  );

  expect([...pendingById.keys()]).toEqual(['future']);
});

test('a trigger that is due but undelivered survives a new schedule', async () => {
  const notifications = createNativeNotifications();
  await notifications.replaceScheduled([createReminder('due')], 'Reminders');
  Date.now.mockReturnValue(NOW + 61_000);

  await notifications.replaceScheduled([], 'Reminders');

  expect([...pendingById.keys()]).toEqual(['due']);
});

test('a failed schedule rejects and does not block the next', async () => {
  const notifications = createNativeNotifications();
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('full'));

  await expect(
    notifications.replaceScheduled([createReminder('a')], 'Reminders'),
  ).rejects.toThrow('full');
  await notifications.replaceScheduled([createReminder('b')], 'Reminders');

  expect([...pendingById.keys()]).toEqual(['b']);
});

test('cancelling also removes a schedule that is still being applied', async () => {
  const notifications = createNativeNotifications();

  await Promise.all([
    notifications.replaceScheduled([createReminder('a')], 'Reminders'),
    notifications.cancelAll(),
  ]);

  expect(pendingById.size).toBe(0);
});

test.each([
  ['android', 'Puja &lt;Maa &amp; Papa>'],
  ['ios', 'Puja <Maa & Papa>'],
])('on %s, markup in a title stays text', async (platform, expected) => {
  const platformMock = jest.replaceProperty(Platform, 'OS', platform);

  await createNativeNotifications().replaceScheduled(
    [{ ...createReminder('a'), title: 'Puja <Maa & Papa>' }],
    'Reminders',
  );
  platformMock.restore();

  expect(pendingById.get('a').notification.title).toBe(expected);
});
