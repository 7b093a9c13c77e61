import type { Schemas, TaskCode } from '../types/api';
import { formatInstant } from './time';

export type VisitOperationContent = { visitId: string; patientId: string } & (
  | { kind: 'clock_event'; body: Schemas['EvvEventRequest'] }
  | {
      kind: 'task_result';
      taskCode: TaskCode;
      body: Schemas['TaskResultRequest'];
    }
  | { kind: 'note'; body: Schemas['NoteRequest'] }
  | {
      kind: 'note_retraction';
      noteId: string;
      body: Schemas['VisitOperationRequest'];
    }
  | { kind: 'signature'; body: Schemas['SignatureRequest'] }
  | {
      kind: 'diagnosis';
      recordId: string;
      body: Schemas['DiagnosisOperationRequest'];
    }
  | {
      kind: 'medication';
      recordId: string;
      body: Schemas['MedicationOperationRequest'];
    }
  | { kind: 'resubmission'; body: Schemas['VisitOperationRequest'] }
);

/** The time of the tap, which every caregiver operation carries. */
export type OperationTime = Omit<
  Schemas['VisitOperationRequest'],
  'visitVersion'
>;

export type OperationContent =
  | VisitOperationContent
  | { kind: 'task_completion'; taskId: string; body: OperationTime }
  | { kind: 'time_report'; body: Schemas['TimeReportRequest'] }
  /** A form that was sent at once and got no answer. */
  | { kind: 'form_submission'; method: string; path: string; body: unknown };

export interface OperationIdentity {
  /** Sent as `Idempotency-Key`. */
  id: string;
  orgId: string;
  /** What the sync screen calls its subject: a patient's name, a task's title or a form's description. */
  subject: string;
}

export interface QueuePosition {
  /** Orders a queue. The phone's clock cannot, because the user can change it. */
  sequence: number;
  createdAtMs: number;
}

/** One write, stored on the phone until the server acknowledges it. It is immutable. */
export type Operation = OperationContent & OperationIdentity & QueuePosition;

/** An entry of the photo upload queue. Its `id` is the photo's. */
export interface PhotoUpload extends OperationIdentity {
  kind: 'photo_upload';
  visitId: string;
}

export type VisitOperation = Operation & VisitOperationContent;

export function isVisitOperation(
  operation: Operation,
): operation is VisitOperation {
  return 'visitId' in operation;
}

export function getEffectiveTime({
  deviceTime,
  clockOffsetMs = 0,
}: OperationTime): string {
  return formatInstant(Date.parse(deviceTime) + clockOffsetMs);
}

/** Operations with the same group key are sent in sequence. Groups do not block each other. */
export function getGroupKey(operation: Operation): string {
  return isVisitOperation(operation) ? operation.visitId : operation.kind;
}

export function getOperationRoute(operation: Operation): {
  method: string;
  path: string;
} {
  if (operation.kind === 'form_submission') {
    return { method: operation.method, path: operation.path };
  }
  if (operation.kind === 'task_completion') {
    return { method: 'POST', path: `/tasks/${operation.taskId}/complete` };
  }
  if (operation.kind === 'time_report') {
    return { method: 'POST', path: '/time-reports' };
  }
  const visitPath = `/visits/${operation.visitId}`;
  switch (operation.kind) {
    case 'clock_event':
      return { method: 'POST', path: `${visitPath}/evv` };
    case 'task_result':
      return {
        method: 'PUT',
        path: `${visitPath}/tasks/${operation.taskCode}`,
      };
    case 'note':
      return { method: 'POST', path: `${visitPath}/notes` };
    case 'note_retraction':
      return {
        method: 'POST',
        path: `${visitPath}/notes/${operation.noteId}/entered-in-error`,
      };
    case 'signature':
      return { method: 'POST', path: `${visitPath}/signatures` };
    case 'diagnosis':
      return {
        method: 'PUT',
        path: `${visitPath}/diagnoses/${operation.recordId}`,
      };
    case 'medication':
      return {
        method: 'PUT',
        path: `${visitPath}/medications/${operation.recordId}`,
      };
    case 'resubmission':
      return { method: 'POST', path: `${visitPath}/resubmit` };
  }
}

/** Returns true if `other` is later than `operation` and replaces the same task result, diagnosis or medication. */
export function isSupersededBy(
  operation: Operation,
  other: Operation,
): boolean {
  if (!isVisitOperation(other) || other.sequence <= operation.sequence) {
    return false;
  }
  const { method, path } = getOperationRoute(other);
  return method === 'PUT' && path === getOperationRoute(operation).path;
}
