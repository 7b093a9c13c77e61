import { useDateFormat } from '../hooks/useDateFormat';
import { useServiceName } from '../hooks/useServiceName';
import type { VisitSummary } from '../types/api';
import { PersonCard, type PersonCardProps } from './PersonCard';
import { VisitStatusChip } from './VisitStatusChip';

interface VisitCardProps extends Pick<
  PersonCardProps,
  'onPress' | 'detail' | 'flags' | 'actionLabel' | 'children'
> {
  visit: VisitSummary;
  showsDate?: boolean;
}

/** By default, `detail` is the caregiver and the service. */
export function VisitCard({ visit, showsDate, ...cardProps }: VisitCardProps) {
  const getServiceName = useServiceName();
  const { formatDate, formatTimeRange } = useDateFormat();
  const timeRange = formatTimeRange(visit.scheduledStart, visit.scheduledEnd);
  return (
    <PersonCard
      name={visit.patientName}
      detail={`${visit.caregiverName} · ${getServiceName(visit.serviceTypeName)}`}
      chip={<VisitStatusChip visit={visit} />}
      time={
        showsDate
          ? `${formatDate(visit.scheduledStart)}, ${timeRange}`
          : timeRange
      }
      {...cardProps}
    />
  );
}
