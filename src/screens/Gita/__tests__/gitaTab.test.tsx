import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { GitaStack } from '../../../navigation/stacks/GitaStack';

// FlashList updates itself in timers, which would otherwise fire outside `act`.
jest.useFakeTimers();

const READER_STATE = {
  bookmarks: [{ id: '1', verseRef: '2.47', createdAt: '2027-01-01T08:00:00Z' }],
  currentVerseRef: '2.3',
  readVerseNumbers: { 2: [1, 2, 3] },
};

function renderReaderTab() {
  return renderWithProviders(<GitaStack />, { slices: { gita: READER_STATE } });
}

function pressButton(name: string | RegExp) {
  return userEvent.press(screen.getByRole('button', { name }));
}

async function search(query: string) {
  await renderWithProviders(<GitaStack />);
  await pressButton('Search the Gita');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

test('a new reader is invited to start at 1.1', async () => {
  await renderWithProviders(<GitaStack />);

  expect(screen.getByText('Start reading')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Read 1.1' })).toBeOnTheScreen();
});

test('a returning reader sees the current verse and the progress', async () => {
  await renderReaderTab();

  expect(screen.getByText('Chapter 2 · verse 3 of 72')).toBeOnTheScreen();
  expect(screen.getByText(/3 of 72 read/)).toBeOnTheScreen();
});

test('the Bookmarked filter lists only bookmarked verses, with their marks', async () => {
  await renderReaderTab();
  await pressButton(/^Chapter 2,/);

  await userEvent.press(screen.getByRole('radio', { name: 'Bookmarked' }));

  expect(
    screen.getByRole('button', { name: /^Gita 2\./ }),
  ).toHaveAccessibleName(/^Gita 2\.47, Has a Gita minute, Bookmarked/);
});

test('a topic lists its verses', async () => {
  await renderReaderTab();

  await pressButton('Anger');

  expect(screen.getByRole('button', { name: /^Gita 2\.63/ })).toBeOnTheScreen();
});

test('a search lists the verse that it quotes', async () => {
  await search('karmanye vadhikaraste');

  expect(screen.getByRole('button', { name: /^Gita 2\.47/ })).toBeOnTheScreen();
});

test.each([
  ['2.99', 'Chapter 2 has 72 verses.'],
  ['19.1', 'There is no chapter 19'],
  ['xylophone', 'No verses found'],
  ['I want to die', 'Need help now?'],
  ['depression', 'Need help now?'],
])('a search for "%s" shows "%s"', async (query, expectedText) => {
  await search(query);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
