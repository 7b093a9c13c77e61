import { MAX_PAGE_SIZE } from '../../domain/limits';
import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import {
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';

export type ReasonCode = Schemas['ReasonCodeResponse'];

export const {
  useListReasonCodesQuery,
  useCreateReasonCodeMutation,
  useUpdateReasonCodeMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listReasonCodes: build.query<Page<ReasonCode>, void>({
      queryFn: sendRequest(client =>
        client.GET('/reason-codes', {
          params: { query: { limit: MAX_PAGE_SIZE } },
        }),
      ),
      providesTags: ['ReasonCode'],
    }),
    createReasonCode: build.mutation<
      WriteResult<ReasonCode>,
      QueueableWrite & { body: Schemas['CreateReasonCodeRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/reason-codes', { body }),
      ),
      invalidatesTags: ['ReasonCode'],
    }),
    updateReasonCode: build.mutation<
      WriteResult<ReasonCode>,
      QueueableWrite & {
        reasonCodeId: string;
        body: Schemas['UpdateReasonCodeRequest'];
      }
    >({
      queryFn: sendOrQueueWrite((client, { reasonCodeId, body }) =>
        client.PATCH('/reason-codes/{reason_code_id}', {
          params: { path: { reason_code_id: reasonCodeId } },
          body,
        }),
      ),
      invalidatesTags: ['ReasonCode'],
    }),
  }),
});
