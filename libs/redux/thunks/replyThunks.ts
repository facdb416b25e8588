import { type ChatResult, streamChatReply } from '../../api/chatStream';
import {
  findQuestion,
  getContextMessages,
  isConversationFull,
  isQuestionValid,
  type Question,
  type Reply,
  type ReplyOptions,
} from '../../core/chat/conversation';
import {
  quotaExceeded,
  remainingCountReceived,
  replyEnded,
  replyTextReceived,
  selectConversation,
} from '../reducers/chatSlice';
import { selectProfile } from '../reducers/profileSlice';
import type { AppThunk } from '../store';
import { activeReplies } from './activeReplies';
import { failPendingQuestion, updateConversation } from './conversationThunks';
import { canRestoreDraft, saveDraft } from './draftThunks';

export interface QuestionTarget {
  conversationId: string;
  options: ReplyOptions;
  /** The ID of the input's draft while the conversation has no messages. */
  newDraftId: string;
}

export interface SendOptions {
  isRetry?: boolean;
}

function requestReply(
  { conversationId, options }: QuestionTarget,
  messageId: string,
  signal: AbortSignal,
): AppThunk<Promise<ChatResult>> {
  return async (dispatch, getState, { services, loadInstallId }) => {
    const installId = await loadInstallId().catch(() => null);
    if (!installId || signal.aborted) {
      return { errorCode: 'unavailable' };
    }
    const state = getState();
    return streamChatReply({
      apiBaseUrl: services.apiBaseUrl,
      installId,
      request: {
        conversationId,
        messageId,
        ...options,
        timeZone: selectProfile(state).city.timeZone,
        messages: getContextMessages(state.chat.messages[conversationId] ?? []),
      },
      onText: text => dispatch(replyTextReceived({ id: conversationId, text })),
      signal,
    });
  };
}

/** Moves a question that the quota refused back to the input. If the input holds other text, the question fails instead. */
function withdrawQuestion(
  { conversationId, newDraftId }: QuestionTarget,
  { text }: Question,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isOnlyMessage =
      getState().chat.messages[conversationId]?.length === 1;
    const draftId = isOnlyMessage ? newDraftId : conversationId;
    dispatch(quotaExceeded(conversationId));
    if (
      !dispatch(canRestoreDraft(conversationId, text)) ||
      !dispatch(canRestoreDraft(draftId, text))
    ) {
      return dispatch(failPendingQuestion(conversationId, 'quota_exceeded'));
    }
    await Promise.allSettled([
      dispatch(saveDraft(draftId, text)),
      dispatch(
        updateConversation(conversationId, messages => messages.slice(0, -1)),
      ),
    ]);
  };
}

function saveResult(
  target: QuestionTarget,
  question: Question,
  result: ChatResult,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services: { clock, device, haptics } }) => {
    const { conversationId, options } = target;
    dispatch(replyEnded(conversationId));
    if ('errorCode' in result) {
      if (result.errorCode === 'quota_exceeded') {
        return dispatch(withdrawQuestion(target, question));
      }
      haptics.trigger('notificationError');
      return dispatch(failPendingQuestion(conversationId, result.errorCode));
    }
    const isCrisisSupport = result.safetyAction === 'crisis_support';
    const reply: Reply = {
      id: device.createUuid(),
      role: 'assistant',
      text: result.text,
      questionId: question.id,
      ...options,
      isCrisisSupport,
      citations: isCrisisSupport ? [] : result.citations,
      isTruncated: result.isTruncated,
      createdAt: new Date(clock.getTime()).toISOString(),
    };
    dispatch(remainingCountReceived(result.remainingMessageCount));
    return dispatch(
      updateConversation(conversationId, messages => [
        ...messages.slice(0, -1),
        { ...question, status: 'done' },
        reply,
      ]),
    );
  };
}

/**
 * Sends `draft` and resolves when its outcome is stored. The text of a failed question is sent
 * again under that question's ID, so that the server counts it once. With `isRetry` the request
 * is made even while the system reports no connection, since that report can be out of date.
 */
export function sendQuestion(
  target: QuestionTarget,
  draft: string,
  { isRetry = false }: SendOptions = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { conversationId, options, newDraftId } = target;
    const { chat } = getState();
    const isSaved = !!selectConversation(getState(), conversationId);
    const messages = isSaved ? chat.messages[conversationId] : [];
    const text = draft.trim();
    const failedQuestion = messages && findQuestion(messages, 'failed', text);
    if (
      !messages ||
      !isQuestionValid(text) ||
      !(isRetry || services.connectivity.isOnline()) ||
      findQuestion(messages, 'sending') ||
      (isConversationFull(messages) && !failedQuestion)
    ) {
      return services.haptics.trigger('notificationError');
    }

    const question: Question = {
      id: failedQuestion?.id ?? services.device.createUuid(),
      role: 'user',
      text,
      status: 'sending',
      createdAt: new Date(services.clock.getTime()).toISOString(),
    };
    const otherMessages = messages.filter(({ id }) => id !== question.id);
    dispatch(
      updateConversation(
        conversationId,
        () => [...otherMessages, question],
        options,
      ),
    );
    const draftId = isSaved ? conversationId : newDraftId;
    if (chat.drafts[draftId]?.trim() === text) {
      dispatch(saveDraft(draftId, ''));
    }

    const controller = new AbortController();
    activeReplies.set(conversationId, controller);
    const result = await dispatch(
      requestReply(target, question.id, controller.signal),
    );
    if (controller.signal.aborted) {
      return;
    }
    activeReplies.delete(conversationId);
    // The messages are gone if "Delete all my data" ran during the stream.
    if (getState().chat.messages[conversationId]) {
      await dispatch(saveResult(target, question, result));
    }
  };
}
