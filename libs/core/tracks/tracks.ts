import type { Artwork } from '../../components/Art/ArtworkBackground';
import { DEITIES, type DeityId, getDeityArtwork } from '../deities/deities';
import type { Slot, Track, TrackCategory, TrackLine } from './catalog';

/** A null field matches every track. */
export interface TrackFilter {
  deityId: DeityId | null;
  category: TrackCategory | null;
}

export function filterTracks(
  tracks: Track[],
  { deityId, category }: TrackFilter,
): Track[] {
  return tracks.filter(
    track =>
      (!deityId || track.deityIds.includes(deityId)) &&
      (!category || track.category === category),
  );
}

export function isTrackLocked(track: Track, isPremium: boolean): boolean {
  return track.premium && !isPremium;
}

/** Returns the unlocked tracks of `slot`, in catalog order. */
export function listQuickPickTracks(
  tracks: Track[],
  slot: Slot,
  isPremium: boolean,
): Track[] {
  return tracks.filter(
    track => track.slot === slot && !isTrackLocked(track, isPremium),
  );
}

export function getTrackArtwork({ deityIds, category }: Track): Artwork {
  if (category === 'gita_minute') {
    return { gradient: 'krishna', motif: 'motif-book' };
  }
  const deity = DEITIES.find(({ id }) => id === deityIds[0]);
  return deity
    ? getDeityArtwork(deity.id)
    : { gradient: 'amber', motif: 'motif-sunrise' };
}

/** Returns the index of the line at `positionSec`; 0 before the first cue. */
export function findLineIndex(lines: TrackLine[], positionSec: number): number {
  const nextIndex = lines.findIndex(line => line.startSec > positionSec);
  return Math.max(0, (nextIndex === -1 ? lines.length : nextIndex) - 1);
}
