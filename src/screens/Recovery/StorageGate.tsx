import {
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Persistor } from 'redux-persist';

import { useShowToast } from '../../../libs/components/Feedback/ToastHost';
import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { retryFailedWrites } from '../../../libs/redux/thunks/storageThunks';
import { TodaySkeleton } from '../Today/TodaySkeleton';
import { UnreadableDataScreen } from './UnreadableDataScreen';

interface StorageGateProps {
  persistor: Persistor;
  /** Creates a new store, which reads the storage again. */
  onReload: () => void;
}

/** Renders its children once all saved state has been read, and reports storage failures to the user. */
export function StorageGate({
  persistor,
  onReload,
  children,
}: PropsWithChildren<StorageGateProps>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const isLoaded = useSyncExternalStore(
    persistor.subscribe,
    () => persistor.getState().bootstrapped,
  );
  const { unreadableSliceNames, writeFailureCount } = useAppSelector(
    state => state.storageStatus,
  );

  useOnResume(() => dispatch(retryFailedWrites()));
  useEffect(() => {
    if (writeFailureCount > 0) {
      showToast({
        message: t('common.storage.writeFailed'),
        isError: true,
        action: {
          label: t('common.retry'),
          onPress: () => dispatch(retryFailedWrites()),
        },
      });
    }
  }, [dispatch, showToast, t, writeFailureCount]);

  if (!isLoaded) {
    return <TodaySkeleton />;
  }
  return unreadableSliceNames.length > 0 ? (
    <UnreadableDataScreen onReload={onReload} />
  ) : (
    children
  );
}
