import type { ApiSchemas } from './types';
import { udayaApi } from './udayaApi';

export const chatApi = udayaApi.injectEndpoints({
  endpoints: build => ({
    deleteConversation: build.mutation<void, string>({
      query: conversationId => ({
        url: `/conversations/${conversationId}`,
        method: 'DELETE',
      }),
    }),
    createReport: build.mutation<void, ApiSchemas['ReportRequest']>({
      query: data => ({ url: '/reports', method: 'POST', data }),
    }),
  }),
});
