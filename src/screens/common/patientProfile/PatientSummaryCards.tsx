import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { ActionRow } from '../../../components/patients/ActionRow';
import { IdentityCard } from '../../../components/patients/IdentityCard';
import { Section } from '../../../components/Section';
import { StatusChip } from '../../../components/StatusChip';
import { getEmergencyPhone } from '../../../domain/emergencyContact';
import { useExternalApps } from '../../../hooks/useExternalApps';
import type { Patient } from '../../../types/api';

export function PatientSummaryCards({
  patient,
  isManager,
}: {
  patient: Patient;
  isManager: boolean;
}) {
  const { t } = useTranslation(['patients', 'common']);
  const { openDialer } = useExternalApps();
  const notRecorded = t('profile.notRecorded');
  const emergencyPhone = getEmergencyPhone(patient);
  const emergencyLines = [
    patient.emergencyContact,
    patient.emergencyContactPhone,
  ].filter(Boolean);
  const taskNames = patient.defaultTaskCodes.map(code =>
    t(`common:taskCodes.${code}`),
  );

  return (
    <>
      <IdentityCard
        person={patient}
        chip={
          <StatusChip
            label={t(`statuses.${patient.status}`)}
            tone={patient.status === 'active' ? 'success' : 'neutral'}
          />
        }
      >
        <ActionRow
          icon={Siren}
          label={t('fields.emergencyContact')}
          value={emergencyLines.join('\n') || notRecorded}
          action={
            emergencyPhone
              ? {
                  icon: Phone,
                  label: t('callEmergencyContact'),
                  onPress: () => openDialer(emergencyPhone),
                }
              : undefined
          }
        />
        {isManager && (
          <InfoRow
            icon={IdCard}
            label={t('fields.medicaidId')}
            value={patient.medicaidId ?? notRecorded}
          />
        )}
      </IdentityCard>
      <Section title={t('form.careSection')}>
        <Card>
          <InfoRow
            icon={TriangleAlert}
            label={t('fields.allergies')}
            value={patient.allergies ?? notRecorded}
            colour={patient.allergies ? 'error' : undefined}
          />
          <InfoRow
            icon={ClipboardList}
            label={t('fields.careSummary')}
            value={patient.careSummary ?? notRecorded}
          />
          <InfoRow
            icon={ListChecks}
            label={t('fields.defaultTasks')}
            value={taskNames.join(' · ') || notRecorded}
          />
        </Card>
      </Section>
    </>
  );
}
