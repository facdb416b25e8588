import { TONIC_HZ } from '../melodies';
import { createScore, getPitchHz } from '../score';

const MATRA_SEC = 0.25;
const score = createScore('vakratuṇḍa', 'sanskrit', [0, 2, 4, 0], MATRA_SEC);

test('every vowel starts on its beat', () => {
  let elapsedSec = 0;
  const vowelStarts = score.segments.flatMap(({ phone, durationSec }) => {
    const startSec = elapsedSec;
    elapsedSec += durationSec;
    return ['a', 'uh'].includes(phone) ? [startSec] : [];
  });

  const beats = vowelStarts.map(
    startSec => (startSec - score.notes[0].startSec) / MATRA_SEC,
  );

  expect(beats).toEqual([0, 2, 3, 5].map(beat => expect.closeTo(beat)));
});

test('a Sanskrit line takes one note of the phrase for each syllable', () => {
  expect(score.notes.map(note => note.semitones)).toEqual([0, 2, 4, 0]);
});

test('a line with its held note and breath lasts an even number of matras', () => {
  expect(score.periodSec / MATRA_SEC).toBe(10);
});

test('a note is in tune on its beat', () => {
  const { notes } = score;

  expect(getPitchHz(notes, notes[2].startSec)).toBeCloseTo(
    TONIC_HZ * 2 ** (4 / 12),
  );
});
