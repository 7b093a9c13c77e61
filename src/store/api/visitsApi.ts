import type { Page, Schemas, Visit, VisitSummary } from '../../types/api';
import type { paths } from '../../types/api.generated';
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

/** `from` and `to` are instants, and select the visits that overlap that period. */
export type VisitFilter = Omit<
  NonNullable<paths['/visits']['get']['parameters']['query']>,
  'cursor'
>;

export type VisitWrite<Body> = QueueableWrite & { visitId: string; body: Body };

export const {
  useGetVisitQuery,
  useListVisitsInfiniteQuery,
  useCreateVisitMutation,
  useUpdateVisitMutation,
  useCancelVisitMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getVisit: build.query<Visit, string>({
      queryFn: sendRequest((client, visitId) =>
        client.GET('/visits/{visit_id}', {
          params: { path: { visit_id: visitId } },
        }),
      ),
      providesTags: (_visit, _error, visitId) => [
        { type: 'Visit', id: visitId },
      ],
    }),
    listVisits: build.infiniteQuery<Page<VisitSummary>, VisitFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.GET('/visits', {
          params: { query: { ...queryArg, cursor: pageParam } },
        }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    createVisit: build.mutation<
      WriteResult<Visit>,
      QueueableWrite & { body: Schemas['CreateVisitRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/visits', { body }),
      ),
      invalidatesTags: ['Visit'],
    }),
    updateVisit: build.mutation<
      WriteResult<Visit>,
      VisitWrite<Schemas['UpdateVisitRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.PATCH('/visits/{visit_id}', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit'],
    }),
    cancelVisit: build.mutation<
      WriteResult<Visit>,
      VisitWrite<Schemas['CancelVisitRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.POST('/visits/{visit_id}/cancel', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit'],
    }),
  }),
});
