import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { syncNotifications } from '../../../libs/redux/thunks/reminderThunks';

/** Returns a function that updates the pending notifications, and shows a toast if that fails. */
export function useScheduleNotifications(): () => Promise<void> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();

  function scheduleNotifications(): Promise<void> {
    return dispatch(syncNotifications()).catch(() =>
      showToast({
        message: t('reminders.scheduleFailed'),
        isError: true,
        action: { label: t('common.retry'), onPress: scheduleNotifications },
      }),
    );
  }

  return scheduleNotifications;
}
