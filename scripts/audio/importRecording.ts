import { readFileSync, statSync } from 'node:fs';

import { parseCues } from './cues';
import type { EncodedAudio } from './encodeAudio';
import {
  describeAudio,
  readCatalog,
  saveLibrary,
  type Library,
  type Track,
} from './library';

export type ImportOptions = Partial<
  Record<'track' | 'recording' | 'cues' | 'performer' | 'licence', string>
>;

const MAX_CREDIT_LENGTH = 200;
const MAX_FILE_BYTES = { recording: 2 ** 30, cues: 2 ** 20 };

function requireText(
  options: ImportOptions,
  name: keyof ImportOptions,
): string {
  const text = options[name]?.trim();
  if (!text) throw new Error(`--${name} is required`);
  return text;
}

function requireCredit(
  options: ImportOptions,
  name: 'performer' | 'licence',
): string {
  const credit = requireText(options, name).replace(/\s+/g, ' ');
  if (credit.length > MAX_CREDIT_LENGTH) {
    throw new Error(
      `--${name} must have at most ${MAX_CREDIT_LENGTH} characters, received ${credit.length}`,
    );
  }
  return credit;
}

function requireFile(
  options: ImportOptions,
  name: 'recording' | 'cues',
): string {
  const filePath = requireText(options, name);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new Error(`--${name} must name a file, received "${filePath}"`);
  }
  if (stats.size > MAX_FILE_BYTES[name]) {
    throw new Error(
      `--${name} must have at most ${MAX_FILE_BYTES[name]} bytes, received ${stats.size}`,
    );
  }
  return filePath;
}

/** Replaces a track's audio with a recording. Nothing is written until all input is valid. */
export async function importRecording(
  library: Library,
  options: ImportOptions,
  encodeRecording: (recordingPath: string) => EncodedAudio,
): Promise<Track> {
  const trackId = requireText(options, 'track').toLowerCase();
  const performer = requireCredit(options, 'performer');
  const licence = requireCredit(options, 'licence');
  const recordingPath = requireFile(options, 'recording');
  const cuesPath = requireFile(options, 'cues');

  const { tracks } = readCatalog(library);
  const track = tracks.find(candidate => candidate.id === trackId);
  if (!track) {
    throw new Error(`track "${trackId}" is not in ${library.catalogPath}`);
  }
  const cues = parseCues(readFileSync(cuesPath, 'utf8'), track.lines.length);

  const audio = encodeRecording(recordingPath);
  const lastCue = cues[cues.length - 1];
  if (lastCue >= audio.durationSec) {
    throw new Error(
      `the last cue (${lastCue} s) must be before the end of the recording (${audio.durationSec} s)`,
    );
  }

  const imported: Track = {
    ...track,
    ...describeAudio(trackId, audio),
    lines: track.lines.map((line, index) => ({
      ...line,
      startSec: cues[index],
    })),
    isSynthesised: false,
    performer,
    licence,
  };
  await saveLibrary(
    library,
    tracks.map(candidate => (candidate === track ? imported : candidate)),
    new Map([[imported.audioKey, audio.bytes]]),
  );
  return imported;
}
