import type { ReactElement } from 'react';
import { QueryScreen } from '../../../components/QueryScreen';
import { useGetPatientQuery } from '../../../store/api/patientsApi';
import type { Patient } from '../../../types/api';

interface PatientLoaderProps {
  patientId: string;
  title: string;
  children(patient: Patient): ReactElement;
}

/** Shows the loading and error states under `title` until it can render a form's screen with the patient. */
export function PatientLoader({
  patientId,
  title,
  children,
}: PatientLoaderProps) {
  const query = useGetPatientQuery(patientId);
  return (
    <QueryScreen query={query} title={title}>
      {children}
    </QueryScreen>
  );
}
