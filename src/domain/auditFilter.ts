import type { Schemas } from '../types/api';
import type { operations } from '../types/api.generated';
import type { DateRange } from './dateRange';

export type AuditAction = Schemas['AuditAction'];

/** The selected filters, with the names that the screen shows for them. */
export interface AuditFilter {
  user?: { uid: string; displayName: string };
  action?: AuditAction;
  dateRange?: DateRange;
  patient?: { id: string; name: string };
}

export type AuditQuery = Omit<
  NonNullable<operations['list_audit_entries']['parameters']['query']>,
  'cursor' | 'limit'
>;

export function buildAuditQuery({
  user,
  action,
  dateRange,
  patient,
}: AuditFilter): AuditQuery {
  return { uid: user?.uid, action, patientId: patient?.id, ...dateRange };
}
