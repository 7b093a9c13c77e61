import { MAX_PAGE_SIZE } from '../../domain/limits';
import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { sendRequest } from './queryFunctions';

export const { useListReasonCodesQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listReasonCodes: build.query<Page<Schemas['ReasonCodeResponse']>, void>({
      queryFn: sendRequest(client =>
        client.GET('/reason-codes', {
          params: { query: { limit: MAX_PAGE_SIZE } },
        }),
      ),
      providesTags: ['ReasonCode'],
    }),
  }),
});
