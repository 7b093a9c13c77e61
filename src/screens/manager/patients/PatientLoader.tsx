import type { ReactElement } from 'react';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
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
  return query.currentData ? (
    children(query.currentData)
  ) : (
    <Screen title={title}>
      <QueryStatus query={query} />
    </Screen>
  );
}
