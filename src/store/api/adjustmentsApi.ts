import type { AdjustmentRequest } from '../../domain/adjustmentForm';
import type { Page, Schemas, Visit, VisitSummary } from '../../types/api';
import { baseApi } from './baseApi';
import {
  type Cursor,
  CURSOR_PAGINATION,
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';
import { buildListTags } from './tags';

export type VisitVerification = Schemas['VisitVerificationResponse'];

export const {
  useListExceptionVisitsInfiniteQuery,
  useGetVisitVerificationQuery,
  useAdjustVisitMutation,
  useCreatePaperVisitMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listExceptionVisits: build.infiniteQuery<Page<VisitSummary>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/evv-exceptions', {
          params: { query: { cursor: pageParam } },
        }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    getVisitVerification: build.query<VisitVerification, string>({
      queryFn: sendRequest((client, visitId) =>
        client.GET('/visits/{visit_id}/verification', {
          params: { path: { visit_id: visitId } },
        }),
      ),
      providesTags: (_verification, _error, id) => [{ type: 'Visit', id }],
    }),
    adjustVisit: build.mutation<
      WriteResult<Visit>,
      QueueableWrite & { visitId: string; body: AdjustmentRequest }
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.POST('/visits/{visit_id}/adjustments', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit', 'Timesheet'],
    }),
    createPaperVisit: build.mutation<
      WriteResult<Visit>,
      QueueableWrite & { body: Schemas['UnscheduledPaperVisitRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/paper-visits', { body }),
      ),
      invalidatesTags: ['Visit', 'Timesheet'],
    }),
  }),
});
