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

export const {
  useListPatientsInfiniteQuery,
  useGetPatientQuery,
  useCreatePatientMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listPatients: build.infiniteQuery<Page<PatientSummary>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { pageParam }) =>
        client.GET('/patients', { params: { query: { cursor: pageParam } } }),
      ),
      providesTags: ['Patient'],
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
  }),
});
