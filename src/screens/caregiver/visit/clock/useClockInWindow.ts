import { useTranslation } from 'react-i18next';
import {
  EARLY_CLOCK_IN_LIMIT_MS,
  getClockInWindowState,
} from '../../../../domain/clockRules';
import { getLocalDate } from '../../../../domain/time';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../../hooks/useDateFormat';
import type { Visit } from '../../../../types/api';

/** Returns the state of the visit's clock-in window, and a sentence that says when it opens. */
export function useClockInWindow(visit: Visit) {
  const { t } = useTranslation('charting');
  const { formatDate, formatTime, timeZone } = useDateFormat();
  const nowMs = useCurrentTime();
  const opensAtMs = Date.parse(visit.scheduledStart) - EARLY_CLOCK_IN_LIMIT_MS;
  const time = formatTime(opensAtMs);
  return {
    windowState: getClockInWindowState(visit, nowMs),
    opensAtMessage:
      getLocalDate(opensAtMs, timeZone) === getLocalDate(nowMs, timeZone)
        ? t('clock.opensAt', { time })
        : t('clock.opensOn', { date: formatDate(opensAtMs), time }),
  };
}
