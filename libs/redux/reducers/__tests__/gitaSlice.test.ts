import type { UnknownAction } from '@reduxjs/toolkit';

import {
  bookmarkAdded,
  currentVerseChanged,
  gitaPersistence,
  gitaSlice,
  verseOpened,
} from '../gitaSlice';

function reduceActions(...actions: UnknownAction[]) {
  return actions.reduce(gitaSlice.reducer, gitaSlice.getInitialState());
}

function createBookmark(verseRef: string, date: string) {
  return { id: date, verseRef, createdAt: `${date}T08:00:00.000Z` };
}

test('bookmarks are ordered newest first, whenever they are added', () => {
  const { bookmarks } = reduceActions(
    bookmarkAdded(createBookmark('2.47', '2027-01-02')),
    bookmarkAdded(createBookmark('9.26', '2027-01-03')),
    bookmarkAdded(createBookmark('6.5', '2027-01-01')),
  );

  expect(bookmarks.map(({ verseRef }) => verseRef)).toEqual([
    '9.26',
    '2.47',
    '6.5',
  ]);
});

test('a verse has at most one bookmark', () => {
  const { bookmarks } = reduceActions(
    bookmarkAdded(createBookmark('2.47', '2027-01-01')),
    bookmarkAdded(createBookmark('2.47', '2027-01-02')),
  );

  expect(bookmarks).toHaveLength(1);
});

test('a verse that is opened twice counts as read once', () => {
  const state = reduceActions(verseOpened('2.47'), verseOpened('2.47'));

  expect(state.readVerseNumbers).toEqual({ 2: [47] });
});

test('the first verse opened becomes the current verse', () => {
  expect(reduceActions(verseOpened('2.47')).currentVerseRef).toBe('2.47');
});

test('looking up another verse keeps the current verse', () => {
  const state = reduceActions(currentVerseChanged('3.5'), verseOpened('18.66'));

  expect(state.currentVerseRef).toBe('3.5');
});

test('stored state with a verse that does not exist is rejected', () => {
  const state = { ...gitaSlice.getInitialState(), currentVerseRef: '2.99' };

  expect(gitaPersistence.schema.safeParse(state).success).toBe(false);
});
