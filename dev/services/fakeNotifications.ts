import type {
  NotificationEvent,
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '../../libs/core/services';
import { createEmitter } from '../../libs/core/services/emitter';

export interface FakeNotifications extends Notifications {
  /** The current permission, and the user's answer to the prompt. */
  permission: NotificationPermission;
  areExactAlarmsAllowed: boolean;
  scheduled: ScheduledNotification[];
  /** Displays a scheduled notification. */
  deliver(id: string): void;
  /** Presses a scheduled or displayed notification. */
  press(id: string): void;
}

export function createFakeNotifications(): FakeNotifications {
  const events = createEmitter<NotificationEvent>();
  const displayed: ScheduledNotification[] = [];

  function findNotification(id: string): ScheduledNotification {
    const notification = [...notifications.scheduled, ...displayed].find(
      candidate => candidate.id === id,
    );
    if (!notification) {
      throw new RangeError(`no notification has id ${id}`);
    }
    return notification;
  }

  const notifications: FakeNotifications = {
    permission: 'granted',
    areExactAlarmsAllowed: true,
    scheduled: [],
    deliver(id) {
      const notification = findNotification(id);
      displayed.push(notification);
      notifications.scheduled = notifications.scheduled.filter(
        candidate => candidate !== notification,
      );
      events.emit({ type: 'delivered', id, data: notification.data });
    },
    press(id) {
      events.emit({ type: 'pressed', id, data: findNotification(id).data });
    },
    getPermission: async () => notifications.permission,
    requestPermission: async () => notifications.permission,
    canScheduleExactAlarms: async () => notifications.areExactAlarmsAllowed,
    async openExactAlarmSettings() {
      notifications.areExactAlarmsAllowed = true;
    },
    async replaceScheduled(scheduled) {
      notifications.scheduled = [...scheduled];
    },
    async cancelAll() {
      notifications.scheduled = [];
      displayed.length = 0;
    },
    subscribe: events.subscribe,
  };
  return notifications;
}
