import axios from 'axios';

import {
  MAX_RECENT_CONVERSATION_COUNT,
  selectConversations,
} from '../../reducers/chatSlice';
import {
  ARCHIVE_PAGE_SIZE,
  deleteConversation,
  loadArchivePage,
  openConversation,
  sendPendingDeletions,
  updateConversation,
} from '../conversationThunks';
import { saveDraft } from '../draftThunks';
import {
  CONVERSATION_ID,
  createChat,
  flushTasks,
  launchChat,
} from './chatHarness';

const SAVED = { id: CONVERSATION_ID, texts: ['What is dharma?', 'Duty.'] };

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(axios, 'request').mockResolvedValue({ data: '' });
});
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function listSavedConversations(count: number) {
  return Array.from({ length: count }, (_item, index) => ({
    ...SAVED,
    id: `saved-${index}`,
  }));
}

test('launch reads no conversation', async () => {
  const { services } = await createChat([SAVED]);
  const getItem = jest.spyOn(services.storage, 'getItem');

  await launchChat(services);

  expect(getItem).toHaveBeenCalledWith('slice:chat');
  expect(getItem).not.toHaveBeenCalledWith('conversation:a');
});

test('a conversation whose read failed is never overwritten', async () => {
  const { services, store, sendText } = await createChat([SAVED]);
  await services.storage.setItem('conversation:a', '{"version":1,"mess');

  await expect(
    store.dispatch(openConversation(CONVERSATION_ID)),
  ).rejects.toThrow(SyntaxError);
  await sendText('And karma?');
  await store.dispatch(updateConversation(CONVERSATION_ID, () => []));

  expect(await services.storage.getItem('conversation:a')).toBe(
    '{"version":1,"mess',
  );
});

test('a huge paste is kept in the input, and stored at a size that Android can read', async () => {
  const { services, store, getChat } = await createChat();
  const text = 'क'.repeat(1_000_000);

  await store.dispatch(saveDraft('new', text));

  expect(getChat().drafts.new).toHaveLength(1_000_000);
  expect(await services.storage.getItem('draft:new')).toHaveLength(100_000);
});

describe('deleting a conversation', () => {
  test('removes it and its draft from storage, and tells the server', async () => {
    const { services, store, getChat } = await createChat([SAVED]);
    await store.dispatch(saveDraft(CONVERSATION_ID, 'And karma?'));

    await store.dispatch(deleteConversation(CONVERSATION_ID));

    expect(await services.storage.getItem('conversation:a')).toBeNull();
    expect(await services.storage.getItem('draft:a')).toBeNull();
    expect(axios.request).toHaveBeenCalledWith(
      expect.objectContaining({ method: 'DELETE', url: '/conversations/a' }),
    );
    expect(getChat().pendingDeletionIds).toEqual([]);
  });

  test('offline, is sent after a restart', async () => {
    const { services, store } = await createChat([SAVED]);
    services.connectivity.setOnline(false);
    await store.dispatch(deleteConversation(CONVERSATION_ID));
    await flushTasks();
    expect(axios.request).not.toHaveBeenCalled();

    services.connectivity.setOnline(true);
    await (await launchChat(services)).store.dispatch(sendPendingDeletions());

    expect(axios.request).toHaveBeenCalledTimes(1);
  });

  test('stays queued when the server fails', async () => {
    const { store, getChat } = await createChat([SAVED]);
    jest.mocked(axios.request).mockRejectedValue(new Error('timeout'));

    await store.dispatch(deleteConversation(CONVERSATION_ID));

    expect(getChat().pendingDeletionIds).toEqual([CONVERSATION_ID]);
  });

  test('mid-reply closes the stream and does not bring it back', async () => {
    const { store, sendText, getChat } = await createChat();
    const request = await sendText('What is dharma?');

    await store.dispatch(deleteConversation(CONVERSATION_ID));
    request.finishReply('Duty.');
    await flushTasks();

    expect(request.isAborted).toBe(true);
    expect(getChat().recentConversations).toEqual([]);
  });
});

describe('the index', () => {
  test('archives its oldest conversation when it is full', async () => {
    const { sendText, getChat } = await createChat(
      listSavedConversations(MAX_RECENT_CONVERSATION_COUNT),
    );

    await sendText('What is karma?');

    expect(getChat().recentConversations[0].id).toBe(CONVERSATION_ID);
    expect(getChat().archivedIds).toEqual(['saved-199']);
  });

  test('lists archived conversations a page at a time, in order', async () => {
    const saved = listSavedConversations(300);
    const { store } = await createChat(saved);

    await store.dispatch(loadArchivePage());

    expect(selectConversations(store.getState()).map(({ id }) => id)).toEqual(
      saved
        .slice(0, MAX_RECENT_CONVERSATION_COUNT + ARCHIVE_PAGE_SIZE)
        .map(({ id }) => id),
    );
  });

  test('moves an archived conversation to the top when it is continued', async () => {
    const { store, sendText, getChat } = await createChat([
      ...listSavedConversations(MAX_RECENT_CONVERSATION_COUNT),
      SAVED,
    ]);
    await store.dispatch(loadArchivePage());
    await store.dispatch(openConversation(CONVERSATION_ID));

    await sendText('And karma?');

    expect(getChat().recentConversations[0].title).toBe('What is dharma?');
    expect(getChat().recentConversations[0].id).toBe(CONVERSATION_ID);
    expect(getChat().archivedIds).toEqual(['saved-199']);
  });
});
