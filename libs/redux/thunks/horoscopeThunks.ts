import { installApi } from '../../api/installApi';
import type { ApiSchemas } from '../../api/types';
import {
  addJitter,
  openReconnectingSocket,
} from '../../core/horoscope/reconnectingSocket';
import type { AppThunk } from '../store';

/** The time for which HTTP caches may keep a fallback reading. */
const FALLBACK_MAX_AGE_MS = 3000;

/**
 * Calls `refetch` shortly after the server announces `date`, and after each connection, which may
 * have missed an announcement. Returns the function that stops watching.
 */
export function watchHoroscopeUpdates(
  date: string,
  refetch: () => void,
): AppThunk<() => void> {
  return (dispatch, _getState, { services }) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleRefetch(): void {
      clearTimeout(timer);
      timer = setTimeout(refetch, addJitter(FALLBACK_MAX_AGE_MS));
    }

    const closeSocket = openReconnectingSocket({
      async loadUrl() {
        const { data: session } = await dispatch(
          installApi.endpoints.createSession.initiate(undefined, {
            track: false,
          }),
        );
        const baseUrl = services.apiBaseUrl.replace(/^http/, 'ws');
        return session
          ? `${baseUrl}/horoscope/updates?token=${session.token}`
          : null;
      },
      onOpen: scheduleRefetch,
      onMessage(data) {
        const update: ApiSchemas['HoroscopeUpdate'] = JSON.parse(data);
        if (update.date === date) {
          scheduleRefetch();
        }
      },
    });
    return () => {
      closeSocket();
      clearTimeout(timer);
    };
  };
}
