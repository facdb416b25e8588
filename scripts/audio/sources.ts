import { readFileSync } from 'node:fs';
import path from 'node:path';

import { CONTENT_DIRECTORY, type TrackDetails } from './library';
import type { MelodyName } from './synthesis/melodies';
import type { Language } from './synthesis/syllables';

interface Section {
  melody: MelodyName;
  lines: { text: string; romanisation: string }[];
}

interface Sentence {
  text: string;
  textHi: string;
}

export interface TrackSource {
  details: TrackDetails;
  language: Language;
  sections: Section[];
  /** English sentences that are spoken after the chant. */
  explanation: Sentence[];
}

interface GitaMinute {
  verseRef: string;
  title: string;
  titleHi: string;
  premium: boolean;
  explanation: Sentence[];
}

interface Verse {
  ref: string;
  sanskrit: string;
  transliteration: string;
  meaningEn: string;
  meaningHi: string;
}

function readContent<Content>(relativePath: string): Content {
  return JSON.parse(
    readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8'),
  );
}

function findVerse(verseRef: string): Verse {
  const chapter = verseRef.split('.')[0].padStart(2, '0');
  const verses = readContent<Verse[]>(`gita/chapter-${chapter}.json`);
  const verse = verses.find(candidate => candidate.ref === verseRef);
  if (!verse) throw new Error(`verse ${verseRef} is not in content/gita`);
  return verse;
}

/** A verse may open with its speaker, and then has two half lines or four quarter lines. */
function createVerseSections(verse: Verse): Section[] {
  const romanisations = verse.transliteration.split('\n');
  const lines = verse.sanskrit
    .split('\n')
    .map((text, index) => ({ text, romanisation: romanisations[index] }));
  const speakerLineCount = romanisations[0].endsWith('uvāca') ? 1 : 0;
  const verseLines = lines.slice(speakerLineCount);
  return [
    { melody: 'speaker', lines: lines.slice(0, speakerLineCount) },
    { melody: verseLines.length === 2 ? 'gita' : 'stotra', lines: verseLines },
  ];
}

function createGitaSource(minute: GitaMinute): TrackSource {
  const verse = findVerse(minute.verseRef);
  return {
    details: {
      id: `gita-${verse.ref.replace('.', '-')}`,
      title: minute.title,
      titleHi: minute.titleHi,
      deityIds: ['krishna'],
      category: 'gita_minute',
      meaning: verse.meaningEn,
      meaningHi: verse.meaningHi,
      premium: minute.premium,
      slot: null,
      verseRef: verse.ref,
    },
    language: 'sanskrit',
    sections: createVerseSections(verse),
    explanation: minute.explanation,
  };
}

/** Returns every track's source, in catalog order. */
export function loadSources(): TrackSource[] {
  const chants = readContent<Omit<TrackSource, 'explanation'>[]>(
    'tracks/sources/chants.json',
  );
  const minutes = readContent<GitaMinute[]>('tracks/sources/gita-minutes.json');
  return [
    ...chants.map(chant => ({ ...chant, explanation: [] })),
    ...minutes.map(createGitaSource),
  ];
}
