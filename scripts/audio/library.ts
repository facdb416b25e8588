import { createHash } from 'node:crypto';
import {
  existsSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import * as babelPlugin from 'prettier/plugins/babel';
import * as estreePlugin from 'prettier/plugins/estree';
import { format } from 'prettier/standalone';

import type { EncodedAudio } from './encodeAudio';

export interface TrackLine {
  startSec: number;
  text: string;
  romanisation: string | null;
  textHi: string | null;
}

/** The fields of a track that stay the same when its audio is replaced. */
export interface TrackDetails {
  id: string;
  title: string;
  titleHi: string;
  deityIds: string[];
  category: 'chalisa' | 'mantra' | 'bhajan' | 'gita_minute' | 'om';
  meaning: string;
  meaningHi: string;
  premium: boolean;
  slot: 'morning' | 'evening' | null;
  verseRef: string | null;
}

export interface AudioFile {
  durationSec: number;
  sizeBytes: number;
  audioKey: string;
}

export interface Track extends TrackDetails, AudioFile {
  lyrics: string;
  lines: TrackLine[];
  isSynthesised: boolean;
  performer: string | null;
  licence: string;
}

export interface Catalog {
  catalogVersion: number;
  tracks: Track[];
}

export interface Library {
  catalogPath: string;
  audioDirectory: string;
}

export const CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

export const PROJECT_LIBRARY: Library = {
  catalogPath: path.join(CONTENT_DIRECTORY, 'tracks/catalog.json'),
  audioDirectory: path.resolve(__dirname, '../../server/audio'),
};

const HASH_LENGTH = 10;

export function readCatalog({ catalogPath }: Library): Catalog {
  return existsSync(catalogPath)
    ? JSON.parse(readFileSync(catalogPath, 'utf8'))
    : { catalogVersion: 0, tracks: [] };
}

/** The key holds a content hash, so a cache or a download never mistakes new audio for old. */
export function describeAudio(trackId: string, audio: EncodedAudio): AudioFile {
  const hash = createHash('sha256').update(audio.bytes).digest('hex');
  return {
    durationSec: Math.round(audio.durationSec),
    sizeBytes: audio.bytes.length,
    audioKey: `${trackId}-${hash.slice(0, HASH_LENGTH)}.m4a`,
  };
}

/**
 * Stores tracks and their new audio (by audioKey), and raises catalogVersion if they changed.
 * The write order ensures that the catalog never names a missing file.
 */
export async function saveLibrary(
  library: Library,
  tracks: Track[],
  newAudio: Map<string, Buffer>,
): Promise<void> {
  const previous = readCatalog(library);
  const isChanged = JSON.stringify(tracks) !== JSON.stringify(previous.tracks);
  const catalogVersion = previous.catalogVersion + (isChanged ? 1 : 0);
  const json = await format(JSON.stringify({ catalogVersion, tracks }), {
    parser: 'json',
    plugins: [babelPlugin, estreePlugin],
  });

  for (const [audioKey, bytes] of newAudio) {
    writeFileSync(path.join(library.audioDirectory, audioKey), bytes);
  }
  const temporaryPath = `${library.catalogPath}.tmp`;
  writeFileSync(temporaryPath, json);
  renameSync(temporaryPath, library.catalogPath);

  const currentKeys = new Set(tracks.map(track => track.audioKey));
  for (const { audioKey } of previous.tracks) {
    if (!currentKeys.has(audioKey)) {
      rmSync(path.join(library.audioDirectory, audioKey), { force: true });
    }
  }
}
