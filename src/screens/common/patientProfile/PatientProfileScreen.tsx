import { skipToken } from '@reduxjs/toolkit/query';
import FileClock from 'lucide-react-native/icons/file-clock';
import Pencil from 'lucide-react-native/icons/pencil';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { StaleAgendaNotice } from '../../../components/sync/StaleAgendaNotice';
import { useGetPatientQuery } from '../../../store/api/patientsApi';
import { useAppSelector } from '../../../store/hooks';
import { selectIsManager } from '../../../store/session/sessionSlice';
import { selectAgendaPatient } from '../../../store/sync/agendaSelectors';
import type { ScreenProps } from '../../../types/routes';
import { ClinicalSections } from './ClinicalSections';
import { HomeLocationNotice, HomeLocationSection } from './HomeLocationSection';
import { ManagePatientSection, PatientActionBar } from './ManagerActions';
import { PastVisitsSection } from './PastVisits';
import { PatientSummaryCards } from './PatientSummaryCards';

export function PatientProfileScreen({
  route,
  navigation,
}: ScreenProps<'PatientProfile'>) {
  const { patientId } = route.params;
  const { t } = useTranslation(['patients', 'clinical']);
  const isManager = useAppSelector(selectIsManager);
  const cachedPatient = useAppSelector(state =>
    selectAgendaPatient(state, patientId),
  );
  // Fixed at mount: a request for a patient who has just left the agenda could get a 403, which clears the cache.
  const [readsCacheOnly] = useState(!isManager && cachedPatient !== undefined);
  const query = useGetPatientQuery(readsCacheOnly ? skipToken : patientId);
  const patient = query.currentData ?? cachedPatient;

  if (!patient) {
    return (
      <Screen title={t('profile.title')}>
        {readsCacheOnly ? (
          <EmptyState
            icon={UserX}
            title={t('profile.removedTitle')}
            message={t('profile.removedMessage')}
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('profile.title')}
      subtitle={patient.name}
      onRefresh={readsCacheOnly ? undefined : query.refetch}
      headerAccessory={
        isManager && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('PatientForm', { patientId })}
          />
        )
      }
      actionBar={isManager && <PatientActionBar patient={patient} />}
    >
      {query.currentData ? (
        <QueryStatus query={query} />
      ) : (
        <StaleAgendaNotice />
      )}
      {isManager && <HomeLocationNotice patient={patient} />}
      <PatientSummaryCards patient={patient} isManager={isManager} />
      <ClinicalSections patient={patient} isEditable={isManager} />
      {patient.diagnoses.length + patient.medications.length > 0 && (
        <Card>
          <ListRow
            icon={FileClock}
            title={t('clinical:history.title')}
            detail={t('clinical:history.detail')}
            onPress={() =>
              navigation.navigate('ClinicalHistory', {
                patientId,
                name: patient.name,
              })
            }
          />
        </Card>
      )}
      <HomeLocationSection patient={patient} isEditable={isManager} />
      <PastVisitsSection patient={patient} />
      {isManager && <ManagePatientSection patient={patient} />}
    </Screen>
  );
}
