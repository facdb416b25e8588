import type { ApiError, ApiErrorCode } from '../../api/apiError';
import { installApi } from '../../api/installApi';
import { tracksApi } from '../../api/tracksApi';
import { hasPremium } from '../../core/subscription/subscription';
import type { Track } from '../../core/tracks/catalog';
import { isTrackLocked } from '../../core/tracks/tracks';
import { selectSubscription } from '../reducers/subscriptionSlice';
import type { AppThunk } from '../store';
import { refreshInstallStatus } from './installThunks';

export type AudioLocation =
  { uri: string; isStreaming: boolean } | { errorCode: ApiErrorCode };

/** Returns why `track` cannot be played, as far as the phone knows without a request, or null. */
export function findAccessError(
  track: Track,
): AppThunk<'premium_required' | 'offline' | null> {
  return (_dispatch, getState, { services: { clock, connectivity } }) => {
    const state = getState();
    const isPremium = hasPremium(selectSubscription(state), clock.getTime());
    if (isTrackLocked(track, isPremium)) {
      return 'premium_required';
    }
    const isReachable =
      state.library.downloads[track.id] || connectivity.isOnline();
    return isReachable ? null : 'offline';
  };
}

/** Asks the server whether this install may have `track`, and returns a URL with a session token. */
export function requestAudioUrl(
  track: Track,
): AppThunk<Promise<AudioLocation>> {
  return async (dispatch, _getState, { services }) => {
    const options = { track: false };
    try {
      const [{ token }] = await Promise.all([
        dispatch(
          installApi.endpoints.createSession.initiate(undefined, options),
        ).unwrap(),
        dispatch(
          tracksApi.endpoints.checkAudioAccess.initiate(
            track.audioKey,
            options,
          ),
        ).unwrap(),
      ]);
      const path = `/audio/${encodeURIComponent(track.audioKey)}`;
      return {
        uri: `${services.apiBaseUrl}${path}?token=${token}`,
        isStreaming: true,
      };
    } catch (error) {
      const errorCode = (error as Partial<ApiError>).code ?? 'unavailable';
      if (errorCode === 'premium_required') {
        // The stored subscription is out of date, as after a refund.
        await dispatch(refreshInstallStatus());
      }
      return { errorCode };
    }
  };
}

/** Returns the downloaded file of `track`, or else its stream. */
export function locateAudio(track: Track): AppThunk<Promise<AudioLocation>> {
  return async (dispatch, getState) => {
    const errorCode = dispatch(findAccessError(track));
    if (errorCode) {
      return { errorCode };
    }
    const file = getState().library.downloads[track.id];
    return file
      ? { uri: file.uri, isStreaming: false }
      : dispatch(requestAudioUrl(track));
  };
}
