/** Rules of the state export's screens. */
import type { Schemas } from '../types/api';
import type { RouteDestination } from '../types/routes';
import type { DateRange } from './dateRange';
import { addDays } from './time';

export const MAX_EXPORT_RANGE_DAYS = 92;

interface Fix {
  route: RouteDestination;
  needsAdmin: boolean;
}

export function isExportRangeTooLong({ from, to }: DateRange): boolean {
  return to >= addDays(from, MAX_EXPORT_RANGE_DAYS);
}

/** Returns the screen that clears `code` on the rejected record `recordId`. */
export function getRejectionFix(
  code: Schemas['RejectionCode'],
  recordId: string,
): Fix {
  switch (code) {
    case 'provider_id_missing':
    case 'default_payer_missing':
      return {
        route: { name: 'AgencyIdentifiers', params: undefined },
        needsAdmin: true,
      };
    case 'time_zone_unsupported':
      return {
        route: { name: 'OrganisationSettings', params: undefined },
        needsAdmin: true,
      };
    case 'state_code_missing':
      return {
        route: { name: 'ReasonCodeForm', params: { reasonCodeId: recordId } },
        needsAdmin: true,
      };
    case 'legal_name_missing':
    case 'legal_name_invalid':
    case 'state_id_missing':
      return {
        route: { name: 'WorkerProfile', params: { uid: recordId } },
        needsAdmin: true,
      };
    case 'medicaid_id_missing':
    case 'medicaid_id_shared':
    case 'payer_missing':
      return {
        route: { name: 'PatientCoverage', params: { patientId: recordId } },
        needsAdmin: true,
      };
    case 'patient_name_invalid':
    case 'address_too_long':
      return {
        route: { name: 'PatientForm', params: { patientId: recordId } },
        needsAdmin: false,
      };
    case 'clock_out_missing':
    case 'duration_invalid':
    case 'location_unexplained':
      return {
        route: { name: 'VisitVerification', params: { visitId: recordId } },
        needsAdmin: false,
      };
  }
}
