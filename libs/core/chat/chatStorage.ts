import { z } from 'zod';

import type { KeyValueStorage } from '../services';
import {
  conversationSchema,
  messageSchema,
  truncateText,
} from './conversation';

const RECORD_VERSION = 1;
/** Far above the question limit; it only keeps a huge paste from making its key unreadable on Android. */
const MAX_STORED_DRAFT_LENGTH = 100_000;
const PREFILLED_ID_LENGTH = 200;

const recordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  conversation: conversationSchema,
  messages: z.array(messageSchema),
});

export type ConversationRecord = Omit<z.infer<typeof recordSchema>, 'version'>;

export function getConversationKey(conversationId: string): string {
  return `conversation:${conversationId}`;
}

/** Resolves to null for an absent record, and rejects for one that is unreadable or invalid. */
export async function readConversation(
  storage: KeyValueStorage,
  conversationId: string,
): Promise<ConversationRecord | null> {
  const json = await storage.getItem(getConversationKey(conversationId));
  return json === null ? null : recordSchema.parse(JSON.parse(json));
}

export function serializeConversation(record: ConversationRecord): string {
  return JSON.stringify({ version: RECORD_VERSION, ...record });
}

/** The draft ID of a conversation that has no messages yet; afterwards it is the conversation's ID. */
export const NEW_DRAFT_ID = 'new';

/** Replaces NEW_DRAFT_ID for a pre-filled question while that draft holds other text. */
export function getPrefilledDraftId(prefilledText: string): string {
  return `${NEW_DRAFT_ID}:${truncateText(prefilledText, PREFILLED_ID_LENGTH)}`;
}

function getDraftKey(draftId: string): string {
  return `draft:${draftId}`;
}

export function readDraft(
  storage: KeyValueStorage,
  draftId: string,
): Promise<string | null> {
  return storage.getItem(getDraftKey(draftId));
}

export function writeDraft(
  storage: KeyValueStorage,
  draftId: string,
  text: string,
): Promise<void> {
  const key = getDraftKey(draftId);
  // If a removal fails, an empty value hides the old draft, and that write is retried.
  return text === ''
    ? storage.removeItem(key).catch(() => storage.setItem(key, ''))
    : storage.setItem(key, truncateText(text, MAX_STORED_DRAFT_LENGTH));
}
