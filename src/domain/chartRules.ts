import type {
  Patient,
  Schemas,
  Signature,
  TaskItem,
  Visit,
} from '../types/api';
import { MINUTE_MS } from './time';

const PATIENT_SIGNATURE_LIFETIME_MS = 30 * MINUTE_MS;

/** A task is complete when it is done, or refused or not done with a note. */
export function isTaskComplete({
  result,
  note,
}: Pick<TaskItem, 'result' | 'note'>): boolean {
  return result === 'done' || (result !== 'pending' && Boolean(note?.trim()));
}

/** `missed` accepts a clock-in as `scheduled` does. */
export function isVisitUnstarted({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'scheduled' || status === 'missed';
}

export function isChartOpen({ status }: Pick<Visit, 'status'>): boolean {
  return status === 'in_progress' || status === 'returned';
}

/** Returns the comments on the latest submission. */
export function listCurrentComments(
  visit: Pick<Visit, 'qaComments' | 'submissionCount'>,
): Visit['qaComments'] {
  return visit.qaComments.filter(
    comment => comment.submissionNumber === visit.submissionCount,
  );
}

/** A manager's return always has a comment. Without one, the server returned the chart for an added task. */
export function isReturnedForAddedTask(
  visit: Pick<Visit, 'status' | 'qaComments' | 'submissionCount'>,
): boolean {
  return visit.status === 'returned' && listCurrentComments(visit).length === 0;
}

/** `signer` and `signedAt` identify a signature in a draft, in the queue and on the server. */
export function hasSignature(
  { signatures }: Pick<Visit, 'signatures'>,
  signer: Schemas['Signer'],
  signedAt: string,
): boolean {
  return signatures.some(
    signature =>
      signature.signer === signer &&
      Date.parse(signature.signedAt) === Date.parse(signedAt),
  );
}

/** Returns each signer's last signature, the patient's first. */
export function listLatestSignatures(signatures: Signature[]): Signature[] {
  return (['patient', 'staff'] as const).flatMap(signer =>
    signatures.filter(signature => signature.signer === signer).slice(-1),
  );
}

/**
 * Returns what `signer` signs for, as text that is equal before and after the pending operations reach the
 * server. The patient signs for the clock-in time and the tasks; staff sign for the whole chart.
 */
export function serialiseSignedContent(
  signer: Schemas['Signer'],
  visit: Pick<Visit, 'submissionCount' | 'actualStart' | 'tasks' | 'notes'>,
  patient: Pick<Patient, 'diagnoses' | 'medications'> | undefined,
): string {
  const patientContent = {
    submissionCount: visit.submissionCount,
    startMs: visit.actualStart && Date.parse(visit.actualStart),
    tasks: visit.tasks.map(task => [task.code, task.result, task.note]),
  };
  if (signer === 'patient') {
    return JSON.stringify(patientContent);
  }
  return JSON.stringify({
    ...patientContent,
    noteIds: visit.notes
      .filter(note => !note.isEnteredInError && !note.isConflict)
      .map(note => note.id)
      .sort(),
    diagnoses: patient?.diagnoses
      .filter(record => !record.isEnteredInError)
      .map(({ code, description, status }) => [code, description, status]),
    medications: patient?.medications
      .filter(record => !record.isEnteredInError)
      .map(({ name, dose, route, frequency, status }) =>
        [name, dose, route, frequency, status].join('\n'),
      ),
  });
}

/** The patient signs for a visit that ends at `signedAt`, so a much later clock-out needs a new signature. */
export function isPatientSignatureExpired(
  signedAt: string,
  nowMs: number,
): boolean {
  return nowMs - Date.parse(signedAt) > PATIENT_SIGNATURE_LIFETIME_MS;
}
