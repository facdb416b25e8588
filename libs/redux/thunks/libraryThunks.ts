import type { ApiErrorCode } from '../../api/apiError';
import { tracksApi } from '../../api/tracksApi';
import { hasNextRepetition } from '../../core/playback/playback';
import {
  catalogSchema,
  getNewestCatalog,
  type Track,
} from '../../core/tracks/catalog';
import { getDownloadFileName } from '../../core/tracks/downloadFileName';
import {
  catalogReplaced,
  downloadDeleted,
  downloadEnded,
  downloadProgressed,
  downloadsAdded,
  selectTrack,
} from '../reducers/librarySlice';
import { sourceUnloaded } from '../reducers/playerSlice';
import type { AppThunk } from '../store';
import { requestAudioUrl } from './trackAccessThunks';

/** How Android, iOS and browsers word a write to a full disk. */
const STORAGE_FULL_PATTERN = /ENOSPC|no space|enough space|out of space|quota/i;

/** `skipped` means that the track was already downloading, or that the data was erased meanwhile. */
export type DownloadOutcome =
  'downloaded' | 'skipped' | 'storage_full' | ApiErrorCode;

export function loadDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    // After a failed listing the tracks stream, and the next foreground lists again.
    dispatch(downloadsAdded(await services.files.list().catch(() => [])));
  };
}

/** Downloads the current recording of `track`, and replaces an earlier one. Never rejects. */
export function downloadTrack(
  track: Track,
): AppThunk<Promise<DownloadOutcome>> {
  return async (dispatch, getState, { services: { connectivity, files } }) => {
    const trackId = track.id;
    const isDownloading = (): boolean =>
      trackId in getState().library.downloadProgress;
    if (isDownloading()) {
      return 'skipped';
    }
    const fileName = getDownloadFileName(track);
    const earlierFile = getState().library.downloads[trackId];
    dispatch(downloadProgressed({ trackId, fraction: 0 }));
    try {
      const location = await dispatch(requestAudioUrl(track));
      if ('errorCode' in location) {
        return isDownloading() ? location.errorCode : 'skipped';
      }
      const result = await files.download({
        url: location.uri,
        fileName,
        onProgress: fraction =>
          isDownloading() &&
          dispatch(downloadProgressed({ trackId, fraction })),
      });
      if (!isDownloading()) {
        await files.delete(fileName);
        return 'skipped';
      }
      if (result.status === 'httpError') {
        return result.statusCode === 403 ? 'premium_required' : 'unavailable';
      }
      dispatch(downloadsAdded([result.file]));
      if (earlierFile && earlierFile.fileName !== fileName) {
        await files.delete(earlierFile.fileName);
      }
      return 'downloaded';
    } catch (error) {
      if (STORAGE_FULL_PATTERN.test(String(error))) {
        return 'storage_full';
      }
      return connectivity.isOnline() ? 'unavailable' : 'offline';
    } finally {
      dispatch(downloadEnded(trackId));
    }
  };
}

/** Pauses `trackId` if the player reads its file, or would download it again for a loop. */
function releaseDownload(trackId: string): AppThunk {
  return (dispatch, getState, { services }) => {
    const { playback } = getState().player;
    if (
      playback?.track.id === trackId &&
      playback.isSourceLoaded &&
      (!playback.isStreaming || hasNextRepetition(playback))
    ) {
      services.audio.stop();
      dispatch(sourceUnloaded());
    }
  };
}

/** Resolves to false when the file could not be removed; it then stays listed. */
export function deleteDownload(trackId: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const file = getState().library.downloads[trackId];
    dispatch(releaseDownload(trackId));
    try {
      if (file) {
        await services.files.delete(file.fileName);
      }
    } catch {
      return false;
    }
    dispatch(downloadDeleted(trackId));
    return true;
  };
}

/** Deletes the downloads of withdrawn tracks, and replaces those that have a new recording. */
function updateDownloads(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const trackId of Object.keys(getState().library.downloads)) {
      const file = getState().library.downloads[trackId];
      const track = selectTrack(getState(), trackId);
      if (!track) {
        await dispatch(deleteDownload(trackId));
      } else if (file && file.fileName !== getDownloadFileName(track)) {
        await dispatch(downloadTrack(track));
      }
    }
  };
}

/** Adopts the server's catalog if it is valid and newer. A failure keeps the current catalog. */
export function refreshCatalog(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const response = await dispatch(
      tracksApi.endpoints.getTrackCatalog.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    if (!response.isSuccess) {
      return;
    }
    const current = getNewestCatalog(getState().library.fetchedCatalog);
    if (response.data?.catalogVersion > current.catalogVersion) {
      const { data: catalog } = catalogSchema.safeParse(response.data);
      if (catalog) {
        dispatch(catalogReplaced(catalog));
      }
    }
    await dispatch(updateDownloads());
  };
}
