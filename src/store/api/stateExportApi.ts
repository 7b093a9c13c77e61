import type { Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';

export const { useCheckStateExportInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    checkStateExport: build.infiniteQuery<
      Schemas['StateExportCheckResponse'],
      Schemas['CheckStateExportRequest'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/state-exports/check', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      // With these ids, the user's own edits repeat the check, and each caregiver's live event does not.
      providesTags: [
        'ExportSettings',
        'Organisation',
        'ReasonCode',
        { type: 'Patient', id: 'STATE_EXPORT' },
        { type: 'Visit', id: 'STATE_EXPORT' },
      ],
    }),
  }),
});
