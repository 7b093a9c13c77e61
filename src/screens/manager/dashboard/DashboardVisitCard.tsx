import { useNavigation } from '@react-navigation/native';
import {
  PersonCard,
  type PersonCardProps,
} from '../../../components/PersonCard';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { DashboardVisit } from '../../../store/api/dashboardApi';

interface DashboardVisitCardProps extends Pick<
  PersonCardProps,
  'flags' | 'children'
> {
  visit: DashboardVisit;
}

export function DashboardVisitCard({
  visit,
  ...cardProps
}: DashboardVisitCardProps) {
  const navigation = useNavigation();
  const { formatTimeRange } = useDateFormat();
  return (
    <PersonCard
      name={visit.patientName}
      detail={visit.caregiverName}
      time={formatTimeRange(visit.scheduledStart, visit.scheduledEnd)}
      onPress={() =>
        navigation.navigate('VisitOverview', { visitId: visit.id })
      }
      {...cardProps}
    />
  );
}
