import { chatApi } from '../../api/chatApi';
import type { ChatErrorCode } from '../../api/chatStream';
import {
  getConversationKey,
  readConversation,
  serializeConversation,
} from '../../core/chat/chatStorage';
import {
  findQuestion,
  type Message,
  type ReplyOptions,
  summariseConversation,
} from '../../core/chat/conversation';
import {
  archivedConversationsLoaded,
  conversationRemoved,
  conversationSaved,
  deletionCompleted,
  deletionQueued,
  messagesLoaded,
  selectConversation,
} from '../reducers/chatSlice';
import type { AppThunk } from '../store';
import { abortReply } from './activeReplies';
import { canRestoreDraft, loadDraft, saveDraft } from './draftThunks';

export const ARCHIVE_PAGE_SIZE = 20;

/**
 * Replaces a conversation's messages with `update` of them, in the state and in storage. Does
 * nothing to a saved conversation that has not been read. `options` defaults to the saved ones.
 */
export function updateConversation(
  conversationId: string,
  update: (messages: Message[]) => Message[],
  options?: ReplyOptions,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const savedConversation = selectConversation(getState(), conversationId);
    const loadedMessages = getState().chat.messages[conversationId];
    const replyOptions = options ?? savedConversation;
    if (!replyOptions || (savedConversation && !loadedMessages)) {
      return;
    }
    const messages = update(loadedMessages ?? []);
    const key = getConversationKey(conversationId);
    if (messages.length === 0) {
      dispatch(conversationRemoved(conversationId));
      return storage.removeItem(key);
    }
    const record = {
      conversation: summariseConversation(
        conversationId,
        replyOptions,
        messages,
      ),
      messages,
    };
    dispatch(conversationSaved(record));
    await storage.setItem(key, serializeConversation(record));
  };
}

/** Marks the question that is being sent as failed, and returns its text to an empty input. */
export function failPendingQuestion(
  conversationId: string,
  errorCode: ChatErrorCode,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const messages = getState().chat.messages[conversationId] ?? [];
    const question = findQuestion(messages, 'sending');
    if (!question) {
      return;
    }
    if (dispatch(canRestoreDraft(conversationId, question.text))) {
      dispatch(saveDraft(conversationId, question.text));
    }
    await dispatch(
      updateConversation(conversationId, () =>
        messages.map(message =>
          message === question
            ? { ...question, status: 'failed', errorCode }
            : message,
        ),
      ),
    );
  };
}

/** Reads a saved conversation and its draft. Rejects, and changes nothing, when the read fails. */
export function openConversation(id: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const [record] = await Promise.all([
      readConversation(storage, id),
      dispatch(loadDraft(id)),
    ]);
    if (selectConversation(getState(), id) && !getState().chat.messages[id]) {
      dispatch(messagesLoaded({ id, messages: record?.messages ?? [] }));
      // A stored question that is still `sending` lost its stream when the app closed.
      await dispatch(failPendingQuestion(id, 'interrupted'));
    }
  };
}

/** Reads the summaries of the next archived conversations. An unreadable one is tried again by the next call. */
export function loadArchivePage(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { archivedIds, archivedConversations } = getState().chat;
    const records = await Promise.all(
      archivedIds
        .filter(id => !archivedConversations[id])
        .slice(0, ARCHIVE_PAGE_SIZE)
        .map(id => readConversation(storage, id).catch(() => null)),
    );
    const conversations = records
      .flatMap(record => record?.conversation ?? [])
      .filter(({ id }) => getState().chat.archivedIds.includes(id));
    dispatch(archivedConversationsLoaded(conversations));
  };
}

/** Removes the queued conversations from storage and from the server. A failure leaves one queued. */
export function sendPendingDeletions(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    await Promise.allSettled(
      getState().chat.pendingDeletionIds.map(async id => {
        await storage.removeItem(getConversationKey(id));
        await dispatch(
          chatApi.endpoints.deleteConversation.initiate(id, { track: false }),
        ).unwrap();
        dispatch(deletionCompleted(id));
      }),
    );
  };
}

export function deleteConversation(id: string): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(abortReply(id));
    dispatch(conversationRemoved(id));
    dispatch(deletionQueued(id));
    await dispatch(saveDraft(id, ''));
    await dispatch(sendPendingDeletions());
  };
}
