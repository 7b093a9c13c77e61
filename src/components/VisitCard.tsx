import { useDateFormat } from '../hooks/useDateFormat';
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
  const { formatDate, formatTimeRange } = useDateFormat();
  const timeRange = formatTimeRange(visit.scheduledStart, visit.scheduledEnd);
  return (
    <PersonCard
      name={visit.patientName}
      detail={`${visit.caregiverName} · ${visit.serviceTypeName}`}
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
