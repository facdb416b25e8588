import type { ApiSchemas } from './types';
import { udayaApi } from './udayaApi';

export const tracksApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    getTrackCatalog: build.query<ApiSchemas['TrackCatalog'], void>({
      query: () => ({ url: '/tracks', isAnonymous: true }),
    }),
    /** Requests one byte, because neither a player's error nor a HEAD response has an error code. */
    checkAudioAccess: build.mutation<unknown, string>({
      query: audioKey => ({
        url: `/audio/${encodeURIComponent(audioKey)}`,
        headers: { Range: 'bytes=0-0' },
      }),
    }),
  }),
});
