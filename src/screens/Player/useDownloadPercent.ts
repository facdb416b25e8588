import { useAppSelector } from '../../../libs/redux/hooks';

/** Returns the whole percentage of a running download, or null. */
export function useDownloadPercent(trackId: string): number | null {
  return useAppSelector(state => {
    const fraction = state.library.downloadProgress[trackId];
    return fraction === undefined ? null : Math.floor(fraction * 100);
  });
}
