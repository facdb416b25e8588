import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { useServices } from '../../../libs/core/providers/ServicesProvider';
import type { LocationStatus } from './useDeviceLocation';

/** Explains a denied or failed request for the device's location. */
export function LocationBanner({
  status,
}: {
  status: LocationStatus;
}): ReactElement | null {
  const { t } = useTranslation();
  const { device } = useServices();
  if (status !== 'denied' && status !== 'failed') {
    return null;
  }
  return (
    <Banner
      icon="map-marker-off-outline"
      title={t(`location.${status}`)}
      message={t('location.searchInstead')}
      action={
        status === 'denied'
          ? { label: t('settings.title'), onPress: () => device.openSettings() }
          : undefined
      }
    />
  );
}
