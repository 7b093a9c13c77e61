import type { Page, Patient, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import {
  type Cursor,
  CURSOR_PAGINATION,
  type QueueableWrite,
  sendOrQueueWrite,
  sendRequest,
  type WriteResult,
} from './queryFunctions';

export type RecordWrite<Body> = QueueableWrite & {
  patientId: string;
  recordId: string;
  body: Body;
};

export const {
  useSaveDiagnosisMutation,
  useSaveMedicationMutation,
  useListClinicalRevisionsInfiniteQuery,
  useSearchDiagnosisCodesQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    saveDiagnosis: build.mutation<
      WriteResult<Patient>,
      RecordWrite<Schemas['DiagnosisRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { patientId, recordId, body }) =>
        client.PUT('/patients/{patient_id}/diagnoses/{diagnosis_id}', {
          params: { path: { patient_id: patientId, diagnosis_id: recordId } },
          body,
        }),
      ),
      invalidatesTags: ['Patient'],
    }),
    saveMedication: build.mutation<
      WriteResult<Patient>,
      RecordWrite<Schemas['MedicationRequest']>
    >({
      queryFn: sendOrQueueWrite((client, { patientId, recordId, body }) =>
        client.PUT('/patients/{patient_id}/medications/{medication_id}', {
          params: { path: { patient_id: patientId, medication_id: recordId } },
          body,
        }),
      ),
      invalidatesTags: ['Patient'],
    }),
    listClinicalRevisions: build.infiniteQuery<
      Page<Schemas['ClinicalRevisionResponse']>,
      string,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: sendRequest((client, { queryArg, pageParam }) =>
        client.GET('/patients/{patient_id}/clinical-revisions', {
          params: {
            path: { patient_id: queryArg },
            query: { cursor: pageParam },
          },
        }),
      ),
      providesTags: (_page, _error, patientId) => [
        { type: 'Patient', id: patientId },
      ],
    }),
    searchDiagnosisCodes: build.query<
      Page<Schemas['DiagnosisCodeResponse']>,
      string
    >({
      queryFn: sendRequest((client, query) =>
        client.POST('/diagnosis-codes/search', { body: { query } }),
      ),
    }),
  }),
});
