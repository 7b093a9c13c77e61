import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';

export type Member = Schemas['MemberResponse'];

export const { useSearchMembersInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    searchMembers: build.infiniteQuery<
      Page<Member>,
      Schemas['SearchMembersRequest'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/members/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: ['Membership'],
    }),
  }),
});
