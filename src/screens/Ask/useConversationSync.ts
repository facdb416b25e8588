import { useEffect } from 'react';

import { useOnResume } from '../../../libs/core/hooks/useOnResume';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { abortAllReplies } from '../../../libs/redux/thunks/activeReplies';
import { sendPendingDeletions } from '../../../libs/redux/thunks/conversationThunks';

/** Sends the deletions that were queued offline, and closes every stream when the profile is erased. */
export function useConversationSync(): void {
  const dispatch = useAppDispatch();
  useOnResume(() => dispatch(sendPendingDeletions()));
  useEffect(() => () => dispatch(abortAllReplies()), [dispatch]);
}
