// Usage: npm run audio:render [-- TRACK_ID...]
import path from 'node:path';

import { encodeAudio } from './encodeAudio';
import { PROJECT_LIBRARY } from './library';
import { renderLibrary, type RenderAudio } from './renderLibrary';
import { reportFailure } from './reportFailure';
import { loadSources } from './sources';
import { SAMPLE_RATE, writeWave } from './synthesis/samples';
import { synthesiseTrack } from './synthesis/synthesiseTrack';
import { withTemporaryDirectory } from './withTemporaryDirectory';

const SYNTHESIS_QUALITY = {
  sampleRate: SAMPLE_RATE,
  bitRate: 48_000,
  cutoffHz: 9000,
};

const renderAudio: RenderAudio = source =>
  withTemporaryDirectory(directory => {
    console.log(`Rendering ${source.details.id}`);
    const { samples, cues } = synthesiseTrack(source, directory);
    const wavePath = path.join(directory, 'mix.wav');
    writeWave(wavePath, samples);
    return { audio: encodeAudio(wavePath, SYNTHESIS_QUALITY), cues };
  });

async function runCommand(trackIds: string[]): Promise<void> {
  await renderLibrary(PROJECT_LIBRARY, loadSources(), trackIds, renderAudio);
}

runCommand(process.argv.slice(2)).catch(reportFailure);
