import { foldText } from '../text/foldText';
import { type Chapter, findChapter, listVerseRefs } from './chapters';
import {
  CHAPTER_WORD,
  normaliseWordedReference,
  VERSE_WORD,
} from './wordedReference';

export type Reference =
  | { kind: 'verses'; verseRefs: string[] }
  | { kind: 'chapter'; chapter: Chapter }
  | { kind: 'unknownChapter'; chapterNumber: number }
  | { kind: 'unknownVerse'; chapter: Chapter; verseNumber: number };

const BOOK_NAME =
  '(?:(?:sh?rimad ?)?(?:bhag[a-z]+[ -]?)?g(?:i|ee)ta|b\\.?g|(?:श्रीम\\S+ ?)?(?:भग\\S+ ?)?गीता)';
const SEPARATOR = '[ .:,/।-]';
const NUMBER = '(\\d{1,4})';
const RANGE_END = `(?: ?(?:[-–—]|to|se|से) ?(?:${NUMBER}[.:])?${NUMBER})`;

/** Groups: chapter, verse, last chapter of a range, last verse of a range. Matches partly typed references too. */
const REFERENCE = new RegExp(
  `^${BOOK_NAME}?${SEPARATOR}*(?:${CHAPTER_WORD}|${VERSE_WORD})?${SEPARATOR}*${NUMBER}` +
    `(?:(?:${SEPARATOR}|${VERSE_WORD})+${NUMBER}${RANGE_END}?)?` +
    `(?:${SEPARATOR}|${VERSE_WORD})*$`,
);

/** A reference among other words, as in "meaning of 2.47". It has the groups of REFERENCE. */
const EMBEDDED_REFERENCE = new RegExp(
  `(?:^|[ (])${NUMBER}[.:]${NUMBER}${RANGE_END}?(?![.:]?\\d)`,
);

/** A range that ends past its chapter stops at the chapter's end. One that runs backwards gives `firstRef`. */
function expandRange(
  firstRef: string,
  lastChapter: Chapter,
  lastVerseNumber: number,
): string[] {
  const refs = listVerseRefs();
  const firstIndex = refs.indexOf(firstRef);
  const lastIndex = refs.indexOf(
    `${lastChapter.number}.${Math.min(lastVerseNumber, lastChapter.verseCount)}`,
  );
  return refs.slice(firstIndex, Math.max(firstIndex, lastIndex) + 1);
}

/** Parses a query such as "BG 2:47", "४.७-८" or "chapter 2". Returns null if it is not a reference. */
export function parseReference(query: string): Reference | null {
  const text = foldText(query);
  const match =
    REFERENCE.exec(text) ??
    EMBEDDED_REFERENCE.exec(text) ??
    REFERENCE.exec(normaliseWordedReference(text));
  if (!match) {
    return null;
  }
  const [
    ,
    chapterText,
    verseText,
    lastChapterText = chapterText,
    lastVerseText = verseText,
  ] = match;
  const chapter = findChapter(Number(chapterText));
  const lastChapter = findChapter(Number(lastChapterText));
  if (!chapter || !lastChapter) {
    const chapterNumber = Number(chapter ? lastChapterText : chapterText);
    return { kind: 'unknownChapter', chapterNumber };
  }
  if (verseText === undefined) {
    return { kind: 'chapter', chapter };
  }
  const verseNumber = Number(verseText);
  if (verseNumber < 1 || verseNumber > chapter.verseCount) {
    return { kind: 'unknownVerse', chapter, verseNumber };
  }
  const firstRef = `${chapter.number}.${verseNumber}`;
  return {
    kind: 'verses',
    verseRefs: expandRange(firstRef, lastChapter, Number(lastVerseText)),
  };
}
