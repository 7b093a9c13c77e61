import type { DateRange } from '../../domain/dateRange';
import type { Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { sendRequest } from './queryFunctions';
import { buildListTags } from './tags';

export type ChartPdfSummary = Schemas['ChartPdfSummaryResponse'];

export const { useGetChartPdfSummaryQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    getChartPdfSummary: build.query<
      ChartPdfSummary,
      { patientId: string; range: DateRange }
    >({
      queryFn: sendRequest((client, { patientId, range }) =>
        client.GET('/patients/{patient_id}/chart-pdf/summary', {
          params: { path: { patient_id: patientId }, query: range },
        }),
      ),
      providesTags: buildListTags('Visit'),
    }),
  }),
});
