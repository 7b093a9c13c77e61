import type { Page, Schemas, Visit } from '../../types/api';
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

export type ChartReview = Schemas['ChartReviewResponse'];
export type QaQueueItem = Schemas['QaQueueItemResponse'];

type ReviewWrite<Body> = QueueableWrite & { visitId: string; body: Body };

export const {
  useListQaQueueInfiniteQuery,
  useGetChartReviewQuery,
  useCreateQaCommentMutation,
  useApproveChartMutation,
  useReturnChartMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listQaQueue: build.infiniteQuery<Page<QaQueueItem>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/qa-queue', { params: { query: { cursor: pageParam } } }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    getChartReview: build.query<ChartReview, string>({
      queryFn: sendRequest((client, visitId) =>
        client.GET('/visits/{visit_id}/review', {
          params: { path: { visit_id: visitId } },
        }),
      ),
      providesTags: (_review, _error, id) => [{ type: 'Visit', id }],
    }),
    createQaComment: build.mutation<
      WriteResult<Visit>,
      ReviewWrite<Schemas['QaCommentRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.POST('/visits/{visit_id}/qa-comments', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: (_result, _error, { visitId }) => [
        { type: 'Visit', id: visitId },
      ],
    }),
    approveChart: build.mutation<
      WriteResult<Visit>,
      ReviewWrite<Schemas['ReviewRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.POST('/visits/{visit_id}/approve', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit'],
    }),
    returnChart: build.mutation<
      WriteResult<Visit>,
      ReviewWrite<Schemas['ReturnChartRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { visitId, body }) =>
        client.POST('/visits/{visit_id}/return', {
          params: { path: { visit_id: visitId } },
          body,
        }),
      ),
      invalidatesTags: ['Visit'],
    }),
  }),
});
