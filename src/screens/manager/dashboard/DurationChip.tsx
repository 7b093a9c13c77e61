import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import { MINUTE_MS } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../hooks/useDateFormat';

const VARIANTS = {
  elapsed: { icon: Timer, tone: 'info' },
  lateBy: { icon: AlarmClock, tone: 'warning' },
} as const;

interface DurationChipProps {
  variant: keyof typeof VARIANTS;
  startTime: string;
}

/** Shows the time since `startTime`, and keeps counting. */
export function DurationChip({ variant, startTime }: DurationChipProps) {
  const { t } = useTranslation('dashboard');
  const { formatDuration } = useDateFormat();
  const minuteCount = (useCurrentTime() - Date.parse(startTime)) / MINUTE_MS;
  return (
    <StatusChip
      {...VARIANTS[variant]}
      label={t(variant, { duration: formatDuration(minuteCount) })}
    />
  );
}
