import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card, Divider } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { PersonRow } from '../../../components/PersonRow';
import { VisitSyncChip } from '../../../components/sync/VisitSyncChip';
import { VisitStatusChip } from '../../../components/VisitStatusChip';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import { useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import { AllergyNotice } from './AllergyNotice';
import { DirectionsButton } from './DirectionsButton';
import type { VisitProps } from './types';

/** Who the visit is for, when and where. */
export function VisitPatientCard({ visit, patient }: VisitProps) {
  const { t } = useTranslation(['charting', 'common']);
  const getServiceName = useServiceName();
  const navigation = useNavigation();
  const { formatDate, formatTimeRange } = useDateFormat();
  const uid = useAppSelector(selectUser)?.uid;
  const { patientId, scheduledStart, scheduledEnd } = visit;
  return (
    <Card>
      <PersonRow
        name={visit.patientName}
        detail={getServiceName(visit.serviceTypeName)}
        chip={<VisitStatusChip visit={visit} />}
      />
      {visit.status !== 'returned' && <VisitSyncChip visitId={visit.id} />}
      <Divider />
      <AllergyNotice patient={patient} />
      {!visit.actualStart && (
        <InfoRow
          icon={CalendarClock}
          label={formatDate(scheduledStart)}
          value={formatTimeRange(scheduledStart, scheduledEnd)}
        />
      )}
      {visit.caregiverUid !== uid && (
        <InfoRow
          icon={User}
          label={t('common:roles.caregiver')}
          value={visit.caregiverName}
        />
      )}
      {patient && (
        <InfoRow
          icon={MapPin}
          label={t('visit.address')}
          value={patient.address}
        />
      )}
      <ButtonRow>
        {patient && visit.status !== 'cancelled' && (
          <DirectionsButton address={patient.address} />
        )}
        <Button
          variant="secondary"
          icon={User}
          label={t('visit.profile')}
          accessibilityLabel={t('visit.patientProfile')}
          onPress={() => navigation.navigate('PatientProfile', { patientId })}
        />
      </ButtonRow>
    </Card>
  );
}
