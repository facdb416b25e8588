import chapterRecords from '../../../content/gita/chapters.json';

export type Chapter = (typeof chapterRecords)[number];

export const CHAPTERS: Chapter[] = chapterRecords;

let verseRefs: string[] | undefined;

export function findChapter(chapterNumber: number): Chapter | undefined {
  return CHAPTERS[chapterNumber - 1];
}

/** Returns all 700 refs in reading order, without loading a chapter. */
export function listVerseRefs(): string[] {
  verseRefs ??= CHAPTERS.flatMap(({ number, verseCount }) =>
    Array.from({ length: verseCount }, (_, index) => `${number}.${index + 1}`),
  );
  return verseRefs;
}

/** Returns the ref `offset` verses from `verseRef`, across chapters, or undefined beyond 1.1 and 18.78. */
export function findAdjacentVerseRef(
  verseRef: string,
  offset: -1 | 1,
): string | undefined {
  const refs = listVerseRefs();
  return refs[refs.indexOf(verseRef) + offset];
}

export function parseVerseRef(verseRef: string): {
  chapterNumber: number;
  verseNumber: number;
} {
  const [chapterNumber, verseNumber] = verseRef.split('.').map(Number);
  return { chapterNumber, verseNumber };
}

/** `findChapter` for the number of an existing verse. Throws if the chapter does not exist. */
export function getChapter(chapterNumber: number): Chapter {
  const chapter = findChapter(chapterNumber);
  if (!chapter) {
    throw new RangeError(
      `chapterNumber must be from 1 to 18, received ${chapterNumber}`,
    );
  }
  return chapter;
}

export function listChapterVerseRefs(chapterNumber: number): string[] {
  return listVerseRefs().filter(ref => ref.startsWith(`${chapterNumber}.`));
}
