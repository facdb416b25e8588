import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { z } from 'zod';

import { installApi } from '../../api/installApi';
import type { ConversationRecord } from '../../core/chat/chatStorage';
import {
  type Conversation,
  conversationSchema,
  type Message,
} from '../../core/chat/conversation';
import type { SlicePersistence } from '../persistence/persistSlice';

/** Bounds the size of the stored slice, and so the work at launch. */
export const MAX_RECENT_CONVERSATION_COUNT = 200;

const stateSchema = z.object({
  /** Newest first. */
  recentConversations: z.array(conversationSchema),
  /** The conversations after those, newest first. Their summaries are read from their own keys. */
  archivedIds: z.array(z.string()),
  /** Deleted conversations whose removal from storage and from the server is unconfirmed. */
  pendingDeletionIds: z.array(z.string()),
});

type ById<Value> = Partial<Record<string, Value>>;
type StoredState = z.infer<typeof stateSchema>;

interface ChatState extends StoredState {
  archivedConversations: ById<Conversation>;
  /** Holds a conversation only after a successful read. */
  messages: ById<Message[]>;
  streamingTexts: ById<string>;
  drafts: ById<string>;
  /** Null with premium, and until the server has answered. */
  remainingMessageCount: number | null;
  /** The conversation whose screen has yet to open the Paywall. */
  quotaExceededId: string | null;
}

const initialState: ChatState = {
  recentConversations: [],
  archivedIds: [],
  pendingDeletionIds: [],
  archivedConversations: {},
  messages: {},
  streamingTexts: {},
  drafts: {},
  remainingMessageCount: null,
  quotaExceededId: null,
};

function removeFromIndex(state: ChatState, conversationId: string): void {
  state.recentConversations = state.recentConversations.filter(
    ({ id }) => id !== conversationId,
  );
  if (state.archivedConversations[conversationId]) {
    state.archivedIds = state.archivedIds.filter(id => id !== conversationId);
    delete state.archivedConversations[conversationId];
  }
}

function addToIndex(state: ChatState, conversation: Conversation): void {
  const conversations = [conversation, ...state.recentConversations].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
  for (const oldest of conversations.splice(MAX_RECENT_CONVERSATION_COUNT)) {
    state.archivedIds = [oldest.id, ...state.archivedIds];
    state.archivedConversations[oldest.id] = oldest;
  }
  state.recentConversations = conversations;
}

function unloadMessages(state: ChatState, conversationId: string): void {
  delete state.messages[conversationId];
  delete state.streamingTexts[conversationId];
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState,
  reducers: {
    messagesLoaded(
      state,
      { payload }: PayloadAction<{ id: string; messages: Message[] }>,
    ) {
      state.messages[payload.id] = payload.messages;
    },
    messagesUnloaded(state, { payload: id }: PayloadAction<string>) {
      unloadMessages(state, id);
    },
    archivedConversationsLoaded(
      state,
      { payload: conversations }: PayloadAction<Conversation[]>,
    ) {
      for (const conversation of conversations) {
        state.archivedConversations[conversation.id] = conversation;
      }
    },
    conversationSaved(
      state,
      {
        payload: { conversation, messages },
      }: PayloadAction<ConversationRecord>,
    ) {
      removeFromIndex(state, conversation.id);
      addToIndex(state, conversation);
      state.messages[conversation.id] = messages;
    },
    conversationRemoved(state, { payload: id }: PayloadAction<string>) {
      removeFromIndex(state, id);
      unloadMessages(state, id);
    },
    deletionQueued(state, { payload: id }: PayloadAction<string>) {
      state.pendingDeletionIds.push(id);
    },
    deletionCompleted(state, { payload: deletedId }: PayloadAction<string>) {
      state.pendingDeletionIds = state.pendingDeletionIds.filter(
        id => id !== deletedId,
      );
    },
    draftChanged(
      state,
      { payload }: PayloadAction<{ draftId: string; text: string }>,
    ) {
      state.drafts[payload.draftId] = payload.text;
    },
    replyTextReceived(
      state,
      { payload }: PayloadAction<{ id: string; text: string }>,
    ) {
      state.streamingTexts[payload.id] = payload.text;
    },
    replyEnded(state, { payload: id }: PayloadAction<string>) {
      delete state.streamingTexts[id];
    },
    remainingCountReceived(state, { payload }: PayloadAction<number | null>) {
      state.remainingMessageCount = payload;
    },
    quotaExceeded(state, { payload: id }: PayloadAction<string>) {
      state.remainingMessageCount = 0;
      state.quotaExceededId = id;
    },
    quotaNoticeHandled(state) {
      state.quotaExceededId = null;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      installApi.endpoints.getInstallStatus.matchFulfilled,
      (state, { payload }) => {
        state.remainingMessageCount = payload.remainingMessageCount;
      },
    );
  },
  selectors: {
    selectConversation: (state, conversationId: string) =>
      state.recentConversations.find(({ id }) => id === conversationId) ??
      state.archivedConversations[conversationId],
    /** The recent conversations, then the archived ones that have been read. */
    selectConversations: createSelector(
      [
        (state: ChatState) => state.recentConversations,
        (state: ChatState) => state.archivedIds,
        (state: ChatState) => state.archivedConversations,
      ],
      (recentConversations, archivedIds, archivedConversations) => [
        ...recentConversations,
        ...archivedIds.flatMap(id => archivedConversations[id] ?? []),
      ],
    ),
  },
});

export const chatPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};

export const {
  messagesLoaded,
  messagesUnloaded,
  archivedConversationsLoaded,
  conversationSaved,
  conversationRemoved,
  deletionQueued,
  deletionCompleted,
  draftChanged,
  replyTextReceived,
  replyEnded,
  remainingCountReceived,
  quotaExceeded,
  quotaNoticeHandled,
} = chatSlice.actions;
export const { selectConversation, selectConversations } = chatSlice.selectors;
