import { TONIC_HZ } from './melodies';
import { syllabifyLine, type Language, type Syllable } from './syllables';

export interface Segment {
  phone: string;
  durationSec: number;
}

export interface Note {
  startSec: number;
  semitones: number;
}

/** One chanted line. Times count from the start of its first segment, which is a pause. */
export interface Score {
  segments: Segment[];
  notes: Note[];
  /** The time from the line's first beat to the first beat of the next line. */
  periodSec: number;
}

export const PAUSE_SEC = 0.1;
const FINAL_HOLD_MATRAS = 1;
const MAX_BREATH_SEC = 2;
const MAX_CONSONANT_SHARE = 0.55;
const HUM_SHARE = 0.45;
const HUM_EDGE_SEC = 0.07;
const GLIDE_SEC = 0.08;
const VIBRATO = { delaySec: 0.25, rampSec: 0.4, rateHz: 5, semitones: 0.14 };

const DEFAULT_CONSONANT_SEC = 0.085;
// prettier-ignore
const CONSONANT_SEC: Record<string, number> = {
  r: 0.05, y: 0.06, v: 0.065, h: 0.065, l: 0.07, D: 0.06, N: 0.07,
  s: 0.11, sh: 0.11, ch: 0.1, kh: 0.12, gh: 0.11, tth: 0.12, ddh: 0.11, bh: 0.11,
};

function sumDurations(segments: Segment[]): number {
  return segments.reduce((sum, segment) => sum + segment.durationSec, 0);
}

function createConsonant(phone: string): Segment {
  return { phone, durationSec: CONSONANT_SEC[phone] ?? DEFAULT_CONSONANT_SEC };
}

/** The voice's m-m diphone is steady, whereas a single stretched m fades out. */
function createHum(durationSec: number, isLast: boolean): Segment[] {
  const releaseSec = isLast ? durationSec / 2 : HUM_EDGE_SEC;
  return [
    HUM_EDGE_SEC,
    durationSec - HUM_EDGE_SEC - releaseSec,
    releaseSec,
  ].map(partSec => ({ phone: 'm', durationSec: partSec }));
}

/** Consonants take their time from the preceding vowel, so every vowel starts on its beat. */
function createSegments(
  syllable: Syllable,
  durationSec: number,
  isLast: boolean,
): Segment[] {
  const isHummed = syllable.isOm || (isLast && syllable.consonants[0] === 'm');
  const hum = isHummed ? createHum(durationSec * HUM_SHARE, isLast) : [];
  const remainingSec = durationSec - sumDurations(hum);
  const consonants = syllable.consonants
    .slice(isHummed ? 1 : 0)
    .map(createConsonant);
  const consonantSec = sumDurations(consonants);
  const fittedSec = Math.min(consonantSec, remainingSec * MAX_CONSONANT_SHARE);
  return [
    { phone: syllable.vowel, durationSec: remainingSec - fittedSec },
    ...hum,
    ...consonants.map(consonant => ({
      ...consonant,
      durationSec: (consonant.durationSec * fittedSec) / consonantSec,
    })),
  ];
}

/** Sets a line to a phrase. Sanskrit metres count syllables and Hindi metres count matras. */
export function createScore(
  romanisation: string,
  language: Language,
  phrase: number[],
  matraSec: number,
): Score {
  const { leadingConsonants, syllables } = syllabifyLine(
    romanisation,
    language,
  );
  const totalMatras = syllables.reduce((sum, s) => sum + s.matraCount, 0);
  const pause = { phone: 'pau', durationSec: PAUSE_SEC };
  const segments = [pause, ...leadingConsonants.map(createConsonant)];
  const firstBeatSec = sumDurations(segments);
  const notes: Note[] = [];
  let elapsedMatras = 0;

  syllables.forEach((syllable, index) => {
    const isLast = index === syllables.length - 1;
    const progress =
      language === 'sanskrit'
        ? (index + 0.5) / syllables.length
        : (elapsedMatras + 0.5) / totalMatras;
    const noteIndex = isLast ? -1 : Math.floor(progress * phrase.length);
    notes.push({
      startSec: firstBeatSec + elapsedMatras * matraSec,
      semitones: phrase.at(noteIndex) ?? 0,
    });
    const matraCount = isLast
      ? Math.max(syllable.matraCount, 2) + FINAL_HOLD_MATRAS
      : syllable.matraCount;
    segments.push(...createSegments(syllable, matraCount * matraSec, isLast));
    elapsedMatras += matraCount;
  });

  // The breath brings the line to an even number of matras, which keeps the pulse.
  const breathSec = (elapsedMatras % 2 === 0 ? 2 : 3) * matraSec;
  return {
    segments: [...segments, pause],
    notes,
    periodSec: elapsedMatras * matraSec + Math.min(breathSec, MAX_BREATH_SEC),
  };
}

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** The pitch at timeSec: a glide that ends on each note's beat, then vibrato if the note is held. */
export function getPitchHz(notes: Note[], timeSec: number): number {
  const index = Math.max(
    0,
    notes.findLastIndex(note => note.startSec <= timeSec),
  );
  const note = notes[index];
  const nextNote = notes[index + 1] ?? note;
  const glide = clampToUnit(1 - (nextNote.startSec - timeSec) / GLIDE_SEC);
  const heldSec = timeSec - note.startSec - VIBRATO.delaySec;
  const vibrato =
    VIBRATO.semitones *
    clampToUnit(heldSec / VIBRATO.rampSec) *
    Math.sin(2 * Math.PI * VIBRATO.rateHz * heldSec);
  const semitones =
    note.semitones + (nextNote.semitones - note.semitones) * glide + vibrato;
  return TONIC_HZ * 2 ** (semitones / 12);
}
