import type { Page, Patient, PatientSummary, Schemas } from '../../types/api';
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

const CLOCK_IN_POSITION_COUNT = 3;

type PatientWrite = QueueableWrite & { patientId: string };

export const {
  useSearchPatientsInfiniteQuery,
  useGetPatientQuery,
  useCreatePatientMutation,
  useUpdatePatientMutation,
  useDischargePatientMutation,
  useReadmitPatientMutation,
  useListClockInPositionsQuery,
  useAdoptClockInPositionMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    searchPatients: build.infiniteQuery<
      Page<PatientSummary>,
      Schemas['SearchPatientsRequest'],
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.POST('/patients/search', {
          params: { query: { cursor: pageParam } },
          body: queryArg,
        }),
      ),
      providesTags: buildListTags('Patient'),
    }),
    getPatient: build.query<Patient, string>({
      queryFn: sendRequest((client, patientId) =>
        client.GET('/patients/{patient_id}', {
          params: { path: { patient_id: patientId } },
        }),
      ),
      providesTags: (_patient, _error, patientId) => [
        { type: 'Patient', id: patientId },
      ],
    }),
    createPatient: build.mutation<
      WriteResult<Patient>,
      QueueableWrite & { body: Schemas['CreatePatientRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { body }) =>
        client.POST('/patients', { body }),
      ),
      invalidatesTags: ['Patient'],
    }),
    updatePatient: build.mutation<
      WriteResult<Patient>,
      PatientWrite & { body: Schemas['UpdatePatientRequest'] }
    >({
      queryFn: sendOrQueueWrite((client, { patientId, body }) =>
        client.PATCH('/patients/{patient_id}', {
          params: { path: { patient_id: patientId } },
          body,
        }),
      ),
      invalidatesTags: ['Patient', 'Visit'],
    }),
    dischargePatient: build.mutation<WriteResult<Patient>, PatientWrite>({
      queryFn: sendOrQueueWrite((client, { patientId }) =>
        client.POST('/patients/{patient_id}/discharge', {
          params: { path: { patient_id: patientId } },
        }),
      ),
      invalidatesTags: ['Patient', 'Visit'],
    }),
    readmitPatient: build.mutation<WriteResult<Patient>, PatientWrite>({
      queryFn: sendOrQueueWrite((client, { patientId }) =>
        client.POST('/patients/{patient_id}/readmit', {
          params: { path: { patient_id: patientId } },
        }),
      ),
      invalidatesTags: ['Patient'],
    }),
    listClockInPositions: build.query<
      Page<Schemas['ClockInPositionResponse']>,
      string
    >({
      queryFn: sendRequest((client, patientId) =>
        client.GET('/patients/{patient_id}/clock-in-positions', {
          params: {
            path: { patient_id: patientId },
            query: { limit: CLOCK_IN_POSITION_COUNT },
          },
        }),
      ),
    }),
    adoptClockInPosition: build.mutation<
      WriteResult<Patient>,
      PatientWrite & { visitId: string }
    >({
      queryFn: sendOrQueueWrite((client, { patientId, visitId }) =>
        client.POST('/patients/{patient_id}/adopt-clock-in-position', {
          params: { path: { patient_id: patientId } },
          body: { visitId },
        }),
      ),
      invalidatesTags: ['Patient', 'Visit'],
    }),
  }),
});
