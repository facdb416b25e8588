import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';

import type { ThunkDependencies } from '../redux/thunkDependencies';
import type { ApiError } from './apiError';
import { INSTALL_ID_HEADER } from './installId';
import type { paths } from './schema';
import type { ApiSchemas } from './types';

export const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'headers'
> {
  url: keyof paths | `/conversations/${string}` | `/audio/${string}`;
  /** Omits the install ID, for endpoints that need no credential. */
  isAnonymous?: boolean;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { isAnonymous = false, headers, ...request },
  { extra, signal },
) => {
  const { services, loadInstallId } = extra as ThunkDependencies;
  if (!services.connectivity.isOnline()) {
    return { error: { code: 'offline' } };
  }
  try {
    const credential = isAnonymous
      ? {}
      : { [INSTALL_ID_HEADER]: await loadInstallId() };
    const response = await axios.request({
      ...request,
      baseURL: services.apiBaseUrl,
      headers: { ...headers, ...credential },
      timeout: REQUEST_TIMEOUT_MS,
      signal,
    });
    return { data: response.data };
  } catch (error) {
    const code = isAxiosError<ApiSchemas['Error']>(error)
      ? error.response?.data?.code
      : undefined;
    return { error: { code: code ?? 'unavailable' } };
  }
};

/** The server's JSON API. Each feature adds its endpoints with `injectEndpoints`. */
export const udayaApi = createApi({
  baseQuery: sendRequest,
  // Responses that outlive their screen are kept by the slices, which also store them.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});
