import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useServiceName } from '../../hooks/useServiceName';
import type { Schemas } from '../../types/api';
import { Card } from '../Card';
import { InfoRow } from '../InfoRow';
import { Typography } from '../Typography';
import { ChangeRow } from './ChangeRow';
import { useReasonName } from './useReasonName';

type Adjustment = Schemas['VisitAdjustmentResponse'];

/** One card per adjustment, oldest first. */
export function AdjustmentList({ adjustments }: { adjustments: Adjustment[] }) {
  return adjustments.map(adjustment => (
    <AdjustmentCard key={adjustment.id} adjustment={adjustment} />
  ));
}

function AdjustmentCard({ adjustment }: { adjustment: Adjustment }) {
  const { t } = useTranslation('exceptions');
  const getServiceName = useServiceName();
  const { formatDateTime } = useDateFormat();
  const getReasonName = useReasonName();
  const { previousStart, previousEnd, newStart, newEnd } = adjustment;
  const changes = [
    {
      label: t('times.start'),
      isChanged: previousStart !== newStart,
      previousValue: previousStart && formatDateTime(previousStart),
      value: newStart && formatDateTime(newStart),
    },
    {
      label: t('times.end'),
      isChanged: previousEnd !== newEnd,
      previousValue: previousEnd && formatDateTime(previousEnd),
      value: newEnd && formatDateTime(newEnd),
    },
    {
      label: t('times.service'),
      isChanged:
        adjustment.previousServiceTypeName !== adjustment.newServiceTypeName,
      previousValue: getServiceName(adjustment.previousServiceTypeName),
      value: getServiceName(adjustment.newServiceTypeName),
    },
  ].filter(({ isChanged }) => isChanged);

  return (
    <Card>
      <View>
        <Typography variant="heading">
          {t(`adjustment.kinds.${adjustment.kind}`)}
        </Typography>
        <Typography variant="caption">
          {t('adjustment.attestedBy', {
            name: adjustment.authorName,
            time: formatDateTime(adjustment.createdAt),
          })}
        </Typography>
      </View>
      {changes.map(({ label, value, previousValue }) => (
        <ChangeRow
          key={label}
          label={label}
          value={value}
          previousValue={previousValue}
        />
      ))}
      {adjustment.acknowledgedExceptionCodes.length > 0 && (
        <InfoRow
          label={t('adjustment.acknowledgedFlags')}
          value={adjustment.acknowledgedExceptionCodes
            .map(code => t(`codes.${code}`))
            .join(', ')}
        />
      )}
      <InfoRow
        label={t('adjustment.reason', {
          name: getReasonName({
            name: adjustment.reasonName,
            defaultKey: adjustment.reasonDefaultKey,
          }),
        })}
        value={adjustment.memo}
      />
    </Card>
  );
}
