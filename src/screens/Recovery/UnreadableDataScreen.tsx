import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { ErrorState } from '../../../libs/components/Feedback/ErrorState';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ConfirmSheet } from '../../../libs/components/Sheet/ConfirmSheet';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { discardUnreadableSlices } from '../../../libs/redux/thunks/storageThunks';

export function UnreadableDataScreen({
  onReload,
}: {
  onReload: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen>
      <ErrorState
        icon="database-alert-outline"
        title={t('common.storage.unreadableTitle')}
        message={t('common.storage.unreadableMessage')}
        onRetry={onReload}
      >
        <Button
          label={t('common.storage.discard')}
          variant="text"
          onPress={() => setIsConfirming(true)}
        />
      </ErrorState>
      {isConfirming && (
        <ConfirmSheet
          title={t('common.storage.discardTitle')}
          message={t('common.storage.discardMessage')}
          confirmLabel={t('common.storage.discardConfirm')}
          onConfirm={() =>
            dispatch(discardUnreadableSlices()).then(onReload, onReload)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
