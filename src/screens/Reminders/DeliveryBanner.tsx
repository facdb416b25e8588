import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { Notifications } from '../../../libs/core/services';

type DeliveryStatus = 'exact' | 'inexact' | 'denied';

async function getDeliveryStatus(
  notifications: Notifications,
): Promise<DeliveryStatus> {
  if ((await notifications.getPermission()) === 'denied') return 'denied';
  return (await notifications.canScheduleExactAlarms()) ? 'exact' : 'inexact';
}

/** Explains a system setting that blocks or delays notifications, and leads to it. */
export function DeliveryBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { device, notifications } = useServices();
  const [status, setStatus] = useState<DeliveryStatus>('exact');
  useOnResume(() => getDeliveryStatus(notifications).then(setStatus));

  switch (status) {
    case 'exact':
      return null;
    case 'denied':
      return (
        <Banner
          icon="bell-off-outline"
          tone="danger"
          title={t('reminders.permission.title')}
          message={t('reminders.permission.message')}
          action={{
            label: t('reminders.permission.openSettings'),
            onPress: device.openSettings,
          }}
        />
      );
    case 'inexact':
      return (
        <Banner
          icon="alarm"
          title={t('reminders.exactAlarms.title')}
          message={t('reminders.exactAlarms.message')}
          action={{
            label: t('reminders.exactAlarms.allow'),
            onPress: notifications.openExactAlarmSettings,
          }}
        />
      );
  }
}
