import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../libs/components/Feedback/Banner';
import { useIsOnline } from '../../../libs/core/hooks/useIsOnline';
import { useTheme } from '../../../libs/styles';

export function OfflineBanner({
  onRetry,
}: {
  onRetry?: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return useIsOnline() ? null : (
    <Banner
      icon="cloud-off-outline"
      title={t('common.offline')}
      // At a large text size the message would leave no room above the keyboard.
      message={isLargeText ? undefined : t('ask.offlineMessage')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
