import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Button, Keyboard, Text } from 'react-native';

import {
  saveConversations,
  type SavedConversation,
} from '../../../../dev/testing/conversations';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { installFakeChatServer } from '../../../../dev/testing/fakeChatServer';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import type { RootParams } from '../../../navigation/routes';
import { ConversationScreen } from '../ConversationScreen';

const Stack = createNativeStackNavigator<RootParams>();
const SAVED: SavedConversation = {
  id: 'a',
  texts: ['What is duty?', 'See **Gita 2.47** [here](https://example.com).'],
  citations: ['2.47'],
};
const PLAIN_REPLY = 'See Gita 2.47 here.';

afterEach(() => jest.restoreAllMocks());

async function renderConversation(
  params: RootParams['Conversation'] = {},
  services = createTestServices(),
) {
  const requests = installFakeChatServer();
  const { store } = await renderWithProviders(
    <Stack.Navigator>
      <Stack.Screen name="Tabs">
        {({ navigation }) => (
          <Button
            title="Open"
            onPress={() => navigation.navigate('Conversation', params)}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="Conversation" component={ConversationScreen} />
      <Stack.Screen name="VerseDetail">{() => null}</Stack.Screen>
      <Stack.Screen name="Paywall">
        {({ route }) => (
          <Text>{`Paywall ${JSON.stringify(route.params)}`}</Text>
        )}
      </Stack.Screen>
    </Stack.Navigator>,
    { services },
  );
  await act(async () => pressButton('Open'));
  async function sendText(text: string) {
    const requestCount = requests.length;
    typeText(text);
    pressButton('Send');
    await waitFor(() => expect(requests).toHaveLength(requestCount + 1));
    return requests[requestCount];
  }
  return { services, store, requests, sendText };
}

async function renderSavedConversation(saved = SAVED) {
  const services = createTestServices();
  await saveConversations(services.storage, [saved]);
  return renderConversation({ conversationId: saved.id }, services);
}

function getInput() {
  return screen.getByLabelText('Your question');
}

function typeText(text: string) {
  fireEvent.changeText(getInput(), text);
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('the input', () => {
  test('over 1,000 code points says so, keeps the text and cannot be sent', async () => {
    await renderConversation();
    const text = '🙏'.repeat(1002);

    typeText(text);

    expect(screen.getByText(/^Too long by 2\./)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('of a new conversation keeps an edited pre-filled question over a restart', async () => {
    const { services } = await renderConversation({ draft: 'Why Holi?' });
    typeText('Why Holi colours?');
    screen.unmount();

    await renderConversation({}, services);

    expect(getInput()).toHaveDisplayValue('Why Holi colours?');
  });

  test('shows a pre-filled question without replacing the saved draft', async () => {
    const services = createTestServices();
    await services.storage.setItem('draft:new', 'My own question');
    await renderConversation({ draft: 'Why Holi?' }, services);
    expect(getInput()).toHaveDisplayValue('Why Holi?');

    typeText('Why Holi colours?');

    expect(await services.storage.getItem('draft:new')).toBe('My own question');
  });

  test('can be cleared of a pre-filled question', async () => {
    await renderConversation({ draft: 'Why Holi?' });

    typeText('');

    expect(getInput()).toHaveDisplayValue('');
  });
});

describe('sending', () => {
  test('shows the reply while it streams', async () => {
    const request = await (await renderConversation()).sendText('Why?');

    act(() => request.emitEvent('delta', { text: 'Begin with' }));

    expect(screen.getByText(/Begin with/)).toBeOnTheScreen();
    await act(async () => request.finishReply('.'));
  });

  test('finishes the reply after the screen has closed', async () => {
    const { store, sendText } = await renderConversation();
    const request = await sendText('Why?');
    screen.unmount();

    await act(async () => request.finishReply('Because.'));

    expect(store.getState().chat.recentConversations[0].preview).toBe(
      'Because.',
    );
  });

  test('offers Retry after a failure, which clears the restored draft', async () => {
    const { requests, sendText } = await renderConversation();
    const request = await sendText('Why?');
    await act(async () => request.sendError(503, 'unavailable'));
    expect(screen.getByText('Not sent. It wasn’t counted.')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Why?');

    pressButton('Retry');
    await waitFor(() => expect(requests).toHaveLength(2));
    await act(async () => requests[1].finishReply('Because.'));

    expect(screen.getByText('Because.')).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('');
  });

  test('closes the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    const request = await (await renderConversation()).sendText('Why?');

    expect(dismissKeyboard).toHaveBeenCalled();
    await act(async () => request.finishReply('Because.'));
  });

  test('is tried by the offline banner’s Retry, although the system reports no connection', async () => {
    const { services, requests } = await renderConversation();
    act(() => services.connectivity.setOnline(false));
    typeText('Why?');

    pressButton('Retry');
    await waitFor(() => expect(requests).toHaveLength(1));
    await act(async () => requests[0].finishReply('Because.'));

    expect(screen.getByText('Because.')).toBeOnTheScreen();
  });

  test('labels the helplines button in the language of the crisis reply', async () => {
    const { sendText } = await renderConversation();
    fireEvent.press(screen.getByRole('radio', { name: 'हिन्दी' }));
    const request = await sendText('I feel unsafe');

    await act(async () =>
      request.finishReply('किसी से बात कीजिए।', {
        safetyAction: 'crisis_support',
      }),
    );

    expect(
      screen.getByRole('button', { name: 'अभी मदद चाहिए?' }),
    ).toBeOnTheScreen();
  });

  test('opens the Paywall with the child mode when the quota is spent', async () => {
    const { sendText } = await renderConversation({ childMode: true });
    const request = await sendText('Why?');

    await act(async () => request.sendError(429, 'quota_exceeded'));

    expect(screen.getByText('Paywall {"isChildMode":true}')).toBeOnTheScreen();
  });

  test('shows a crisis reply with helplines, and without verses or an offer', async () => {
    const request = await (
      await renderConversation()
    ).sendText('I feel unsafe');

    await act(async () =>
      request.finishReply('Please talk to someone.', {
        safetyAction: 'crisis_support',
        citations: ['2.20'],
        remainingMessageCount: 0,
      }),
    );

    expect(
      screen.getByRole('button', { name: 'Need help now?' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/Gita 2\.20|Premium/)).toBeNull();
  });
});

describe('a reply', () => {
  test('quotes its first cited verse from the bundled text', async () => {
    await renderSavedConversation();

    expect(screen.getByText(/कर्मण्येवाधिकारस्ते/)).toBeOnTheScreen();
  });

  test('is copied and shared as plain text', async () => {
    const { services } = await renderSavedConversation();

    pressButton('Share');
    pressButton('Copy');

    await screen.findByText('Copied');
    expect(services.share.copiedTexts).toEqual([PLAIN_REPLY]);
    expect(services.share.sharedTexts).toEqual([
      `${PLAIN_REPLY}\n\nWritten by Udaya’s AI guide`,
    ]);
  });

  test('is read aloud in its own language', async () => {
    const { services } = await renderSavedConversation();
    const speak = jest.spyOn(services.speech, 'speak');
    fireEvent.press(screen.getByRole('radio', { name: 'हिन्दी' }));

    pressButton('Read aloud');

    await waitFor(() => expect(speak).toHaveBeenCalledWith(PLAIN_REPLY, 'en'));
  });

  test('is no longer read aloud once a citation opens', async () => {
    const { services } = await renderSavedConversation();
    await act(async () => pressButton('Read aloud'));
    const stopSpeech = jest.spyOn(services.speech, 'stop');

    await act(async () => pressButton('Gita 2.47'));

    expect(stopSpeech).toHaveBeenCalled();
  });

  test('is reported under the ID of its question', async () => {
    const request = jest
      .spyOn(axios, 'request')
      .mockResolvedValue({ data: '' });
    await renderSavedConversation();

    pressButton('Report this reply');
    pressButton(/It’s offensive/);

    await screen.findByText(/sent to us for review/);
    expect(request.mock.calls[0][0].data).toEqual({
      messageId: 'a-0',
      reason: 'offensive',
      replyText: SAVED.texts[1],
    });
  });
});

test('the menu deletes the conversation after a confirmation', async () => {
  jest.spyOn(axios, 'request').mockResolvedValue({ data: '' });
  const { store } = await renderSavedConversation();
  pressButton('Conversation options');
  pressButton('Delete conversation');
  expect(store.getState().chat.recentConversations).toHaveLength(1);

  await act(async () => pressButton('Delete conversation'));

  expect(store.getState().chat.recentConversations).toEqual([]);
});

test('a long conversation shows earlier messages on request', async () => {
  const texts = Array.from({ length: 14 }, (_text, index) => `Text ${index}`);
  await renderSavedConversation({ id: 'a', texts });
  expect(screen.queryByText('Text 1')).toBeNull();

  pressButton('Show earlier messages');

  expect(screen.getByText('Text 1')).toBeOnTheScreen();
});

test('a full conversation carries the draft into a new one', async () => {
  await renderSavedConversation({
    id: 'a',
    texts: Array(200).fill('Om shanti. '.repeat(90)),
  });
  typeText('And then?');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  pressButton('New conversation');

  await screen.findByText('What is on your mind?');
  expect(getInput()).toHaveDisplayValue('And then?');
});

test('a conversation that could not be read opens on Try again', async () => {
  const services = createTestServices();
  await saveConversations(services.storage, [SAVED]);
  const record = await services.storage.getItem('conversation:a');
  await services.storage.setItem('conversation:a', 'not JSON');
  await renderConversation({ conversationId: 'a' }, services);
  await services.storage.setItem('conversation:a', record!);

  pressButton('Try again');

  expect(await screen.findByText(PLAIN_REPLY)).toBeOnTheScreen();
});
