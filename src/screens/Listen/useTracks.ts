import type { Track } from '../../../libs/core/tracks/catalog';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectTracks } from '../../../libs/redux/reducers/librarySlice';

/** Returns the tracks of the current catalog. The first call loads the bundled catalog. */
export function useTracks(): Track[] {
  return useAppSelector(selectTracks);
}
