import axios from 'axios';

import { abortAllReplies } from '../activeReplies';
import { openConversation } from '../conversationThunks';
import { saveDraft } from '../draftThunks';
import { refreshInstallStatus } from '../installThunks';
import { eraseAllData } from '../privacyThunks';
import {
  CONVERSATION_ID,
  createChat,
  flushTasks,
  launchChat,
} from './chatHarness';

const QUESTION = 'What is dharma?';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(axios, 'request').mockResolvedValue({ data: '' });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function createOpenChat(texts: string[]) {
  const chat = await createChat([{ id: CONVERSATION_ID, texts }]);
  await chat.store.dispatch(openConversation(CONVERSATION_ID));
  return chat;
}

test('a request carries the options, the profile’s zone and the trimmed question', async () => {
  const { sendText } = await createChat();

  const request = await sendText(` ${QUESTION}\n`);

  expect(request.body).toEqual({
    conversationId: CONVERSATION_ID,
    messageId: expect.any(String),
    language: 'hi',
    childMode: true,
    timeZone: 'America/New_York',
    messages: [{ role: 'user', text: QUESTION }],
  });
});

test('only the last 20 messages are sent as context', async () => {
  const texts = Array.from({ length: 30 }, (_text, index) => `Text ${index}`);
  const { sendText } = await createOpenChat(texts);

  const request = await sendText(QUESTION);

  expect(request.body.messages.map(({ text }) => text)).toEqual([
    ...texts.slice(11),
    QUESTION,
  ]);
});

test('a failed question is left out of the context', async () => {
  const { sendText } = await createOpenChat(['Unanswered']);

  const request = await sendText(QUESTION);

  expect(request.body.messages).toEqual([{ role: 'user', text: QUESTION }]);
});

test('a finished exchange survives a restart', async () => {
  const { services, sendText } = await createChat();
  (await sendText(QUESTION)).finishReply('Duty.', { citations: ['2.47'] });
  await flushTasks();

  const { store, getMessages } = await launchChat(services);
  await store.dispatch(openConversation(CONVERSATION_ID));

  expect(getMessages()).toMatchObject([
    { text: QUESTION, status: 'done' },
    { text: 'Duty.', citations: ['2.47'] },
  ]);
});

test('a delta writes nothing to storage and leaves the messages untouched', async () => {
  const { services, sendText, getChat, getMessages } = await createChat();
  const request = await sendText(QUESTION);
  const messages = getMessages();
  const setItem = jest.spyOn(services.storage, 'setItem');

  request.emitEvent('delta', { text: 'Duty' });
  await flushTasks();

  expect(getChat().streamingTexts[CONVERSATION_ID]).toBe('Duty');
  expect(getMessages()).toBe(messages);
  expect(setItem).not.toHaveBeenCalled();
});

test('the remaining count follows the install status and then each reply', async () => {
  const { store, sendText, getChat } = await createChat();
  const subscription = { state: 'none', periodEndsAt: null };
  jest
    .mocked(axios.request)
    .mockResolvedValue({ data: { remainingMessageCount: 3, subscription } });

  await store.dispatch(refreshInstallStatus());
  expect(getChat().remainingMessageCount).toBe(3);
  (await sendText(QUESTION)).finishReply('Duty.', { remainingMessageCount: 2 });
  await flushTasks();

  expect(getChat().remainingMessageCount).toBe(2);
});

test('offline, nothing is sent and the draft stays', async () => {
  const { services, store, requests, sendText, getChat } = await createChat();
  await store.dispatch(saveDraft('new', QUESTION));
  services.connectivity.setOnline(false);

  await sendText(QUESTION);

  expect(requests).toEqual([]);
  expect(getChat().drafts.new).toBe(QUESTION);
});

test('a second question waits until the reply has finished', async () => {
  const { requests, sendText } = await createChat();
  await sendText(QUESTION);

  await sendText('And karma?');

  expect(requests).toHaveLength(1);
});

