import type { AuditQuery } from '../../domain/auditFilter';
import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';

export type AuditEntry = Schemas['AuditEntryResponse'];

export const { useListAuditEntriesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listAuditEntries: build.infiniteQuery<Page<AuditEntry>, AuditQuery, Cursor>(
      {
        infiniteQueryOptions: CURSOR_PAGINATION,
        queryFn: sendRequest((client, { queryArg, pageParam }) =>
          client.GET('/audit', {
            params: { query: { ...queryArg, cursor: pageParam } },
          }),
        ),
        providesTags: ['AuditEntry'],
      },
    ),
  }),
});
