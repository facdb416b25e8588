import { readingSchema } from '../core/horoscope/reading';
import type { ApiSchemas } from './types';
import { udayaApi } from './udayaApi';

export const horoscopeApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    getHoroscope: build.query<
      ApiSchemas['Horoscope'],
      { sign: number; date: string; lang: ApiSchemas['Language'] }
    >({
      query: params => ({ url: '/horoscope', params, isAnonymous: true }),
      // The slice stores the response, and a malformed one would make it unreadable.
      responseSchema: readingSchema,
      catchSchemaFailure: () => ({ code: 'unavailable' }),
    }),
  }),
});

export const { useGetHoroscopeQuery } = horoscopeApi;
