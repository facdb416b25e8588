import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { kundliApi } from '../../api/kundliApi';
import {
  type BirthDetails,
  birthDetailsSchema,
  isSameBirth,
} from '../../core/kundli/birthDetails';
import { CHART_STYLES, type ChartStyle } from '../../core/kundli/chartLayout';
import type { Language } from '../../core/services';
import type { SlicePersistence } from '../persistence/persistSlice';

const stateSchema = z.object({
  people: z.array(birthDetailsSchema),
  /** By the ID of the birth details, then by language. */
  insights: z.record(
    z.string(),
    z.object({ en: z.string().optional(), hi: z.string().optional() }),
  ),
  chartStyle: z.enum(CHART_STYLES),
});

type KundliState = z.infer<typeof stateSchema>;

const initialState: KundliState = {
  people: [],
  insights: {},
  chartStyle: 'north',
};

function findPerson(
  state: KundliState,
  birthDetailsId: string | undefined,
): BirthDetails | undefined {
  return state.people.find(({ id }) => id === birthDetailsId);
}

export const kundliSlice = createSlice({
  name: 'kundli',
  initialState,
  reducers: {
    /** Adds a person, or replaces the one with that ID. A change of label alone keeps the insights. */
    birthDetailsSaved(state, { payload }: PayloadAction<BirthDetails>) {
      const person = findPerson(state, payload.id);
      if (!person) {
        state.people.push(payload);
        return;
      }
      if (!isSameBirth(person, payload)) {
        delete state.insights[payload.id];
      }
      Object.assign(person, payload);
    },
    birthDetailsDeleted(state, { payload }: PayloadAction<BirthDetails['id']>) {
      state.people = state.people.filter(({ id }) => id !== payload);
      delete state.insights[payload];
    },
    chartStyleSelected(state, { payload }: PayloadAction<ChartStyle>) {
      state.chartStyle = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      kundliApi.endpoints.getKundliInsights.matchFulfilled,
      (state, { payload, meta }) => {
        const { birthDetails, language } = meta.arg.originalArgs;
        const person = findPerson(state, birthDetails.id);
        // The details may have been edited or deleted during the request.
        if (person && isSameBirth(person, birthDetails)) {
          state.insights[person.id] = {
            ...state.insights[person.id],
            [language]: payload.insights,
          };
        }
      },
    ),
  selectors: {
    selectPeople: state => state.people,
    selectBirthDetails: findPerson,
    selectChartStyle: state => state.chartStyle,
    selectInsights: (
      state,
      birthDetailsId: string,
      language: Language,
    ): string | undefined => state.insights[birthDetailsId]?.[language],
  },
});

export const kundliPersistence: SlicePersistence = {
  version: 1,
  schema: stateSchema,
};
export const { birthDetailsSaved, birthDetailsDeleted, chartStyleSelected } =
  kundliSlice.actions;
export const {
  selectPeople,
  selectBirthDetails,
  selectChartStyle,
  selectInsights,
} = kundliSlice.selectors;
