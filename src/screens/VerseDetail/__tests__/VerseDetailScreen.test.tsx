import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { getVerse } from '../../../../libs/core/gita/verses';
import type { Language } from '../../../../libs/core/services';
import { getI18n } from '../../../../libs/localization';
import type { RootParams } from '../../../navigation/routes';
import { VerseDetailScreen } from '../VerseDetailScreen';

const Stack = createNativeStackNavigator<RootParams>();

function renderVerse(verseRef: string, language: Language = 'en') {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen
        name="VerseDetail"
        component={VerseDetailScreen}
        initialParams={{ verseRef }}
      />
      <Stack.Screen name="Conversation">
        {({ route }) => <Text>{route.params.draft}</Text>}
      </Stack.Screen>
    </Stack.Navigator>,
    { settings: { language } },
  );
}

function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('a verse shows its Sanskrit, transliteration, meaning and lesson', async () => {
  const verse = getVerse('2.47');

  await renderVerse('2.47');

  expect(screen.getByText('कर्मण्येवाधिकारस्ते')).toBeOnTheScreen();
  expect(screen.getByText(/mā phaleṣu kadācana/)).toBeOnTheScreen();
  expect(screen.getByText(verse.meaningEn)).toBeOnTheScreen();
  expect(screen.getByText(verse.lesson)).toBeOnTheScreen();
});

test('a verse says that its meaning is AI-written', async () => {
  await renderVerse('2.47');

  expect(screen.getByText(/AI-written/)).toBeOnTheScreen();
});

test('Next crosses into the following chapter and records the progress', async () => {
  const { store } = await renderVerse('1.47');

  await pressButton('Next verse');

  expect(screen.getByRole('heading', { name: 'Gita 2.1' })).toBeOnTheScreen();
  expect(store.getState().gita).toMatchObject({
    currentVerseRef: '2.1',
    readVerseNumbers: { 1: [47], 2: [1] },
  });
});

test.each([
  ['1.1', 'Previous verse'],
  ['18.78', 'Next verse'],
])('at %s, "%s" is disabled', async (verseRef, name) => {
  await renderVerse(verseRef);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('shared text includes the lesson', async () => {
  const { services } = await renderVerse('9.32');

  await pressButton('Share Gita 9.32');

  expect(services.share.sharedTexts).toEqual([
    expect.stringContaining(getVerse('9.32').lesson),
  ]);
});

test('Read aloud speaks the meaning and lesson in the chosen language', async () => {
  const { meaningHi, lessonHi } = getVerse('9.32');
  const { services } = await renderVerse('9.32', 'hi');

  await pressButton(getI18n('hi').t('common.readAloud.start'));

  expect(services.speech.utterances).toEqual([
    { text: `${meaningHi}\n\n${lessonHi}`, language: 'hi' },
  ]);
});

test.each(['Next verse', 'Ask AI'])('"%s" stops the reading', async name => {
  const { services } = await renderVerse('2.47');
  const stopSpeech = jest.spyOn(services.speech, 'stop');
  await pressButton('Read aloud');

  await pressButton(name);

  expect(stopSpeech).toHaveBeenCalled();
});

test('Read aloud pauses the clip', async () => {
  await renderVerse('2.47');
  await pressButton('Play Gita minute');

  await pressButton('Read aloud');

  expect(screen.getByLabelText('Play Gita minute')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop reading')).toBeOnTheScreen();
});

test('playing the clip stops the reading', async () => {
  await renderVerse('2.47');
  await pressButton('Read aloud');

  await pressButton('Play Gita minute');

  expect(await screen.findByLabelText('Read aloud')).toBeOnTheScreen();
});

test('Ask AI opens a conversation with a question about the verse', async () => {
  await renderVerse('2.47');

  await pressButton('Ask AI');

  expect(screen.getByText(/^Please explain Gita 2\.47/)).toBeOnTheScreen();
});

test('Undo restores a deleted bookmark', async () => {
  const { store } = await renderVerse('2.47');
  await pressButton('Bookmark Gita 2.47');
  const { bookmarks } = store.getState().gita;
  await pressButton('Remove bookmark from Gita 2.47');

  await pressButton('Undo');

  expect(store.getState().gita.bookmarks).toEqual(bookmarks);
});

test('a verse that does not exist is named in a message', async () => {
  await renderVerse('2.99');

  expect(screen.getByText('There is no verse 2.99')).toBeOnTheScreen();
});
