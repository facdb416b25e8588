import {
  saveConversations,
  type SavedConversation,
} from '../../../../dev/testing/conversations';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { installFakeChatServer } from '../../../../dev/testing/fakeChatServer';
import { loadStore, saveState } from '../../../../dev/testing/loadStore';
import { NEW_DRAFT_ID } from '../../../core/chat/chatStorage';
import { sendQuestion } from '../replyThunks';

export const CONVERSATION_ID = 'a';

export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(50);
}

/** Starts a store on whatever `services.storage` holds, as a restart does. Needs fake timers. */
export async function launchChat(
  services: ReturnType<typeof createTestServices>,
) {
  const requests = installFakeChatServer();
  const { store } = await loadStore(services);
  await flushTasks();
  return {
    services,
    store,
    requests,
    getChat: () => store.getState().chat,
    getMessages: () => store.getState().chat.messages[CONVERSATION_ID],
    /** Resolves to the request once it is sent. */
    async sendText(text: string) {
      store.dispatch(
        sendQuestion(
          {
            conversationId: CONVERSATION_ID,
            options: { language: 'hi', childMode: true },
            newDraftId: NEW_DRAFT_ID,
          },
          text,
        ),
      );
      await flushTasks();
      return requests[requests.length - 1];
    },
  };
}

export async function createChat(conversations: SavedConversation[] = []) {
  const services = createTestServices();
  await saveState(services);
  await saveConversations(services.storage, conversations);
  return launchChat(services);
}
