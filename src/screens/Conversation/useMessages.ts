import { useEffect, useState } from 'react';

import type { Message } from '../../../libs/core/chat/conversation';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { selectConversation } from '../../../libs/redux/reducers/chatSlice';
import { openConversation } from '../../../libs/redux/thunks/conversationThunks';

const NO_MESSAGES: Message[] = [];

interface MessagesState {
  /** Undefined until a saved conversation has been read. */
  messages: Message[] | undefined;
  hasReadFailed: boolean;
  retryRead: () => void;
}

export function useMessages(conversationId: string): MessagesState {
  const dispatch = useAppDispatch();
  const [hasReadFailed, setHasReadFailed] = useState(false);
  const messages = useAppSelector(state =>
    selectConversation(state, conversationId)
      ? state.chat.messages[conversationId]
      : NO_MESSAGES,
  );
  const needsRead = !messages && !hasReadFailed;

  useEffect(() => {
    if (needsRead) {
      dispatch(openConversation(conversationId)).catch(() =>
        setHasReadFailed(true),
      );
    }
  }, [conversationId, dispatch, needsRead]);

  return { messages, hasReadFailed, retryRead: () => setHasReadFailed(false) };
}
