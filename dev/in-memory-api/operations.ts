/** Checks and applies a caregiver's operation with the rules that the app uses offline. */
import {
  applyPatientOperation,
  applyVisitOperation,
} from '../../src/domain/applyOperation';
import { isTaskComplete } from '../../src/domain/chartRules';
import { getClockInWindowState } from '../../src/domain/clockRules';
import {
  getEffectiveTime,
  type VisitOperation,
} from '../../src/domain/operations';
import type { Schemas, Visit } from '../../src/types/api';
import {
  getRecord,
  recordAuditEntry,
  type RequestContext,
  throwApiError,
  throwForbiddenError,
} from './context';
import { requireVisitStatus } from './routes/visits';

function checkChartComplete(visit: Visit, signers: Schemas['Signer'][]): void {
  if (!visit.tasks.every(isTaskComplete)) {
    throwApiError(422, 'tasks_incomplete', 'Tasks need a result or a note');
  }
  const signatures = visit.signatures.filter(
    ({ submissionNumber }) => submissionNumber > visit.submissionCount,
  );
  const missingSigners = signers.filter(
    signer => !signatures.some(signature => signature.signer === signer),
  );
  if (missingSigners.length > 0) {
    throwApiError(
      422,
      'signatures_missing',
      `Signatures are missing: signers=${missingSigners}`,
    );
  }
}

function checkClockEvent(visit: Visit, body: Schemas['EvvEventRequest']): void {
  if (body.lat == null && !body.locationMissingReason) {
    throwApiError(
      422,
      'validation_failed',
      'locationMissingReason is required without lat and lng',
    );
  }
  if (body.type === 'clock_out') {
    requireVisitStatus(visit, ['in_progress']);
    checkChartComplete(visit, ['patient', 'staff']);
    return;
  }
  requireVisitStatus(visit, ['scheduled']);
  const effectiveTime = getEffectiveTime(body);
  const windowState = getClockInWindowState(visit, Date.parse(effectiveTime));
  if (windowState !== 'open') {
    throwApiError(
      422,
      `clock_in_${windowState}`,
      `Clock-in is outside the visit's window: effectiveTime=${effectiveTime}`,
    );
  }
}

function checkOperation(visit: Visit, operation: VisitOperation): void {
  if (operation.kind === 'clock_event') {
    checkClockEvent(visit, operation.body);
  } else if (operation.kind === 'resubmission') {
    requireVisitStatus(visit, ['returned']);
    checkChartComplete(visit, ['staff']);
  } else {
    requireVisitStatus(visit, ['in_progress', 'returned']);
  }
}

function listAuditActions({
  kind,
  body,
}: VisitOperation): Schemas['AuditAction'][] {
  switch (kind) {
    case 'clock_event':
      return body.type === 'clock_in'
        ? ['clocked_in']
        : ['clocked_out', 'chart_submitted'];
    case 'task_result':
      return ['task_result_recorded'];
    case 'note':
      return ['note_created'];
    case 'note_retraction':
      return ['note_marked_in_error'];
    case 'signature':
      return ['signature_recorded'];
    case 'diagnosis':
    case 'medication':
      return [body.version ? `${kind}_updated` : `${kind}_created`];
    case 'resubmission':
      return ['chart_submitted'];
  }
}

function listLocationExceptions({ evvEvents }: Visit): Visit['evvExceptions'] {
  const codes: Schemas['EvvExceptionCode'][] = [];
  if (evvEvents.some(event => event.outsideGeofence)) {
    codes.push('outside_geofence');
  }
  if (evvEvents.some(event => event.lat === null)) {
    codes.push('location_missing');
  }
  return codes.map(code => ({ code, isAcknowledged: false }));
}

export function runOperation(
  context: RequestContext,
  operation: VisitOperation,
): Schemas['OperationResponse'] {
  const { tenant, user } = context;
  const visit = getRecord(tenant.visits, operation.visitId);
  const patient = getRecord(tenant.patients, visit.patientId);
  if (visit.caregiverUid !== user.uid) {
    throwForbiddenError(visit.id);
  }
  checkOperation(visit, operation);

  const { geofenceMeters } = tenant.organisation;
  Object.assign(
    visit,
    applyVisitOperation(visit, operation, { user, patient, geofenceMeters }),
  );
  Object.assign(patient, applyPatientOperation(patient, operation, user));
  visit.evvExceptions = listLocationExceptions(visit);
  listAuditActions(operation).forEach(action =>
    recordAuditEntry(context, action, 'Visit', visit.id),
  );

  if ('recordId' in operation) {
    getRecord(
      [...patient.diagnoses, ...patient.medications],
      operation.recordId,
    ).version += 1;
    return { ...visit, patient };
  }
  return visit;
}
