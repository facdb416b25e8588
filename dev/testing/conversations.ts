import {
  getConversationKey,
  serializeConversation,
} from '../../libs/core/chat/chatStorage';
import {
  type Message,
  summariseConversation,
} from '../../libs/core/chat/conversation';
import type { KeyValueStorage } from '../../libs/core/services';
import { MAX_RECENT_CONVERSATION_COUNT } from '../../libs/redux/reducers/chatSlice';
import { serializeSlice } from './storedSlices';

export interface SavedConversation {
  id: string;
  /** Questions and replies, alternating. A last question without a reply is still being sent. */
  texts: string[];
  time?: string;
  childMode?: boolean;
  citations?: string[];
}

export function createMessages({
  id,
  texts,
  time = '2027-01-11T14:00:00.000Z',
  childMode = false,
  citations = [],
}: SavedConversation): Message[] {
  return texts.map((text, index) => {
    const message = { id: `${id}-${index}`, text, createdAt: time };
    const isLast = index === texts.length - 1;
    return index % 2 === 0
      ? { ...message, role: 'user', status: isLast ? 'sending' : 'done' }
      : {
          ...message,
          role: 'assistant',
          questionId: `${id}-${index - 1}`,
          language: 'en',
          childMode,
          citations,
          isCrisisSupport: false,
          isTruncated: false,
        };
  });
}

/** Returns the storage entries of the chat slice and of `conversations`, which are newest first. */
export function createConversationEntries(
  conversations: SavedConversation[],
): Record<string, string> {
  const records = conversations.map(saved => {
    const messages = createMessages(saved);
    const options = { language: 'en', childMode: !!saved.childMode } as const;
    const conversation = summariseConversation(saved.id, options, messages);
    return { conversation, messages };
  });
  const summaries = records.map(({ conversation }) => conversation);
  return {
    'slice:chat': serializeSlice({
      recentConversations: summaries.slice(0, MAX_RECENT_CONVERSATION_COUNT),
      archivedIds: summaries
        .slice(MAX_RECENT_CONVERSATION_COUNT)
        .map(({ id }) => id),
      pendingDeletionIds: [],
    }),
    ...Object.fromEntries(
      records.map(record => [
        getConversationKey(record.conversation.id),
        serializeConversation(record),
      ]),
    ),
  };
}

export async function saveConversations(
  storage: KeyValueStorage,
  conversations: SavedConversation[],
) {
  await Promise.all(
    Object.entries(createConversationEntries(conversations)).map(
      ([key, value]) => storage.setItem(key, value),
    ),
  );
}
