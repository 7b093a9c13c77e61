import type { Organisation, Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import {
  type Cursor,
  CURSOR_PAGINATION,
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';

export const {
  useListOrganisationsInfiniteQuery,
  useUpdateOrganisationMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listOrganisations: build.infiniteQuery<Page<Organisation>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/orgs', { params: { query: { cursor: pageParam } } }),
      ),
      providesTags: ['Organisation', 'Membership'],
    }),
    updateOrganisation: build.mutation<
      WriteResult<Organisation>,
      QueueableWrite & {
        orgId: string;
        body: Schemas['UpdateOrganisationRequest'];
      }
    >({
      queryFn: sendOrQueueWrite((client, { orgId, body }) =>
        client.PATCH('/orgs/{org_id}', {
          params: { path: { org_id: orgId } },
          body,
        }),
      ),
      invalidatesTags: ['Organisation', 'Timesheet'],
    }),
  }),
});
