/**
 * Applies a pending operation to the server's last copy of a record. That copy can already include the
 * operation (its reply was lost), so applying it again must change nothing.
 */
import type {
  EvvEvent,
  Note,
  Patient,
  Signature,
  User,
  Visit,
} from '../types/api';
import { hasSignature } from './chartRules';
import { computeDistanceM } from './clockRules';
import { getEffectiveTime, type VisitOperation } from './operations';

export interface ChartingContext {
  user: Pick<User, 'uid' | 'displayName'>;
  patient: Pick<Patient, 'lat' | 'lng'> | undefined;
  geofenceMeters: number;
}

type OperationOfKind<Kind> = Extract<VisitOperation, { kind: Kind }>;

export function applyVisitOperation(
  visit: Visit,
  operation: VisitOperation,
  context: ChartingContext,
): Visit {
  switch (operation.kind) {
    case 'clock_event':
      return applyClockEvent(visit, buildEvvEvent(operation, context));
    case 'task_result': {
      const { result, note = null } = operation.body;
      return {
        ...visit,
        tasks: visit.tasks.map(task =>
          task.code === operation.taskCode ? { ...task, result, note } : task,
        ),
      };
    }
    case 'note':
      return visit.notes.some(note => note.id === operation.body.id)
        ? visit
        : {
            ...visit,
            notes: [...visit.notes, buildNote(operation, context.user)],
          };
    case 'note_retraction':
      return {
        ...visit,
        notes: visit.notes.map(note =>
          note.id === operation.noteId
            ? { ...note, isEnteredInError: true }
            : note,
        ),
      };
    case 'signature':
      return applySignature(visit, operation);
    case 'resubmission':
      return visit.status === 'returned'
        ? markSubmitted(visit, getEffectiveTime(operation.body))
        : visit;
    case 'diagnosis':
    case 'medication':
      return visit;
  }
}

export function applyPatientOperation(
  patient: Patient,
  operation: VisitOperation,
  user: ChartingContext['user'],
): Patient {
  if (operation.kind === 'diagnosis') {
    const { code, description, status = 'active' } = operation.body;
    const diagnosis = {
      ...buildClinicalRecord(operation, user),
      code,
      description,
      status,
    };
    return {
      ...patient,
      diagnoses: upsertRecord(patient.diagnoses, diagnosis),
    };
  }
  if (operation.kind === 'medication') {
    const { name, dose, route, frequency, status = 'active' } = operation.body;
    const medication = {
      ...buildClinicalRecord(operation, user),
      name,
      dose,
      route,
      frequency,
      status,
    };
    return {
      ...patient,
      medications: upsertRecord(patient.medications, medication),
    };
  }
  return patient;
}

function applyClockEvent(visit: Visit, event: EvvEvent): Visit {
  if (visit.evvEvents.some(({ type }) => type === event.type)) {
    return visit;
  }
  const evvEvents = [...visit.evvEvents, event];
  return event.type === 'clock_in'
    ? {
        ...visit,
        evvEvents,
        status: 'in_progress',
        actualStart: event.effectiveTime,
      }
    : markSubmitted(
        { ...visit, evvEvents, actualEnd: event.effectiveTime },
        event.effectiveTime,
      );
}

function markSubmitted(visit: Visit, submittedAt: string): Visit {
  return {
    ...visit,
    status: 'submitted',
    submissionCount: visit.submissionCount + 1,
    submittedAt,
  };
}

function applySignature(
  visit: Visit,
  { id, body }: OperationOfKind<'signature'>,
): Visit {
  const signature: Signature = {
    id,
    visitId: visit.id,
    submissionNumber: visit.submissionCount + 1,
    signer: body.signer,
    svgPath: body.svgPath ?? null,
    unableReason: body.unableReason ?? null,
    signedAt: getEffectiveTime(body),
  };
  return hasSignature(visit, signature.signer, signature.signedAt)
    ? visit
    : { ...visit, signatures: [...visit.signatures, signature] };
}

function buildEvvEvent(
  { id, visitId, body }: OperationOfKind<'clock_event'>,
  { user, patient, geofenceMeters }: ChartingContext,
): EvvEvent {
  const { lat = null, lng = null } = body;
  const distanceM =
    lat != null && lng != null && patient?.lat != null && patient.lng != null
      ? computeDistanceM({ lat, lng }, { lat: patient.lat, lng: patient.lng })
      : null;
  return {
    id,
    visitId,
    uid: user.uid,
    type: body.type,
    deviceTime: body.deviceTime,
    effectiveTime: getEffectiveTime(body),
    serverTime: getEffectiveTime(body),
    lat,
    lng,
    accuracyM: body.accuracyM ?? null,
    distanceM,
    geofenceMeters,
    outsideGeofence: distanceM !== null && distanceM > geofenceMeters,
    locationMissingReason: body.locationMissingReason ?? null,
    locationType: body.locationType ?? 'home',
    isMocked: body.isMocked ?? false,
  };
}

function buildNote(
  { visitId, patientId, body }: OperationOfKind<'note'>,
  user: ChartingContext['user'],
): Note {
  return {
    id: body.id,
    visitId,
    patientId,
    type: body.type,
    text: body.text,
    photoIds: body.photoIds ?? [],
    authorUid: user.uid,
    authorName: user.displayName,
    createdAt: getEffectiveTime(body),
    isConflict: false,
    isEnteredInError: false,
    refusedOperations: [],
  };
}

/** `version` stays the server's, so that a further edit still detects another user's change. */
function buildClinicalRecord(
  { recordId, patientId, body }: OperationOfKind<'diagnosis' | 'medication'>,
  user: ChartingContext['user'],
) {
  return {
    id: recordId,
    patientId,
    version: body.version ?? 0,
    isEnteredInError: body.isEnteredInError ?? false,
    updatedBy: user.uid,
    updatedByName: user.displayName,
    updatedAt: getEffectiveTime(body),
  };
}

function upsertRecord<Item extends { id: string }>(
  records: Item[],
  record: Item,
): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map(existing => (existing.id === record.id ? record : existing))
    : [...records, record];
}
