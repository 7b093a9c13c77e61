import type { Page, Schemas } from '../../types/api';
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

export type Referral = Schemas['ReferralResponse'];

type ReferralWrite<Body> = QueueableWrite & { referralId: string; body: Body };

export const {
  useSearchReferralsInfiniteQuery,
  useGetReferralQuery,
  useCreateReferralMutation,
  useAcceptReferralMutation,
  useDeclineReferralMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    searchReferrals: build.infiniteQuery<
      Page<Schemas['ReferralSummaryResponse']>,
      Schemas['SearchReferralsRequest'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/referrals/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: buildListTags('Referral'),
    }),
    getReferral: build.query<Referral, string>({
      queryFn: sendRequest((client, referralId) =>
        client.GET('/referrals/{referral_id}', {
          params: { path: { referral_id: referralId } },
        }),
      ),
      providesTags: (_referral, _error, referralId) => [
        { type: 'Referral', id: referralId },
      ],
    }),
    createReferral: build.mutation<
      WriteResult<Referral>,
      QueueableWrite & { body: Schemas['CreateReferralRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/referrals', { body }),
      ),
      invalidatesTags: ['Referral'],
    }),
    acceptReferral: build.mutation<
      WriteResult<Referral>,
      ReferralWrite<Schemas['AcceptReferralRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { referralId, body }) =>
        client.POST('/referrals/{referral_id}/accept', {
          params: { path: { referral_id: referralId } },
          body,
        }),
      ),
      invalidatesTags: ['Referral', 'Patient'],
    }),
    declineReferral: build.mutation<
      WriteResult<Referral>,
      ReferralWrite<Schemas['DeclineReferralRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { referralId, body }) =>
        client.POST('/referrals/{referral_id}/decline', {
          params: { path: { referral_id: referralId } },
          body,
        }),
      ),
      invalidatesTags: ['Referral'],
    }),
  }),
});
