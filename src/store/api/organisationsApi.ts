import type { Organisation, Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';

export const {
  useListOrganisationsInfiniteQuery,
  useCreateOrganisationMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listOrganisations: build.infiniteQuery<Page<Organisation>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/orgs', { params: { query: { cursor: pageParam } } }),
      ),
      providesTags: ['Organisation', 'Membership'],
    }),
    createOrganisation: build.mutation<
      Organisation,
      Schemas['CreateOrganisationRequest']
    >({
      queryFn: sendRequest((client, body) => client.POST('/orgs', { body })),
      invalidatesTags: ['Organisation'],
    }),
  }),
});
