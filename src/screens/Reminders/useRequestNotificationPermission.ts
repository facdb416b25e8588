import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import { useScheduleNotifications } from './useScheduleNotifications';

/**
 * Returns a function that asks for the notification permission and resolves to whether it is
 * granted. A refusal shows a toast that leads to the system settings. Save the reminder either way.
 */
export function useRequestNotificationPermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const showToast = useShowToast();
  const scheduleNotifications = useScheduleNotifications();
  return async () => {
    const isGranted = (await notifications.requestPermission()) === 'granted';
    if (isGranted) {
      void scheduleNotifications();
    } else {
      showToast({
        message: t('reminders.permission.refused'),
        isError: true,
        action: {
          label: t('reminders.permission.openSettings'),
          onPress: device.openSettings,
        },
      });
    }
    return isGranted;
  };
}
