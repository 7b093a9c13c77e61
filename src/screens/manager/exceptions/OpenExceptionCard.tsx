import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { InfoRow } from '../../../components/InfoRow';
import { ListRow } from '../../../components/ListRow';
import {
  type ExceptionCode,
  listExceptionActions,
} from '../../../domain/exceptionActions';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { VisitVerification } from '../../../store/api/adjustmentsApi';
import { ExceptionActionButton } from './ExceptionActionButton';
import { ExceptionSummary } from './ExceptionSummary';

interface OpenExceptionCardProps {
  verification: VisitVerification;
  code: ExceptionCode;
}

export function OpenExceptionCard({
  verification: { visit, overlappingVisits },
  code,
}: OpenExceptionCardProps) {
  const { t } = useTranslation('exceptions');
  const navigation = useNavigation();
  const { formatDateTime, formatTimeRange } = useDateFormat();
  return (
    <Card>
      <ExceptionSummary code={code} />
      {code === 'overlapping_visit' &&
        overlappingVisits.map(({ id, patientName, actualStart, actualEnd }) => (
          <ListRow
            key={id}
            title={patientName}
            detail={
              actualStart && actualEnd
                ? formatTimeRange(actualStart, actualEnd)
                : undefined
            }
            onPress={() =>
              navigation.dispatch(
                StackActions.push('VisitVerification', { visitId: id }),
              )
            }
          />
        ))}
      {code === 'clock_skew' &&
        visit.evvEvents.map(({ type, deviceTime, serverTime }) => (
          <InfoRow
            key={type}
            label={t(`eventTypes.${type}`)}
            value={t('verification.clockReadings', {
              deviceTime: formatDateTime(deviceTime),
              serverTime: formatDateTime(serverTime),
            })}
          />
        ))}
      {listExceptionActions(visit, code).map((action, index) => (
        <ExceptionActionButton
          key={action}
          visit={visit}
          code={code}
          action={action}
          variant={index === 0 ? 'secondary' : 'link'}
        />
      ))}
    </Card>
  );
}
