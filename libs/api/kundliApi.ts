import { z } from 'zod';

import { type BirthDetails, computeChart } from '../core/kundli/birthDetails';
import { listMoonSigns, listNakshatras } from '../core/kundli/moonCandidates';
import type { Language } from '../core/services';
import type { ApiSchemas } from './types';
import { REQUEST_TIMEOUT_MS, udayaApi } from './udayaApi';

interface InsightsQuery {
  birthDetails: BirthDetails;
  language: Language;
}

/** The request holds neither the label nor the birth place. */
function createRequest({
  birthDetails,
  language,
}: InsightsQuery): ApiSchemas['KundliRequest'] {
  const chart = computeChart(birthDetails);
  const { ascendantIndex, moonSignIndex, nakshatraIndex } = chart;
  return {
    birthDetailsId: birthDetails.id,
    birthDate: birthDetails.birthDate,
    birthTime: birthDetails.birthTime,
    timeZone: birthDetails.city.timeZone,
    language,
    chart: {
      ascendantIndex,
      moonSignIndex,
      nakshatraIndex,
      otherMoonSignIndexes: listMoonSigns(chart).filter(
        index => index !== moonSignIndex,
      ),
      otherNakshatraIndexes: listNakshatras(chart).filter(
        index => index !== nakshatraIndex,
      ),
      grahas: chart.grahas.map(({ id, longitude }) => ({ id, longitude })),
    },
  };
}

export const kundliApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    getKundliInsights: build.query<
      Pick<ApiSchemas['KundliResult'], 'insights'>,
      InsightsQuery
    >({
      query: query => ({
        url: '/kundli',
        method: 'POST',
        data: createRequest(query),
      }),
      // The slice stores `insights`, and a malformed value would make the saved people unreadable.
      responseSchema: z.object({ insights: z.string().min(1) }),
      catchSchemaFailure: () => ({ code: 'unavailable' }),
      // A request counts against the daily limit, so it finishes even if its screen has closed.
      keepUnusedDataFor: REQUEST_TIMEOUT_MS / 1000,
    }),
  }),
});

export const { useGetKundliInsightsQuery } = kundliApi;
