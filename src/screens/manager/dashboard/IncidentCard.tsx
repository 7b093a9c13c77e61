import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { PersonCard } from '../../../components/PersonCard';
import { StatusChip } from '../../../components/StatusChip';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Incident } from '../../../store/api/dashboardApi';
import { CallCaregiverButton } from './CallCaregiverButton';

export function IncidentCard({ incident }: { incident: Incident }) {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const { formatDateTime } = useDateFormat();
  return (
    <PersonCard
      name={incident.patientName}
      detail={t('reportedBy', { name: incident.authorName })}
      chip={
        <StatusChip
          tone="error"
          icon={TriangleAlert}
          label={t(`common:noteTypes.${incident.type}`)}
        />
      }
      time={formatDateTime(incident.createdAt)}
      actionLabel={t('readReport')}
      onPress={() =>
        navigation.navigate('VisitOverview', { visitId: incident.visitId })
      }
    >
      {incident.authorPhone ? (
        <CallCaregiverButton
          variant="secondary"
          label={t('callReporter')}
          name={incident.authorName}
          phoneNumber={incident.authorPhone}
        />
      ) : null}
    </PersonCard>
  );
}
