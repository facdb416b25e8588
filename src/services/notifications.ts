import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../libs/core/services';
import { observeNotificationEvents } from './notificationEvents';

const CHANNEL_ID = 'reminders';
const ICON_COLOR = '#B04506';

function convertPermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

async function canScheduleExactAlarms(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** On Android, Notifee renders titles and bodies as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>')
    : text;
}

async function createTrigger(
  { id, title, body, fireAt, data }: ScheduledNotification,
  alarmType: AlarmType,
): Promise<void> {
  await notifee.createTriggerNotification(
    {
      id,
      title: escapeText(title),
      body: escapeText(body),
      data,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: ICON_COLOR,
        pressAction: { id: 'default' },
        style: body
          ? { type: AndroidStyle.BIGTEXT, text: escapeText(body) }
          : undefined,
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      alarmManager: { type: alarmType },
    },
  );
}

/**
 * A trigger that is already due stays: the system is about to deliver it, for example as the
 * second of two reminders at the same time.
 */
async function cancelFutureTriggersExcept(ids: Set<string>): Promise<void> {
  const pending = await notifee.getTriggerNotifications();
  for (const { notification, trigger } of pending) {
    const isDue = 'timestamp' in trigger && trigger.timestamp <= Date.now();
    if (notification.id && !ids.has(notification.id) && !isDue) {
      await notifee.cancelTriggerNotification(notification.id);
    }
  }
}

export function createNativeNotifications(
  onHeadlessDelivery?: () => Promise<void>,
): Notifications {
  const events = observeNotificationEvents(onHeadlessDelivery);
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    // The caller receives a failure through result; later operations still run.
    lastOperation = result.catch(() => undefined);
    return result;
  }

  async function replaceScheduled(
    notifications: readonly ScheduledNotification[],
    channelName: string,
  ): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // Notifee drops an exact trigger when the permission is missing.
    const alarmType = (await canScheduleExactAlarms())
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await cancelFutureTriggersExcept(
      new Set(notifications.map(({ id }) => id)),
    );
    for (const notification of notifications) {
      if (notification.fireAt > Date.now()) {
        events.resetPress(notification.id);
        // Overwrites a pending trigger with the same ID.
        await createTrigger(notification, alarmType);
      }
    }
  }

  return {
    getPermission: async () =>
      convertPermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      convertPermission(await notifee.requestPermission()),
    canScheduleExactAlarms,
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    replaceScheduled: (notifications, channelName) =>
      enqueueOperation(() => replaceScheduled(notifications, channelName)),
    cancelAll: () => enqueueOperation(() => notifee.cancelAllNotifications()),
    subscribe: events.subscribe,
  };
}
