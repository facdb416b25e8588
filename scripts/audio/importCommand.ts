// Usage: npm run audio:import -- --track ID --recording FILE --cues FILE --performer NAME --licence TEXT
import { parseArgs } from 'node:util';

import { encodeAudio } from './encodeAudio';
import { importRecording } from './importRecording';
import { PROJECT_LIBRARY } from './library';
import { reportFailure } from './reportFailure';

const RECORDING_QUALITY = {
  sampleRate: 44_100,
  bitRate: 96_000,
  cutoffHz: 16_000,
};

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      track: { type: 'string' },
      recording: { type: 'string' },
      cues: { type: 'string' },
      performer: { type: 'string' },
      licence: { type: 'string' },
    },
  });
  const track = await importRecording(PROJECT_LIBRARY, values, recordingPath =>
    encodeAudio(recordingPath, RECORDING_QUALITY),
  );
  console.log(
    `Imported ${track.id} as ${track.audioKey} (${track.durationSec} s, ${track.sizeBytes} bytes)`,
  );
}

runCommand().catch(reportFailure);
