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
import type { VisitWrite } from './visitsApi';

export type VisitSeries = Schemas['VisitSeriesResponse'];
export type CaregiverAvailability = Schemas['CaregiverAvailabilityResponse'];

/** The number of items that a warning names. */
const WARNING_ITEM_LIMIT = 3;

export const {
  useGetVisitSeriesQuery,
  useCreateVisitSeriesMutation,
  useUpdateFollowingVisitsMutation,
  useCancelFollowingVisitsMutation,
  usePreviewBulkChangeQuery,
  useCancelVisitsMutation,
  useReassignVisitsMutation,
  useSearchAvailableCaregiversInfiniteQuery,
  useSearchOverlappingVisitsMutation,
  useListInactiveAssigneesQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getVisitSeries: build.query<VisitSeries, string>({
      queryFn: sendRequest((client, seriesId) =>
        client.GET('/visit-series/{series_id}', {
          params: { path: { series_id: seriesId } },
        }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    createVisitSeries: build.mutation<
      WriteResult<VisitSeries>,
      QueueableWrite & { body: Schemas['CreateVisitSeriesRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/visit-series', { body }),
      ),
      invalidatesTags: ['Visit'],
    }),
    updateFollowingVisits: build.mutation<
      WriteResult<Visit>,
      VisitWrite<Schemas['UpdateFollowingVisitsRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.PATCH('/visits/{visit_id}/following', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit'],
    }),
    cancelFollowingVisits: build.mutation<
      WriteResult<Visit>,
      VisitWrite<Schemas['CancelVisitRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.POST('/visits/{visit_id}/following/cancel', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit'],
    }),
    previewBulkChange: build.query<
      Schemas['BulkPreviewResponse'],
      Schemas['BulkPreviewRequest']
    >({
      queryFn: sendRequest((client, body) =>
        client.POST('/schedule/bulk-preview', { body }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    cancelVisits: build.mutation<
      WriteResult<unknown>,
      QueueableWrite & { body: Schemas['BulkCancelRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/schedule/bulk-cancel', { body }),
      ),
      invalidatesTags: ['Visit'],
    }),
    reassignVisits: build.mutation<
      WriteResult<unknown>,
      QueueableWrite & { body: Schemas['BulkReassignRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/schedule/bulk-reassign', { body }),
      ),
      invalidatesTags: ['Visit'],
    }),
    searchAvailableCaregivers: build.infiniteQuery<
      Page<CaregiverAvailability>,
      Schemas['CaregiverSearchRequest'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/schedule/caregivers/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: [...buildListTags('Visit'), 'Membership'],
    }),
    // A mutation, so that the check before a save is never answered from the cache.
    searchOverlappingVisits: build.mutation<
      Page<VisitSummary>,
      Schemas['OverlapSearchRequest']
    >({
      queryFn: sendRequest((client, body) =>
        client.POST('/schedule/overlaps/search', {
          params: { query: { limit: WARNING_ITEM_LIMIT } },
          body,
        }),
      ),
    }),
    listInactiveAssignees: build.query<
      Page<Schemas['InactiveAssigneeResponse']>,
      void
    >({
      queryFn: sendRequest(client =>
        client.GET('/schedule/inactive-assignees', {
          params: { query: { limit: WARNING_ITEM_LIMIT } },
        }),
      ),
      providesTags: [...buildListTags('Visit'), 'Membership'],
    }),
  }),
});
