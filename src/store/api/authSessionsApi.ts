import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';

export type AuthSession = Schemas['AuthSessionResponse'];

export const {
  useListAuthSessionsInfiniteQuery,
  useRevokeAuthSessionMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listAuthSessions: build.infiniteQuery<Page<AuthSession>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/me/sessions', {
          params: { query: { cursor: pageParam } },
        }),
      ),
      providesTags: ['AuthSession'],
    }),
    revokeAuthSession: build.mutation<unknown, string>({
      queryFn: sendRequest((client, sessionId) =>
        client.POST('/me/sessions/{session_id}/revoke', {
          params: { path: { session_id: sessionId } },
        }),
      ),
      invalidatesTags: ['AuthSession'],
    }),
  }),
});
