import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { Visit } from '../../types/api';
import { Divider } from '../Card';
import { ClockTimes } from '../chart/ClockTimes';
import { InfoRow } from '../InfoRow';

/** The times that are paid, and the original clock times where an adjustment differs from them. */
export function VerifiedTimes({ visit }: { visit: Visit }) {
  const { t } = useTranslation('exceptions');
  const { formatDateTime } = useDateFormat();
  const adjustedEvents = visit.evvEvents.filter(
    ({ type, effectiveTime }) =>
      effectiveTime !==
      (type === 'clock_in' ? visit.actualStart : visit.actualEnd),
  );
  return (
    <ClockTimes visit={visit}>
      {adjustedEvents.length > 0 && <Divider />}
      {adjustedEvents.map(({ type, effectiveTime }) => (
        <InfoRow
          key={type}
          icon={Smartphone}
          colour="secondaryText"
          label={t(`times.original.${type}`)}
          value={formatDateTime(effectiveTime)}
        />
      ))}
    </ClockTimes>
  );
}
