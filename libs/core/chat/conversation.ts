import { z } from 'zod';

import type { ApiSchemas } from '../../api/types';
import { getPlainText } from './replyBlocks';

export const FREE_DAILY_MESSAGE_COUNT = 5;
/** In code points, as the server counts. */
export const MAX_QUESTION_LENGTH = 1000;
const MAX_CONTEXT_MESSAGE_COUNT = 20;
/** Keeps a request under the server's 256 KiB limit. */
const MAX_CONTEXT_TEXT_LENGTH = 3000;
const TITLE_LENGTH = 60;
const PREVIEW_LENGTH = 100;
/** In UTF-16 units of stored JSON: about 600 KB of Hindi, where Android cannot read a value over 2 MB. */
const MAX_CONVERSATION_LENGTH = 200_000;
const MESSAGE_METADATA_LENGTH = 250;

const languageSchema = z.enum(['en', 'hi']);

export const conversationSchema = z.object({
  id: z.string(),
  title: z.string(),
  /** The start of the last message. */
  preview: z.string(),
  language: languageSchema,
  childMode: z.boolean(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

const questionSchema = z.object({
  id: z.string(),
  role: z.literal('user'),
  text: z.string(),
  status: z.enum(['sending', 'done', 'failed']),
  /** A ChatErrorCode, when `status` is `failed`. */
  errorCode: z.string().optional(),
  createdAt: z.iso.datetime(),
});

const replySchema = z.object({
  id: z.string(),
  role: z.literal('assistant'),
  text: z.string(),
  questionId: z.string(),
  language: languageSchema,
  childMode: z.boolean(),
  isCrisisSupport: z.boolean(),
  citations: z.array(z.string()),
  isTruncated: z.boolean(),
  createdAt: z.iso.datetime(),
});

export const messageSchema = z.discriminatedUnion('role', [
  questionSchema,
  replySchema,
]);

export type Conversation = z.infer<typeof conversationSchema>;
export type ReplyOptions = Pick<Conversation, 'language' | 'childMode'>;
export type Question = z.infer<typeof questionSchema>;
/** A finished reply. It directly follows its question. */
export type Reply = z.infer<typeof replySchema>;
export type Message = Question | Reply;

export function truncateText(text: string, codePointCount: number): string {
  return [...text.slice(0, codePointCount * 2)]
    .slice(0, codePointCount)
    .join('');
}

/** Returns the number of code points that `draft` would be sent with. */
export function getQuestionLength(draft: string): number {
  return [...draft.trim()].length;
}

export function isQuestionValid(draft: string): boolean {
  const length = getQuestionLength(draft);
  return length > 0 && length <= MAX_QUESTION_LENGTH;
}

export function findQuestion(
  messages: Message[],
  status: Question['status'],
  text?: string,
): Question | undefined {
  return messages.find(
    (message): message is Question =>
      message.role === 'user' &&
      message.status === status &&
      (text === undefined || message.text === text),
  );
}

export function isConversationFull(messages: Message[]): boolean {
  const storedLength = messages.reduce(
    (total, { text }) => total + text.length + MESSAGE_METADATA_LENGTH,
    0,
  );
  return storedLength >= MAX_CONVERSATION_LENGTH;
}

/** Returns the `messages` field of a chat request: the newest messages, without failed questions. */
export function getContextMessages(
  messages: Message[],
): ApiSchemas['ChatMessage'][] {
  return messages
    .filter(message => message.role !== 'user' || message.status !== 'failed')
    .slice(-MAX_CONTEXT_MESSAGE_COUNT)
    .map(({ role, text }) => ({
      role,
      text: truncateText(text, MAX_CONTEXT_TEXT_LENGTH),
    }));
}

function getExcerpt({ role, text }: Message, codePointCount: number): string {
  const plainText = role === 'assistant' ? getPlainText(text) : text;
  return truncateText(plainText.replace(/\s+/g, ' '), codePointCount);
}

/** Returns the index entry of a conversation. `messages` must not be empty. */
export function summariseConversation(
  id: string,
  { language, childMode }: ReplyOptions,
  messages: Message[],
): Conversation {
  const firstMessage = messages[0];
  const lastMessage = messages[messages.length - 1];
  return {
    id,
    title: getExcerpt(firstMessage, TITLE_LENGTH),
    preview: getExcerpt(lastMessage, PREVIEW_LENGTH),
    language,
    childMode,
    createdAt: firstMessage.createdAt,
    updatedAt: lastMessage.createdAt,
  };
}
