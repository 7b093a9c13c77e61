import type { Page, Schemas } from '../../types/api';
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

export type ExportSettings = Schemas['ExportSettingsResponse'];
export type WorkerProfile = Schemas['WorkerProfileResponse'];
export type PatientCoverage = Schemas['PatientCoverageResponse'];
export type PatientCoverageSummary = Schemas['PatientCoverageSummaryResponse'];
type RecordFilter = Schemas['SearchExportRecordsRequest'];

export const {
  useGetExportSettingsQuery,
  useUpdateExportSettingsMutation,
  useSearchWorkerProfilesInfiniteQuery,
  useGetWorkerProfileQuery,
  useUpdateWorkerProfileMutation,
  useSearchPatientCoveragesInfiniteQuery,
  useGetPatientCoverageQuery,
  useUpdatePatientCoverageMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    getExportSettings: build.query<ExportSettings, void>({
      queryFn: sendRequest(client => client.GET('/export-settings')),
      providesTags: ['ExportSettings'],
    }),
    updateExportSettings: build.mutation<
      WriteResult<ExportSettings>,
      QueueableWrite & { body: Schemas['UpdateExportSettingsRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.PATCH('/export-settings', { body }),
      ),
      invalidatesTags: ['ExportSettings'],
    }),
    searchWorkerProfiles: build.infiniteQuery<
      Page<WorkerProfile>,
      RecordFilter,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/worker-profiles/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: ['ExportSettings', 'Membership'],
    }),
    getWorkerProfile: build.query<WorkerProfile, string>({
      queryFn: sendRequest((client, uid) =>
        client.GET('/worker-profiles/{uid}', { params: { path: { uid } } }),
      ),
      providesTags: ['ExportSettings'],
    }),
    updateWorkerProfile: build.mutation<
      WriteResult<WorkerProfile>,
      QueueableWrite & {
        uid: string;
        body: Schemas['UpdateWorkerProfileRequest'];
      }
    >({
      queryFn: sendOrQueueWrite((client, { uid, body }) =>
        client.PATCH('/worker-profiles/{uid}', {
          params: { path: { uid } },
          body,
        }),
      ),
      invalidatesTags: ['ExportSettings'],
    }),
    searchPatientCoverages: build.infiniteQuery<
      Page<PatientCoverageSummary>,
      RecordFilter,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/patient-coverages/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: ['ExportSettings', ...buildListTags('Patient')],
    }),
    getPatientCoverage: build.query<PatientCoverage, string>({
      queryFn: sendRequest((client, patientId) =>
        client.GET('/patient-coverages/{patient_id}', {
          params: { path: { patient_id: patientId } },
        }),
      ),
      providesTags: (_coverage, _error, id) => [{ type: 'Patient', id }],
    }),
    updatePatientCoverage: build.mutation<
      WriteResult<PatientCoverage>,
      QueueableWrite & {
        patientId: string;
        body: Schemas['UpdatePatientCoverageRequest'];
      }
    >({
      queryFn: sendOrQueueWrite((client, { patientId, body }) =>
        client.PATCH('/patient-coverages/{patient_id}', {
          params: { path: { patient_id: patientId } },
          body,
        }),
      ),
      invalidatesTags: ['Patient'],
    }),
  }),
});
