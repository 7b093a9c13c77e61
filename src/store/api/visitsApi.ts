import type { Visit } from '../../types/api';
import { baseApi } from './baseApi';
import { sendRequest } from './queryFunctions';

export const { useGetVisitQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getVisit: build.query<Visit, string>({
      queryFn: sendRequest((client, visitId) =>
        client.GET('/visits/{visit_id}', {
          params: { path: { visit_id: visitId } },
        }),
      ),
      providesTags: (_visit, _error, visitId) => [
        { type: 'Visit', id: visitId },
      ],
    }),
  }),
});
