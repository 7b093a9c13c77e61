import type { AuditAction } from './auditFilter';

export const AUDIT_CATEGORIES = [
  'accounts',
  'charts',
  'visits',
  'patients',
  'tasks',
  'staff',
  'settings',
  'exports',
] as const;

export type AuditCategory = (typeof AUDIT_CATEGORIES)[number];

/** In the order of the action filter. Null marks an action that is recorded without an organisation. */
const CATEGORIES_BY_ACTION: Record<AuditAction, AuditCategory | null> = {
  signed_in: 'accounts',
  sign_in_failed: 'accounts',
  sign_in_failures_reported: 'accounts',
  signed_out: 'accounts',
  session_refreshed: null,
  session_revoked: 'accounts',
  registration_requested: null,
  account_registered: 'accounts',
  password_reset_requested: 'accounts',
  password_reset: 'accounts',
  password_changed: 'accounts',
  profile_updated: 'accounts',
  notifications_read: 'accounts',
  clocked_in: 'charts',
  clocked_out: 'charts',
  task_result_recorded: 'charts',
  note_created: 'charts',
  note_marked_in_error: 'charts',
  signature_recorded: 'charts',
  photo_uploaded: 'charts',
  photo_viewed: 'charts',
  chart_viewed: 'charts',
  chart_submitted: 'charts',
  chart_approved: 'charts',
  chart_returned: 'charts',
  qa_comment_created: 'charts',
  operation_refused: 'charts',
  visit_created: 'visits',
  visit_updated: 'visits',
  visit_cancelled: 'visits',
  visit_missed: 'visits',
  visit_adjusted: 'visits',
  visit_series_created: 'visits',
  visit_series_updated: 'visits',
  visit_series_ended: 'visits',
  travel_confirmed: 'visits',
  patient_viewed: 'patients',
  patient_downloaded: 'patients',
  patient_created: 'patients',
  patient_updated: 'patients',
  patient_discharged: 'patients',
  patient_readmitted: 'patients',
  diagnosis_created: 'patients',
  diagnosis_updated: 'patients',
  medication_created: 'patients',
  medication_updated: 'patients',
  referral_created: 'patients',
  referral_viewed: 'patients',
  referral_accepted: 'patients',
  referral_declined: 'patients',
  agency_task_created: 'tasks',
  agency_task_updated: 'tasks',
  agency_task_completed: 'tasks',
  staff_invited: 'staff',
  invitation_resent: 'staff',
  invitation_withdrawn: 'staff',
  invitation_accepted: 'staff',
  staff_updated: 'staff',
  staff_deactivated: 'staff',
  staff_reactivated: 'staff',
  admin_granted: 'staff',
  organisation_created: 'settings',
  organisation_updated: 'settings',
  service_type_created: 'settings',
  service_type_updated: 'settings',
  reason_code_created: 'settings',
  reason_code_updated: 'settings',
  export_settings_updated: 'settings',
  chart_exported: 'exports',
  payroll_exported: 'exports',
  state_data_exported: 'exports',
  audit_log_exported: 'exports',
};

/** An action that a newer server has added gets the first category. */
export function getAuditCategory(action: AuditAction): AuditCategory {
  return CATEGORIES_BY_ACTION[action] ?? AUDIT_CATEGORIES[0];
}

export function listAuditActions(category: AuditCategory): AuditAction[] {
  const actions = Object.keys(CATEGORIES_BY_ACTION) as AuditAction[];
  return actions.filter(action => CATEGORIES_BY_ACTION[action] === category);
}
