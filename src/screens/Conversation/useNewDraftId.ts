import { useEffect, useState } from 'react';

import {
  getPrefilledDraftId,
  NEW_DRAFT_ID,
} from '../../../libs/core/chat/chatStorage';
import { useAppDispatch } from '../../../libs/redux/hooks';
import { choosePrefilledDraftId } from '../../../libs/redux/thunks/draftThunks';

/** Returns the ID of the input's draft while the conversation has no messages. */
export function useNewDraftId(prefilledText: string | undefined): string {
  const dispatch = useAppDispatch();
  const [draftId, setDraftId] = useState(
    prefilledText ? getPrefilledDraftId(prefilledText) : NEW_DRAFT_ID,
  );
  useEffect(() => {
    if (prefilledText) {
      dispatch(choosePrefilledDraftId(prefilledText)).then(setDraftId);
    }
  }, [dispatch, prefilledText]);
  return draftId;
}
