import type { ApiSchemas } from './types';
import { udayaApi } from './udayaApi';

export const installApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    getInstallStatus: build.query<
      ApiSchemas['InstallStatus'],
      { timeZone: string }
    >({
      query: params => ({ url: '/install/status', params }),
    }),
    /** Issues the token for URLs that cannot carry a header: audio and the WebSocket. */
    createSession: build.mutation<ApiSchemas['Session'], void>({
      query: () => ({ url: '/install/session', method: 'POST' }),
    }),
    deleteInstallData: build.mutation<void, void>({
      query: () => ({ url: '/install/data', method: 'DELETE' }),
    }),
    sendDiagnosticReport: build.mutation<void, ApiSchemas['DiagnosticReport']>({
      query: data => ({
        url: '/diagnostics',
        method: 'POST',
        data,
        isAnonymous: true,
      }),
    }),
  }),
});
