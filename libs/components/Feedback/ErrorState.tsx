import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../Icon/Icon';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  icon = 'cloud-off-outline',
  onRetry,
  ...content
}: PropsWithChildren<ErrorStateProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...content}
      icon={icon}
      action={{
        label: t('common.tryAgain'),
        icon: 'refresh',
        onPress: onRetry,
      }}
    />
  );
}
