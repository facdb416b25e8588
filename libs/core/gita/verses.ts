import type { Language } from '../services';

export interface Verse {
  /** The chapter and verse numbers, such as "2.47". */
  ref: string;
  chapter: number;
  number: number;
  /** Devanagari lines joined by "\n". */
  sanskrit: string;
  /** IAST lines that correspond to those of `sanskrit`. */
  transliteration: string;
  meaningEn: string;
  meaningHi: string;
  lesson: string;
  lessonHi: string;
  topics: string[];
}

/** Metro resolves only literal paths, and evaluates a module on its first `require`. */
const CHAPTER_LOADERS: (() => Verse[])[] = [
  () => require('../../../content/gita/chapter-01.json'),
  () => require('../../../content/gita/chapter-02.json'),
  () => require('../../../content/gita/chapter-03.json'),
  () => require('../../../content/gita/chapter-04.json'),
  () => require('../../../content/gita/chapter-05.json'),
  () => require('../../../content/gita/chapter-06.json'),
  () => require('../../../content/gita/chapter-07.json'),
  () => require('../../../content/gita/chapter-08.json'),
  () => require('../../../content/gita/chapter-09.json'),
  () => require('../../../content/gita/chapter-10.json'),
  () => require('../../../content/gita/chapter-11.json'),
  () => require('../../../content/gita/chapter-12.json'),
  () => require('../../../content/gita/chapter-13.json'),
  () => require('../../../content/gita/chapter-14.json'),
  () => require('../../../content/gita/chapter-15.json'),
  () => require('../../../content/gita/chapter-16.json'),
  () => require('../../../content/gita/chapter-17.json'),
  () => require('../../../content/gita/chapter-18.json'),
];

/** Matches "अर्जुन उवाच" and "श्रीभगवानुवाच". */
const SPEAKER_LINE = /(?: उ|नु)वाच$/;

/** Loads one chapter. Returns an empty array if `chapterNumber` is not from 1 to 18. */
export function listChapterVerses(chapterNumber: number): Verse[] {
  return CHAPTER_LOADERS[chapterNumber - 1]?.() ?? [];
}

/** Returns the verse at `ref`, such as "2.47". Loads only that verse's chapter. */
export function findVerse(ref: string): Verse | undefined {
  return listChapterVerses(parseInt(ref, 10)).find(verse => verse.ref === ref);
}

/** `findVerse` for a ref from bundled content or validated state. Throws if the verse does not exist. */
export function getVerse(ref: string): Verse {
  const verse = findVerse(ref);
  if (!verse) {
    throw new RangeError(`ref must name a Gita verse, received "${ref}"`);
  }
  return verse;
}

export function getVerseMeaning(verse: Verse, language: Language): string {
  return language === 'hi' ? verse.meaningHi : verse.meaningEn;
}

export function isSpeakerLine(sanskritLine: string): boolean {
  return SPEAKER_LINE.test(sanskritLine);
}

/** Returns the first Devanagari line that is not a speaker line, without its danda. A hyphenated line includes the next. */
export function getVerseFirstLine(verse: Verse): string {
  const [firstLine] = verse.sanskrit
    .replaceAll('-\n', '')
    .split('\n')
    .filter(line => !isSpeakerLine(line));
  return firstLine.replace('।', '');
}
