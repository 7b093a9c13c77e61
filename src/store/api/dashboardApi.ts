import type { Page, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { type Cursor, CURSOR_PAGINATION, sendRequest } from './queryFunctions';
import { buildDashboardTags, buildListTags } from './tags';

export type Dashboard = Schemas['DashboardResponse'];
export type DashboardVisit = Schemas['DashboardVisitResponse'];
export type Incident = Schemas['IncidentResponse'];

export const {
  useGetDashboardQuery,
  useListDashboardVisitsInfiniteQuery,
  useListIncidentsInfiniteQuery,
  useGetVerificationRateQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query<Dashboard, void>({
      queryFn: sendRequest(client => client.GET('/dashboard')),
      providesTags: buildDashboardTags(
        'AgencyTask',
        'Membership',
        'Patient',
        'Referral',
        'Visit',
      ),
    }),
    listDashboardVisits: build.infiniteQuery<
      Page<DashboardVisit>,
      Schemas['DashboardVisitState'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.GET('/dashboard/visits', {
          params: { query: { state: queryArg, cursor: pageParam } },
        }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    listIncidents: build.infiniteQuery<Page<Incident>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/dashboard/incidents', {
          params: { query: { cursor: pageParam } },
        }),
      ),
      providesTags: buildListTags('Visit'),
    }),
    getVerificationRate: build.query<Schemas['VerificationRateResponse'], void>(
      {
        queryFn: sendRequest(client =>
          client.GET('/dashboard/verification-rate'),
        ),
        // It reads a month of visits, so only this user's own edits invalidate it, and no live event.
        providesTags: [{ type: 'Visit', id: 'VERIFICATION_RATE' }],
      },
    ),
  }),
});
