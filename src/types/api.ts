import type { components } from './api.generated';

/** The server's request and response bodies, by their OpenAPI name. */
export type Schemas = components['schemas'];

export type Agenda = Schemas['AgendaResponse'];
export type AgencyTask = Schemas['AgencyTaskResponse'];
export type Diagnosis = Schemas['DiagnosisResponse'];
export type EvvEvent = Schemas['EvvEventResponse'];
export type Medication = Schemas['MedicationResponse'];
export type Note = Schemas['NoteResponse'];
export type Organisation = Schemas['OrganisationResponse'];
export type Patient = Schemas['PatientResponse'];
export type PatientSummary = Schemas['PatientSummaryResponse'];
export type Role = Schemas['Role'];
export type Signature = Schemas['SignatureResponse'];
export type TaskCode = Schemas['TaskCode'];
export type TaskItem = Schemas['TaskItem'];
export type User = Schemas['UserResponse'];
export type Visit = Schemas['VisitResponse'];
export type VisitStatus = Schemas['VisitStatus'];
export type VisitSummary = Schemas['VisitSummaryResponse'];

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
