import { getEffectiveTime, type VisitOperation } from './operations';

/** What the phone remembers about a visit's refused operations, until the caregiver dismisses it. */
export interface SyncConflict {
  orgId: string;
  visitId: string;
  patientId: string;
  patientName: string;
  /** The version that the refused operations carried. An end time is recorded against the same one. */
  visitVersion: number;
  /** Why the clock-in was refused, which explains every later refusal; otherwise the latest cause. */
  errorCode: string;
  /** The effective times of a refused clock-in and clock-out. */
  clockInTime: string | null;
  clockOutTime: string | null;
}

export function addRefusedOperation(
  conflict: SyncConflict | undefined,
  operation: VisitOperation,
  errorCode: string,
): SyncConflict {
  const current = {
    orgId: operation.orgId,
    visitId: operation.visitId,
    patientId: operation.patientId,
    patientName: operation.subject,
    visitVersion: operation.body.visitVersion,
    clockInTime: null,
    clockOutTime: null,
    ...conflict,
    errorCode: conflict?.clockInTime ? conflict.errorCode : errorCode,
  };
  if (operation.kind !== 'clock_event') {
    return current;
  }
  const effectiveTime = getEffectiveTime(operation.body);
  return operation.body.type === 'clock_in'
    ? { ...current, clockInTime: effectiveTime }
    : { ...current, clockOutTime: effectiveTime };
}

/** Returns true if the caregiver can still record the end time of a refused clock-in. */
export function isEndTimeMissing(conflict: SyncConflict): boolean {
  return conflict.clockInTime !== null && conflict.clockOutTime === null;
}
