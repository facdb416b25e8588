import type { TrackSource } from '../sources';
import { formatChant, formatSpeech, synthesiseUtterances } from './festival';
import { MELODIES } from './melodies';
import {
  applyEffects,
  applyFades,
  convertToSampleCount,
  mixInto,
  SAMPLE_RATE,
  scaleToRms,
} from './samples';
import { createScore, PAUSE_SEC } from './score';
import { synthesiseTanpura } from './tanpura';

interface Clip {
  samples: Float32Array;
  startSec: number;
}

interface Passage {
  clips: Clip[];
  endSec: number;
}

/** A mantra is repeated on the mala, so its end leads straight into its start. */
const LOOP_TIMING = { introSec: 0.6, outroSec: 0, fadeOutSec: 0.02 };
const SONG_TIMING = { introSec: 2.4, outroSec: 2.5, fadeOutSec: 2.5 };
const FADE_IN_SEC = 0.02;
const EXPLANATION_GAP_SEC = 0.9;
const SENTENCE_GAP_SEC = 0.8;
const AAC_FRAME_SAMPLES = 1024;

const VOICE_RMS = 0.07;
const TANPURA_RMS = 0.012;
// The compressor evens out the diphones, which were recorded at different levels.
const CHANT_EFFECTS =
  'gain -6 highpass 80 equalizer 2800 1q 4 compand 0.01,0.08 6:-70,-70,-44,-30,-20,-20,0,-14 -3 -30 0.01';
const CHANT_REVERB = 'pad 0 1.5 reverb 55 60 85 0 25 -5';
const SPEECH_EFFECTS = `gain -6 highpass 90 silence 1 0.005 0.15% tempo -s 0.88 pad ${PAUSE_SEC} 0`;
const SPEECH_REVERB = 'pad 0 0.5 reverb 25 70 50 0 10 -10';

function loadVoice(wavePath: string, effects: string): Float32Array {
  const samples = scaleToRms(applyEffects(wavePath, effects), VOICE_RMS);
  return applyFades(samples, PAUSE_SEC / 2, PAUSE_SEC);
}

function synthesiseChant(
  source: TrackSource,
  firstBeatSec: number,
  workDirectory: string,
): Passage {
  const scores = source.sections.flatMap(section => {
    const { phrases, matraSec } = MELODIES[section.melody];
    return section.lines.map((line, index) =>
      createScore(
        line.romanisation,
        source.language,
        phrases[index % phrases.length],
        matraSec,
      ),
    );
  });
  const wavePaths = synthesiseUtterances(
    'chantVoice',
    scores.map(formatChant),
    workDirectory,
  );
  let beatSec = firstBeatSec;
  const clips = scores.map((score, index) => {
    const startSec = beatSec - score.notes[0].startSec;
    beatSec += score.periodSec;
    const voice = loadVoice(wavePaths[index], CHANT_EFFECTS);
    return { samples: applyEffects(voice, CHANT_REVERB), startSec };
  });
  return { clips, endSec: beatSec };
}

function synthesiseExplanation(
  source: TrackSource,
  chantEndSec: number,
  workDirectory: string,
): Passage {
  if (source.explanation.length === 0) {
    return { clips: [], endSec: chantEndSec };
  }
  const wavePaths = synthesiseUtterances(
    'speechVoice',
    source.explanation.map(sentence => formatSpeech(sentence.text)),
    workDirectory,
  );
  let endSec = chantEndSec + EXPLANATION_GAP_SEC;
  const clips = wavePaths.map(wavePath => {
    const startSec = endSec;
    const voice = loadVoice(wavePath, SPEECH_EFFECTS);
    endSec += voice.length / SAMPLE_RATE + SENTENCE_GAP_SEC;
    return { samples: applyEffects(voice, SPEECH_REVERB), startSec };
  });
  return { clips, endSec };
}

/** Mixes the chant, the spoken explanation and the tanpura. Returns one cue for each line. */
export function synthesiseTrack(
  source: TrackSource,
  workDirectory: string,
): { samples: Float32Array; cues: number[] } {
  const isLoop = ['mantra', 'om'].includes(source.details.category);
  const timing = isLoop ? LOOP_TIMING : SONG_TIMING;
  const chant = synthesiseChant(source, timing.introSec, workDirectory);
  const speech = synthesiseExplanation(source, chant.endSec, workDirectory);
  const clips = [...chant.clips, ...speech.clips];

  // With a whole number of frames, the encoder appends no silence to a loop.
  const frameCount = Math.ceil(
    convertToSampleCount(speech.endSec + timing.outroSec) / AAC_FRAME_SAMPLES,
  );
  const drone = synthesiseTanpura(frameCount * AAC_FRAME_SAMPLES);
  const mix = scaleToRms(drone, TANPURA_RMS);
  clips.forEach(clip => mixInto(mix, clip.samples, clip.startSec));

  return {
    samples: applyFades(mix, FADE_IN_SEC, timing.fadeOutSec),
    cues: clips.map(clip => Number(clip.startSec.toFixed(2))),
  };
}
