import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { runTool } from '../runTool';
import { getPitchHz, type Score } from './score';

const PITCH_INTERVAL_SEC = 0.025;

/** Formats a score as a Festival utterance: (phone duration (offset pitch)...)... */
export function formatChant({ segments, notes }: Score): string {
  let startSec = 0;
  const expressions = segments.map(({ phone, durationSec }) => {
    const targetCount = Math.ceil(durationSec / PITCH_INTERVAL_SEC);
    const targets = Array.from({ length: targetCount }, (_, index) => {
      const offsetSec = (durationSec * (index + 0.5)) / targetCount;
      const pitchHz = getPitchHz(notes, startSec + offsetSec);
      return `(${offsetSec.toFixed(4)} ${pitchHz.toFixed(2)})`;
    });
    startSec += durationSec;
    return `(${phone} ${durationSec.toFixed(4)} ${targets.join(' ')})`;
  });
  return `(Utterance Segments (${expressions.join(' ')}))`;
}

export function formatSpeech(sentence: string): string {
  const asciiSentence = sentence.replaceAll('’', "'").replace(/[‘“”]/g, '');
  return `(Utterance Text ${JSON.stringify(asciiSentence)})`;
}

/** Synthesises each utterance to a WAV file in outputDirectory and returns the paths. */
export function synthesiseUtterances(
  voice: 'chantVoice' | 'speechVoice',
  utterances: string[],
  outputDirectory: string,
): string[] {
  const wavePaths = utterances.map((_, index) =>
    path.join(outputDirectory, `utterance-${index}.wav`),
  );
  const commands = utterances.map(
    (utterance, index) =>
      `(utt.save.wave (utt.synth ${utterance}) ${JSON.stringify(wavePaths[index])} 'riff)`,
  );
  const scriptPath = path.join(outputDirectory, 'utterances.scm');
  writeFileSync(scriptPath, commands.join('\n'));

  const voicePath = path.join(__dirname, `${voice}.scm`);
  const { stderr } = runTool('festival', ['--batch', voicePath, scriptPath]);
  // Festival replaces a missing diphone with silence and still exits with status 0.
  if (stderr.includes('default diphone')) {
    throw new Error(
      `the voice lacks a diphone; add it to DIPHONE_SUBSTITUTES:\n${stderr}`,
    );
  }
  return wavePaths;
}