describe('a failure', () => {
  test.each([
    [400, 'invalid_request'],
    [401, 'unauthorized'],
    [403, 'premium_required'],
    [404, 'not_found'],
    [409, 'reply_in_progress'],
    [413, 'request_too_large'],
    [429, 'rate_limited'],
    [503, 'unavailable'],
  ] as const)(
    '%i %s fails the question and restores the draft',
    async (status, code) => {
      const { sendText, getChat, getMessages } = await createChat();

      (await sendText(QUESTION)).sendError(status, code);
      await flushTasks();

      expect(getMessages()).toMatchObject([
        { status: 'failed', errorCode: code },
      ]);
      expect(getChat().drafts[CONVERSATION_ID]).toBe(QUESTION);
      expect(getChat().quotaExceededId).toBeNull();
    },
  );

  test('20 s of silence fails the question', async () => {
    const { sendText, getMessages } = await createChat();
    await sendText(QUESTION);

    await jest.advanceTimersByTimeAsync(20_000);

    expect(getMessages()).toMatchObject([{ status: 'failed' }]);
  });

  test('a stream cut mid-reply keeps no partial reply', async () => {
    const { sendText, getChat, getMessages } = await createChat();
    const request = await sendText(QUESTION);

    request.emitEvent('delta', { text: 'Dharma is' });
    request.dropConnection();
    await flushTasks();

    expect(getMessages()).toMatchObject([{ status: 'failed' }]);
    expect(getChat().streamingTexts).toEqual({});
  });

  test('a restart mid-reply fails the question and restores the draft', async () => {
    const { services, sendText } = await createChat();
    (await sendText(QUESTION)).emitEvent('delta', { text: 'Dharma is' });

    const { store, getChat, getMessages } = await launchChat(services);
    await store.dispatch(openConversation(CONVERSATION_ID));

    expect(getMessages()).toMatchObject([{ status: 'failed' }]);
    expect(getChat().drafts[CONVERSATION_ID]).toBe(QUESTION);
  });

  test('a keychain that cannot be read fails the question', async () => {
    const { services, sendText, getMessages } = await createChat();
    jest
      .spyOn(services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('keychain locked'));

    await sendText(QUESTION);

    expect(getMessages()).toMatchObject([{ status: 'failed' }]);
  });

  test('text typed during the request is not replaced', async () => {
    const { store, sendText, getChat } = await createChat();
    const request = await sendText(QUESTION);
    await store.dispatch(saveDraft(CONVERSATION_ID, 'And karma?'));

    request.sendError(503, 'unavailable');
    await flushTasks();

    expect(getChat().drafts[CONVERSATION_ID]).toBe('And karma?');
  });

  test('a retry reuses the message ID and adds no second question', async () => {
    const { sendText, getMessages } = await createChat();
    const request = await sendText(QUESTION);
    request.sendError(503, 'unavailable');
    await flushTasks();

    const retry = await sendText(QUESTION);

    expect(retry).not.toBe(request);
    expect(retry.body.messageId).toBe(request.body.messageId);
    expect(getMessages()).toMatchObject([{ status: 'sending' }]);
  });
});

describe('429 quota_exceeded', () => {
  test('moves the question back to the draft', async () => {
    const { sendText, getChat, getMessages } = await createOpenChat(['Q', 'A']);

    (await sendText(QUESTION)).sendError(429, 'quota_exceeded');
    await flushTasks();

    expect(getMessages()).toHaveLength(2);
    expect(getChat()).toMatchObject({
      drafts: { [CONVERSATION_ID]: QUESTION },
      remainingMessageCount: 0,
      quotaExceededId: CONVERSATION_ID,
    });
  });

  test('leaves no conversation behind a first question', async () => {
    const { services, sendText, getChat } = await createChat();

    (await sendText(QUESTION)).sendError(429, 'quota_exceeded');
    await flushTasks();

    expect(getChat().recentConversations).toEqual([]);
    expect(await services.storage.getItem('conversation:a')).toBeNull();
    expect(await services.storage.getItem('draft:new')).toBe(QUESTION);
  });

  test('keeps the question as failed when the input holds other text', async () => {
    const { store, sendText, getMessages } = await createChat();
    const request = await sendText(QUESTION);
    await store.dispatch(saveDraft(CONVERSATION_ID, 'And karma?'));

    request.sendError(429, 'quota_exceeded');
    await flushTasks();

    expect(getMessages()).toMatchObject([{ text: QUESTION, status: 'failed' }]);
  });
});

test('a reply that ends after "Delete all my data" is not stored', async () => {
  const { services, store, sendText, getChat } = await createChat();
  const request = await sendText(QUESTION);

  await store.dispatch(eraseAllData());
  request.finishReply('Duty.');
  await flushTasks();

  expect(getChat().recentConversations).toEqual([]);
  expect(await services.storage.getItem('conversation:a')).toBeNull();
});

test('an aborted reply closes its connection and writes nothing', async () => {
  const { services, store, sendText } = await createChat();
  const request = await sendText(QUESTION);
  const setItem = jest.spyOn(services.storage, 'setItem');

  store.dispatch(abortAllReplies());
  await flushTasks();

  expect(request.isAborted).toBe(true);
  expect(setItem).not.toHaveBeenCalled();
});
