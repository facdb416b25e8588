import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { quotaNoticeHandled } from '../../../libs/redux/reducers/chatSlice';
import { useAppNavigation } from '../../navigation/routes';

/** Opens the Paywall once when the quota refuses a question, unless another screen is in front. */
export function useQuotaPaywall(
  conversationId: string,
  isChildMode: boolean,
): void {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const isQuotaExceeded = useAppSelector(
    state => state.chat.quotaExceededId === conversationId,
  );
  useEffect(() => {
    if (!isQuotaExceeded) {
      return;
    }
    dispatch(quotaNoticeHandled());
    if (navigation.isFocused()) {
      navigation.navigate('Paywall', { isChildMode });
    }
  }, [dispatch, isChildMode, isQuotaExceeded, navigation]);
}
