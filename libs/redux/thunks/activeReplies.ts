import { messagesUnloaded } from '../reducers/chatSlice';
import type { AppThunk } from '../store';

/** The streams in flight, by conversation ID. They belong to no screen. */
export const activeReplies = new Map<string, AbortController>();

/** Closes a conversation's stream without writing. The next read of the conversation marks its question as failed. */
export function abortReply(conversationId: string): AppThunk {
  return dispatch => {
    activeReplies.get(conversationId)?.abort();
    activeReplies.delete(conversationId);
    dispatch(messagesUnloaded(conversationId));
  };
}

export function abortAllReplies(): AppThunk {
  return dispatch => {
    [...activeReplies.keys()].forEach(id => dispatch(abortReply(id)));
  };
}
