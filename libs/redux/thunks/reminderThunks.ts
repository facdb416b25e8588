import { createTextContext } from '../../core/festivals/textContext';
import { computeNotificationSchedule } from '../../core/reminders/notificationSchedule';
import type { AppThunk } from '../store';

/** Replaces the pending notifications with the next ones, or with none while the permission is denied. */
export function syncNotifications(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { clock, device, notifications } = services;
    const permission = await notifications.getPermission();
    // The state is read after the await, so that overlapping calls apply the newest one.
    const { profile, reminders, settings } = getState();
    if (!profile.profile) return;
    const context = createTextContext(
      settings.language ?? device.getLanguage(),
      profile.profile.city,
      device.uses24HourClock(),
    );
    await notifications.replaceScheduled(
      computeNotificationSchedule(
        permission === 'granted' ? reminders.reminders : [],
        context,
        clock.getTime(),
      ),
      context.t('reminders.title'),
    );
  };
}
