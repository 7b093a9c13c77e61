import type { PayrollCheck, Timesheet } from '../../domain/timesheets';
import type { Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import {
  type Cursor,
  CURSOR_PAGINATION,
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';
import { buildListTags } from './tags';

const TIMESHEET_TAGS = [
  'Timesheet',
  'Organisation',
  ...buildListTags('Visit'),
] as const;

export const {
  useListTimesheetsInfiniteQuery,
  useGetTimesheetQuery,
  useCheckPayrollQuery,
  useConfirmTravelMutation,
  useConfirmAllTravelMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listTimesheets: build.infiniteQuery<
      Schemas['TimesheetPage'],
      string,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg: date, pageParam }) =>
        client.GET('/timesheets', {
          params: { query: { date, cursor: pageParam } },
        }),
      ),
      providesTags: TIMESHEET_TAGS,
    }),
    getTimesheet: build.query<Timesheet, { uid: string; date: string }>({
      queryFn: sendRequest((client, { uid, date }) =>
        client.GET('/timesheets/{uid}', {
          params: { path: { uid }, query: { date } },
        }),
      ),
      providesTags: [...TIMESHEET_TAGS, 'AgencyTask'],
    }),
    checkPayroll: build.query<
      PayrollCheck,
      { date: string; weekCount: number }
    >({
      queryFn: sendRequest((client, query) =>
        client.GET('/payroll/check', { params: { query } }),
      ),
      // The check reads every visit of the period, so the agency's clock events do not refetch it.
      providesTags: [
        'Timesheet',
        'Organisation',
        'ExportSettings',
        'AgencyTask',
      ],
    }),
    confirmTravel: build.mutation<
      WriteResult<unknown>,
      QueueableWrite & { uid: string; body: Schemas['ConfirmTravelRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { uid, body }) =>
        client.PUT('/timesheets/{uid}/travel', {
          params: { path: { uid } },
          body,
        }),
      ),
      invalidatesTags: ['Timesheet'],
    }),
    // Never queued: sent later, it would confirm travel that the manager has not seen.
    confirmAllTravel: build.mutation<
      unknown,
      Schemas['ConfirmAllTravelRequest']
    >({
      queryFn: sendRequest((client, body) =>
        client.POST('/travel-confirmations', { body }),
      ),
      invalidatesTags: ['Timesheet'],
    }),
  }),
});
