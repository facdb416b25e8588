import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { useIsOnline } from '../../../libs/core/hooks/useIsOnline';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsOnline() ? null : (
    <Banner
      icon="cloud-off-outline"
      title={t('common.offline')}
      message={t('ask.offlineMessage')}
    />
  );
}
