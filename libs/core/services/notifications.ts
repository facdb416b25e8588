import type { Unsubscribe } from './emitter';

export type NotificationPermission = 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** Epoch milliseconds. */
  fireAt: number;
  /** Returned unchanged in the notification's events. */
  data: Record<string, string>;
}

export interface NotificationEvent {
  type: 'delivered' | 'pressed';
  id: string;
  data: Record<string, string>;
}

export interface Notifications {
  /** Shows no prompt. A permission that was never requested is `denied`. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt, unless the user has already decided. */
  requestPermission(): Promise<NotificationPermission>;
  /** False when Android may delay a notification by several minutes. Always true on iOS. */
  canScheduleExactAlarms(): Promise<boolean>;
  openExactAlarmSettings(): Promise<void>;
  /**
   * Replaces every pending notification, skipping those whose `fireAt` has passed. Calls apply in
   * order. Android's settings show `channelName`, so it is translated text.
   */
  replaceScheduled(
    notifications: readonly ScheduledNotification[],
    channelName: string,
  ): Promise<void>;
  /** Removes pending and displayed notifications. */
  cancelAll(): Promise<void>;
  /**
   * Reports foreground and background events. A press that occurs while there is no listener, such
   * as the one that launches the app, goes to the next listener that subscribes. A background
   * task stays alive until the promise that `listener` returns has settled.
   */
  subscribe(
    listener: (event: NotificationEvent) => void | Promise<void>,
  ): Unsubscribe;
}
