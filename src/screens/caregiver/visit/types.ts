import type { Patient, Visit } from '../../../types/api';

export interface VisitProps {
  visit: Visit;
  /** Undefined until the patient has loaded. */
  patient: Patient | undefined;
}
