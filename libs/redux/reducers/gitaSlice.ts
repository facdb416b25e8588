import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { listVerseRefs, parseVerseRef } from '../../core/gita/chapters';
import type { SlicePersistence } from '../persistence/persistSlice';

const verseRefSchema = z
  .string()
  .refine(verseRef => listVerseRefs().includes(verseRef));

const bookmarkSchema = z.object({
  id: z.string(),
  verseRef: verseRefSchema,
  createdAt: z.iso.datetime(),
});

const stateSchema = z.object({
  /** Newest first, with at most one for a verse. */
  bookmarks: z.array(bookmarkSchema),
  /** The verse that "Continue reading" opens. */
  currentVerseRef: verseRefSchema.nullable(),
  /** The numbers of the verses that have been opened, by chapter number. */
  readVerseNumbers: z.record(z.string(), z.array(z.int()).optional()),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
type GitaState = z.infer<typeof stateSchema>;

const initialState: GitaState = {
  bookmarks: [],
  currentVerseRef: null,
  readVerseNumbers: {},
};

function findBookmark(
  state: GitaState,
  verseRef: string,
): Bookmark | undefined {
  return state.bookmarks.find(bookmark => bookmark.verseRef === verseRef);
}

function isVerseRead(state: GitaState, verseRef: string): boolean {
  const { chapterNumber, verseNumber } = parseVerseRef(verseRef);
  return state.readVerseNumbers[chapterNumber]?.includes(verseNumber) ?? false;
}

export const gitaSlice = createSlice({
  name: 'gita',
  initialState,
  reducers: {
    /** Sorts by `createdAt`, so that an undone deletion returns to its position. */
    bookmarkAdded(state, { payload: bookmark }: PayloadAction<Bookmark>) {
      if (!findBookmark(state, bookmark.verseRef)) {
        state.bookmarks.unshift(bookmark);
        state.bookmarks.sort(
          (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
        );
      }
    },
    bookmarkDeleted(state, { payload: verseRef }: PayloadAction<string>) {
      state.bookmarks = state.bookmarks.filter(
        bookmark => bookmark.verseRef !== verseRef,
      );
    },
    /** A verse opened from a search or a citation counts as read, but keeps an existing `currentVerseRef`. */
    verseOpened(state, { payload: verseRef }: PayloadAction<string>) {
      state.currentVerseRef ??= verseRef;
      if (!isVerseRead(state, verseRef)) {
        const { chapterNumber, verseNumber } = parseVerseRef(verseRef);
        const verseNumbers = state.readVerseNumbers[chapterNumber] ?? [];
        state.readVerseNumbers[chapterNumber] = [...verseNumbers, verseNumber];
      }
    },
    currentVerseChanged(state, { payload: verseRef }: PayloadAction<string>) {
      state.currentVerseRef = verseRef;
    },
  },
  selectors: {
    selectBookmarks: state => state.bookmarks,
    selectBookmark: findBookmark,
    selectCurrentVerseRef: state => state.currentVerseRef,
    selectIsVerseRead: isVerseRead,
    selectReadVerseCount: (state, chapterNumber: number) =>
      state.readVerseNumbers[chapterNumber]?.length ?? 0,
  },
});

export const gitaPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const {
  bookmarkAdded,
  bookmarkDeleted,
  verseOpened,
  currentVerseChanged,
} = gitaSlice.actions;
export const {
  selectBookmarks,
  selectBookmark,
  selectCurrentVerseRef,
  selectIsVerseRead,
  selectReadVerseCount,
} = gitaSlice.selectors;
