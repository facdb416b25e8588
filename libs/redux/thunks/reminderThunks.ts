import { shallowEqual } from 'react-redux';

import type { City } from '../../core/cities';
import { createTextContext } from '../../core/festivals/textContext';
import { computeNotificationSchedule } from '../../core/reminders/notificationSchedule';
import type { Reminder } from '../../core/reminders/reminder';
import { runSteps } from '../../core/runSteps';
import type { Language } from '../../core/services';
import type { AppThunk } from '../store';

interface ScheduleInput {
  reminders: Reminder[];
  city: City | undefined;
  language: Language;
}

/**
 * Replaces the pending notifications with the next ones, or with none while the permission is
 * denied. The result is discarded if its input changes meanwhile, since that starts another sync.
 */
export function syncNotifications(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const { clock, device, notifications } = services;

    function getInput(): ScheduleInput {
      const { profile, reminders, settings } = getState();
      return {
        reminders: reminders.reminders,
        city: profile.profile?.city,
        language: settings.language ?? device.getLanguage(),
      };
    }

    const permission = await notifications.getPermission();
    const input = getInput();
    if (!input.city) return;
    const context = createTextContext(
      input.language,
      input.city,
      device.uses24HourClock(),
    );
    const schedule = await runSteps(
      computeNotificationSchedule(
        permission === 'granted' ? input.reminders : [],
        context,
        clock.getTime(),
      ),
    );
    if (shallowEqual(input, getInput())) {
      await notifications.replaceScheduled(
        schedule,
        context.t('reminders.title'),
      );
    }
  };
}
