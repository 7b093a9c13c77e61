import { MAX_PAGE_SIZE } from '../../domain/limits';
import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { sendRequest } from './queryFunctions';

export const { useListServiceTypesQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listServiceTypes: build.query<Page<Schemas['ServiceTypeResponse']>, void>({
      queryFn: sendRequest(client =>
        client.GET('/service-types', {
          params: { query: { limit: MAX_PAGE_SIZE } },
        }),
      ),
      providesTags: ['ServiceType'],
    }),
  }),
});
