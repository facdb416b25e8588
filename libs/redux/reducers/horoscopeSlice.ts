import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

import { horoscopeApi } from '../../api/horoscopeApi';
import { type Reading, readingSchema } from '../../core/horoscope/reading';
import type { Language } from '../../core/services';
import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({
  /** The last reading of each language and sign, for use offline. */
  readings: z.record(z.string(), readingSchema),
});

const initialState: z.infer<typeof stateSchema> = { readings: {} };

function getReadingKey(sign: number, language: Language): string {
  return `${language}:${sign}`;
}

export const horoscopeSlice = createSlice({
  name: 'horoscope',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      horoscopeApi.endpoints.getHoroscope.matchFulfilled,
      (state, { payload: reading }) => {
        state.readings[getReadingKey(reading.sign, reading.language)] = reading;
      },
    ),
  selectors: {
    selectLastReading: (
      state,
      sign: number,
      language: Language,
    ): Reading | undefined => state.readings[getReadingKey(sign, language)],
  },
});

export const horoscopePersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const { selectLastReading } = horoscopeSlice.selectors;
