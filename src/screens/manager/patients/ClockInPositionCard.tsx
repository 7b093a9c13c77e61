import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useDistanceFormat } from '../../../components/evv/useDistanceFormat';
import { PersonRow } from '../../../components/PersonRow';
import { computeDistanceM } from '../../../domain/clockRules';
import { useDateFormat } from '../../../hooks/useDateFormat';
import type { Coordinates } from '../../../services/types';
import type { Schemas } from '../../../types/api';

interface ClockInPositionCardProps {
  position: Schemas['ClockInPositionResponse'];
  home: Coordinates | null;
  isDisabled: boolean;
  onAdopt(): void;
}

export function ClockInPositionCard({
  position,
  home,
  isDisabled,
  onAdopt,
}: ClockInPositionCardProps) {
  const { t } = useTranslation('patients');
  const { formatDateTime } = useDateFormat();
  const formatDistance = useDistanceFormat();
  const detailLines = [
    formatDateTime(position.effectiveTime),
    position.accuracyM !== null &&
      t('homeLocation.accuracy', {
        distance: formatDistance(position.accuracyM),
      }),
    home &&
      t('homeLocation.distance', {
        distance: formatDistance(computeDistanceM(home, position)),
      }),
  ];
  return (
    <Card>
      <PersonRow
        name={position.caregiverName}
        detail={detailLines.filter(Boolean).join('\n')}
      />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('homeLocation.adopt')}
        isDisabled={isDisabled}
        onPress={onAdopt}
      />
    </Card>
  );
}
