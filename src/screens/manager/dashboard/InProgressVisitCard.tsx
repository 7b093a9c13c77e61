import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { ExceptionChips } from '../../../components/evv/ExceptionChips';
import { useDistanceFormat } from '../../../components/evv/useDistanceFormat';
import { StatusChip } from '../../../components/StatusChip';
import type { DashboardVisit } from '../../../store/api/dashboardApi';
import { DashboardVisitCard } from './DashboardVisitCard';
import { DurationChip } from './DurationChip';

export function InProgressVisitCard({ visit }: { visit: DashboardVisit }) {
  const { t } = useTranslation('dashboard');
  const formatDistance = useDistanceFormat();
  const { actualStart, clockInDistanceM, evvExceptions } = visit;
  const isOutsideGeofence = evvExceptions.some(
    ({ code }) => code === 'outside_geofence',
  );
  return (
    <DashboardVisitCard
      visit={visit}
      flags={[
        actualStart && (
          <DurationChip
            key="elapsed"
            variant="elapsed"
            startTime={actualStart}
          />
        ),
        isOutsideGeofence && clockInDistanceM !== null && (
          <StatusChip
            key="distance"
            icon={MapPin}
            label={t('clockInDistance', {
              distance: formatDistance(clockInDistanceM),
            })}
          />
        ),
        <ExceptionChips key="exceptions" exceptions={evvExceptions} />,
      ]}
    />
  );
}
