import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';

import type {
  NotificationEvent,
  Notifications,
} from '../../libs/core/services';

interface NotificationEvents {
  subscribe: Notifications['subscribe'];
  /** Lets the next press of `id` through, for a notification that is scheduled again. */
  resetPress(id: string): void;
}

type Listener = Parameters<Notifications['subscribe']>[0];

function convertEvent(
  type: NotificationEvent['type'],
  notification: Notification,
): NotificationEvent {
  return {
    type,
    id: notification.id ?? '',
    data: (notification.data ?? {}) as NotificationEvent['data'],
  };
}

/**
 * Must run while the entry module loads: Android starts background events without any component.
 * A delivery that has no listener goes to `onHeadlessDelivery`.
 */
export function observeNotificationEvents(
  onHeadlessDelivery?: () => Promise<void>,
): NotificationEvents {
  const listeners = new Set<Listener>();
  const pressedIds = new Set<string>();
  let undeliveredPress: NotificationEvent | undefined;

  async function emitEvent(event: NotificationEvent): Promise<void> {
    await Promise.all([...listeners].map(listener => listener(event)));
  }

  async function handlePress(notification: Notification): Promise<void> {
    const event = convertEvent('pressed', notification);
    // A press that launches the app can be both an event and the initial notification.
    if (pressedIds.has(event.id)) {
      return;
    }
    pressedIds.add(event.id);
    if (listeners.size === 0) {
      undeliveredPress = event;
    }
    await emitEvent(event);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (detail.notification && type === EventType.PRESS) {
      await handlePress(detail.notification);
    } else if (detail.notification && type === EventType.DELIVERED) {
      await (listeners.size > 0
        ? emitEvent(convertEvent('delivered', detail.notification))
        : onHeadlessDelivery?.());
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  void notifee
    .getInitialNotification()
    .then(initial => initial && handlePress(initial.notification));

  return {
    subscribe(listener) {
      listeners.add(listener);
      const press = undeliveredPress;
      undeliveredPress = undefined;
      if (press) {
        void listener(press);
      }
      return () => {
        listeners.delete(listener);
      };
    },
    resetPress(id) {
      pressedIds.delete(id);
    },
  };
}
