import type { EncodedAudio } from './encodeAudio';
import {
  describeAudio,
  readCatalog,
  saveLibrary,
  type Library,
  type Track,
} from './library';
import type { TrackSource } from './sources';

export type RenderAudio = (source: TrackSource) => {
  audio: EncodedAudio;
  cues: number[];
};

const SYNTHESISED_LICENCE =
  'Public-domain text, synthesised with Festival for Udaya';

function createTrack(
  source: TrackSource,
  audio: EncodedAudio,
  cues: number[],
): Track {
  const chantLines = source.sections.flatMap(section => section.lines);
  const lines = [
    ...chantLines.map(line => ({ ...line, textHi: null })),
    ...source.explanation.map(line => ({ ...line, romanisation: null })),
  ];
  return {
    ...source.details,
    ...describeAudio(source.details.id, audio),
    lyrics: chantLines.map(line => line.text).join('\n'),
    lines: lines.map((line, index) => ({ startSec: cues[index], ...line })),
    isSynthesised: true,
    performer: null,
    licence: SYNTHESISED_LICENCE,
  };
}

/**
 * Rebuilds the catalog from sources. Renders the tracks in trackIds (all, if it is empty) and
 * any new track. An imported recording keeps its audio and lines, and takes only new details.
 */
export async function renderLibrary(
  library: Library,
  sources: TrackSource[],
  trackIds: string[],
  renderAudio: RenderAudio,
): Promise<void> {
  const sourceIds = sources.map(source => source.details.id);
  const unknownId = trackIds.find(id => !sourceIds.includes(id));
  if (unknownId !== undefined) {
    throw new Error(`track "${unknownId}" is not in content/tracks/sources`);
  }
  const existingTracks = readCatalog(library).tracks;
  const orphan = existingTracks.find(
    track => !track.isSynthesised && !sourceIds.includes(track.id),
  );
  if (orphan) {
    throw new Error(
      `track "${orphan.id}" has an imported recording but no source; restore the source or delete the catalog entry`,
    );
  }

  const newAudio = new Map<string, Buffer>();
  const tracks = sources.map(source => {
    const { id } = source.details;
    const existing = existingTracks.find(track => track.id === id);
    const isSelected = trackIds.length === 0 || trackIds.includes(id);
    if (existing && !(isSelected && existing.isSynthesised)) {
      return { ...existing, ...source.details };
    }
    const { audio, cues } = renderAudio(source);
    const track = createTrack(source, audio, cues);
    newAudio.set(track.audioKey, audio.bytes);
    return track;
  });
  await saveLibrary(library, tracks, newAudio);
}
