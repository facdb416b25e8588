import { findLineIndex } from '../../../libs/core/tracks/tracks';
import { usePlaybackValue } from './usePlaybackValue';

/** Returns the index of the line that is being played. */
export function useLineIndex(): number {
  return usePlaybackValue(
    ({ track, positionSec }) => findLineIndex(track.lines, positionSec),
    0,
  );
}
