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

export type Membership = Schemas['MembershipResponse'];

interface MembershipWrite extends QueueableWrite {
  membershipId: string;
}

interface MembershipUpdate extends MembershipWrite {
  body: Schemas['UpdateMembershipRequest'];
  isOwnMembership: boolean;
}

export const {
  useSearchStaffInfiniteQuery,
  useGetMembershipQuery,
  useInviteStaffMutation,
  useResendInvitationMutation,
  useUpdateMembershipMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    searchStaff: build.infiniteQuery<
      Page<Membership>,
      Schemas['SearchStaffRequest'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/staff/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: ['Membership'],
    }),
    getMembership: build.query<Schemas['MembershipDetailResponse'], string>({
      queryFn: sendRequest((client, membershipId) =>
        client.GET('/staff/{membership_id}', {
          params: { path: { membership_id: membershipId } },
        }),
      ),
      providesTags: ['Membership', 'Visit', 'AgencyTask'],
    }),
    inviteStaff: build.mutation<
      WriteResult<Membership>,
      QueueableWrite & { body: Schemas['InviteStaffRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/staff', { body }),
      ),
      invalidatesTags: ['Membership'],
    }),
    resendInvitation: build.mutation<WriteResult<Membership>, MembershipWrite>({
      queryFn: sendOrQueueWrite((client, { membershipId }) =>
        client.POST('/staff/{membership_id}/resend-invitation', {
          params: { path: { membership_id: membershipId } },
        }),
      ),
      invalidatesTags: ['Membership'],
    }),
    updateMembership: build.mutation<WriteResult<Membership>, MembershipUpdate>(
      {
        queryFn: sendOrQueueWrite((client, { membershipId, body }) =>
          client.PATCH('/staff/{membership_id}', {
            params: { path: { membership_id: membershipId } },
            body,
          }),
        ),
        // After an admin gives up the role, refetching the staff would get 403.
        invalidatesTags: (_result, _error, { isOwnMembership }) =>
          isOwnMembership ? [] : ['Membership'],
      },
    ),
  }),
});
