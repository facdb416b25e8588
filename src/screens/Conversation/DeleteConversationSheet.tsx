import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';

export function DeleteConversationSheet(props: {
  onConfirm: () => void;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('ask.deletion.title')}
      message={t('ask.deletion.message')}
      confirmLabel={t('ask.deletion.action')}
      {...props}
    />
  );
}
