import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useServices } from '../../../services/ServicesContext';
import {
  useDischargePatientMutation,
  useReadmitPatientMutation,
} from '../../../store/api/patientsApi';
import type { Patient } from '../../../types/api';

export function PatientActionBar({ patient }: { patient: Patient }) {
  const { id: patientId, name } = patient;
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const showWriteResult = useWriteFeedback();
  const [readmitPatient] = useReadmitPatientMutation();
  const [submitReadmission, isReadmitting] = useAsyncAction(async () => {
    const description = t('readmit.description', { name });
    showWriteResult(
      await readmitPatient({ patientId, description }).unwrap(),
      t('readmit.saved'),
    );
  });

  return patient.status === 'active' ? (
    <Button
      icon={CalendarPlus}
      label={t('profile.scheduleVisit')}
      onPress={() => navigation.navigate('VisitForm', { patientId })}
    />
  ) : (
    <Button
      label={t('readmit.action')}
      isLoading={isReadmitting}
      onPress={submitReadmission}
    />
  );
}

export function ManagePatientSection({ patient }: { patient: Patient }) {
  const { t } = useTranslation('patients');
  const navigation = useNavigation();
  const isActive = patient.status === 'active';
  return (
    <Section title={t('profile.manage')}>
      <Card>
        <ListRow
          icon={FileDown}
          title={t('profile.exportCharts')}
          onPress={() =>
            navigation.navigate('ChartExport', { patientId: patient.id })
          }
        />
        {isActive && (
          <>
            <Divider />
            <ListRow
              icon={CalendarX}
              title={t('profile.cancelVisits')}
              detail={t('profile.cancelVisitsDetail')}
              onPress={() =>
                navigation.navigate('BulkVisitChange', {
                  patientId: patient.id,
                  name: patient.name,
                })
              }
            />
          </>
        )}
      </Card>
      {isActive && (
        <DischargeButton patientId={patient.id} name={patient.name} />
      )}
    </Section>
  );
}

function DischargeButton({
  patientId,
  name,
}: {
  patientId: string;
  name: string;
}) {
  const { t } = useTranslation(['patients', 'common']);
  const { dialogs } = useServices();
  const showWriteResult = useWriteFeedback();
  const [dischargePatient] = useDischargePatientMutation();
  const [confirmDischarge, isDischarging] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('discharge.title', { name }),
      message: t('discharge.message'),
      confirmLabel: t('discharge.confirm'),
      cancelLabel: t('common:actions.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const description = t('discharge.description', { name });
      showWriteResult(
        await dischargePatient({ patientId, description }).unwrap(),
        t('discharge.saved'),
      );
    }
  });
  return (
    <Button
      variant="destructive"
      label={t('discharge.action')}
      isLoading={isDischarging}
      onPress={confirmDischarge}
    />
  );
}
