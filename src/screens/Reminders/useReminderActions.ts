import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useTextContext } from '../../../libs/core/festivals/useTextContext';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { Reminder } from '../../../libs/core/reminders/reminder';
import { getCurrentEvent } from '../../../libs/core/reminders/reminderEvents';
import { useAppDispatch } from '../../../libs/redux/hooks';
import {
  reminderDeleted,
  reminderSaved,
} from '../../../libs/redux/reducers/remindersSlice';
import { useRequestNotificationPermission } from './useRequestNotificationPermission';

interface ReminderActions {
  /** Saves and enables the reminder, then asks for the permission and reports the outcome. */
  saveReminder: (reminder: Reminder) => Promise<void>;
  disableReminder: (reminder: Reminder) => void;
  /** Offers an undo. */
  deleteReminder: (reminder: Reminder) => void;
}

export function useReminderActions(): ReminderActions {
  const { t, city, formatDatedTiming } = useTextContext();
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const requestPermission = useRequestNotificationPermission();
  return {
    async saveReminder(reminder) {
      const { fireAt } = getCurrentEvent(reminder, city, clock.getTime());
      dispatch(reminderSaved({ ...reminder, isEnabled: true }));
      if (await requestPermission()) {
        showToast({
          message: t('reminders.saved', {
            time: formatDatedTiming({ start: fireAt, end: null }),
          }),
        });
      }
    },
    disableReminder(reminder) {
      dispatch(reminderSaved({ ...reminder, isEnabled: false }));
    },
    deleteReminder(reminder) {
      dispatch(reminderDeleted(reminder.id));
      showToast({
        message: t('reminders.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => dispatch(reminderSaved(reminder)),
        },
      });
    },
  };
}
