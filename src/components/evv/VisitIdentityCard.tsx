import type { ReactNode } from 'react';
import { useServiceName } from '../../hooks/useServiceName';
import type { VisitSummary } from '../../types/api';
import { Card, Divider } from '../Card';
import { PersonRow } from '../PersonRow';
import { VisitStatusChip } from '../VisitStatusChip';
import { ExceptionChips } from './ExceptionChips';

interface VisitIdentityCardProps {
  visit: VisitSummary;
  showsExceptions?: boolean;
  /** Rows under a hairline. */
  children?: ReactNode;
}

export function VisitIdentityCard({
  visit,
  showsExceptions,
  children,
}: VisitIdentityCardProps) {
  const getServiceName = useServiceName();
  return (
    <Card>
      <PersonRow
        name={visit.patientName}
        detail={`${visit.caregiverName} · ${getServiceName(visit.serviceTypeName)}`}
        chip={<VisitStatusChip visit={visit} />}
      />
      {showsExceptions && <ExceptionChips exceptions={visit.evvExceptions} />}
      {children ? <Divider /> : null}
      {children}
    </Card>
  );
}
