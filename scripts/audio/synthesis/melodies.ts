/** Sa, the tonic of the voice and the tanpura: C3. */
export const TONIC_HZ = 130.81;

export interface Melody {
  /** The duration of one matra. */
  matraSec: number;
  /** One phrase for each line, used in rotation. A note is in semitones above Sa. */
  phrases: number[][];
}

// prettier-ignore
export const MELODIES = {
  om: { matraSec: 1.3, phrases: [[0]] },
  japa: { matraSec: 0.36, phrases: [[0, 0, 2, 4, 2, 0]] },

  // Vedic recitation has three tones: anudatta (-2), udatta (0) and svarita (1).
  gayatri: { matraSec: 0.29, phrases: [
    [0, 0, 0, -2, 0, 0],
    [0, 1, -2, 0, 0, 1, -2],
    [0, 1, -2, 0, 1, 0, 0, 0],
    [0, -2, 0, 1, 0, -2, 0, 0],
  ] },
  mrityunjaya: { matraSec: 0.29, phrases: [
    [0, 1, 0, 0, 0, 0, 0, 0],
    [0, -2, 0, 1, -2, 0, 1, 0],
    [-2, -2, -2, 0, 1, -2, 0, 1, 0],
    [-2, 0, 1, 0, -2, 0, 0, 0],
  ] },
  vedic: { matraSec: 0.26, phrases: [
    [0, 0, 0, -2, 0, 1, 0, 0],
    [0, -2, 0, 0, 1, 0, -2, 0],
  ] },

  // A shloka sung by quarter (8 syllables) and by half (16 syllables).
  shloka: { matraSec: 0.25, phrases: [
    [0, 0, 2, 2, 2, 3, 2, 2],
    [2, 2, 0, 0, -2, 0, 2, 0],
    [0, 2, 3, 3, 3, 5, 3, 2],
    [2, 3, 2, 0, -2, 0, 2, 0],
  ] },
  gita: { matraSec: 0.25, phrases: [
    [0, 0, 2, 2, 2, 3, 2, 2, 2, 2, 0, 0, -2, 0, 2, 2],
    [0, 2, 3, 3, 3, 5, 3, 2, 2, 3, 2, 0, -2, 0, 2, 0],
  ] },
  speaker: { matraSec: 0.25, phrases: [[0, 0, 0, -2, 0, 0]] },
  stotra: { matraSec: 0.21, phrases: [
    [0, 0, 2, 4, 4, 4, 2, 2],
    [2, 2, 4, 2, 0, -3, 0, 0],
    [4, 4, 7, 7, 4, 4, 2, 2],
    [2, 4, 2, 0, -3, 0, 2, 0],
  ] },

  doha: { matraSec: 0.23, phrases: [
    [0, 2, 4, 4, 4, 2, 4],
    [2, 2, 0, 2, 4, 2],
    [2, 4, 5, 5, 4, 2, 4],
    [2, 0, -1, 0, 2, 0],
  ] },
  chaupai: { matraSec: 0.19, phrases: [
    [0, 0, 0, 2, 4, 4, 2, 4],
    [2, 2, 2, 4, 2, 0, -1, 0],
    [4, 4, 5, 7, 7, 5, 4, 4],
    [2, 2, 4, 5, 4, 2, 0, 0],
  ] },
  aartiRefrain: { matraSec: 0.21, phrases: [
    [0, 0, 0, 0, -1, 0, 2, 2],
    [2, 4, 5, 5, 4, 2, 4, 2],
    [2, 4, 2, 0, -1, -3, -1, 0],
  ] },
  aartiVerse: { matraSec: 0.2, phrases: [
    [4, 4, 4, 4, 5, 4, 2, 2],
    [2, 4, 5, 4, 2, 0, 2, 2],
    [2, 2, 4, 2, 0, -1, -3, -1],
    [0, 2, 4, 2, 0, -1, 0, 0],
  ] },
  kirtan: { matraSec: 0.25, phrases: [
    [0, 2, 3, 3, 2, 3, 2, 0],
    [-2, 0, 2, 2, 3, 2, 0, 0],
    [3, 5, 7, 7, 5, 7, 5, 3],
    [2, 3, 5, 3, 2, -2, 0, 0],
  ] },
} satisfies Record<string, Melody>;

export type MelodyName = keyof typeof MELODIES;
