import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { Screen } from '../../../libs/components/Screen/Screen';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { reportError } from '../../../libs/redux/thunks/diagnosticsThunks';

interface CrashScreenProps {
  error: unknown;
  onRecover: () => void;
}

export function CrashScreen({
  error,
  onRecover,
}: CrashScreenProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(reportError(error, { isFatal: false }));
  }, [dispatch, error]);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: onRecover }}
      />
    </Screen>
  );
}
