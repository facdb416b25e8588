import { mkdirSync, mkdtempSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Library } from '../library';
import type { RenderAudio } from '../renderLibrary';
import type { TrackSource } from '../sources';

export function createLibrary() {
  const directory = mkdtempSync(path.join(tmpdir(), 'udaya-library-'));
  const library = {
    catalogPath: path.join(directory, 'catalog.json'),
    audioDirectory: path.join(directory, 'audio'),
  };
  mkdirSync(library.audioDirectory);
  return { directory, library };
}

export function readLibraryState(library: Library) {
  return {
    catalog: readFileSync(library.catalogPath, 'utf8'),
    audioKeys: readdirSync(library.audioDirectory),
  };
}

export function createSource(id: string, title = 'Shanti'): TrackSource {
  return {
    details: {
      id,
      title,
      titleHi: 'शांति',
      deityIds: [],
      category: 'mantra',
      meaning: 'Peace.',
      meaningHi: 'शांति।',
      premium: false,
      slot: null,
      verseRef: null,
    },
    language: 'sanskrit',
    sections: [
      { melody: 'vedic', lines: [{ text: 'शान्तिः', romanisation: 'śāntiḥ' }] },
    ],
    explanation: [{ text: 'Be at peace.', textHi: 'शांत रहें।' }],
  };
}

export function createRenderer(content: string): RenderAudio {
  return () => ({
    audio: { bytes: Buffer.from(content), durationSec: 9.6 },
    cues: [0.5, 4],
  });
}
