import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../domain/time';
import { useDateFormat } from '../../hooks/useDateFormat';
import type { VisitSummary } from '../../types/api';
import { Card } from '../Card';
import { InfoRow } from '../InfoRow';

interface ClockTimesProps {
  visit: Pick<
    VisitSummary,
    'scheduledStart' | 'scheduledEnd' | 'actualStart' | 'actualEnd'
  >;
  /** Further rows, inside the card. */
  children?: ReactNode;
}

/** A read-only card with a visit's scheduled and actual times. */
export function ClockTimes({ visit, children }: ClockTimesProps) {
  const { t } = useTranslation('charting');
  const { formatDate, formatDateTime, formatDuration, formatTimeRange } =
    useDateFormat();
  const { scheduledStart, scheduledEnd, actualStart, actualEnd } = visit;
  const formatClockTime = (instant: string | null) =>
    instant ? formatDateTime(instant) : t('times.notRecorded');
  return (
    <Card>
      <InfoRow
        icon={CalendarClock}
        label={t('times.scheduled')}
        value={`${formatDate(scheduledStart)}, ${formatTimeRange(scheduledStart, scheduledEnd)}`}
      />
      <InfoRow
        icon={LogIn}
        label={t('times.clockedIn')}
        value={formatClockTime(actualStart)}
      />
      <InfoRow
        icon={LogOut}
        label={t('times.clockedOut')}
        value={formatClockTime(actualEnd)}
      />
      {actualStart && actualEnd ? (
        <InfoRow
          icon={Timer}
          label={t('times.duration')}
          value={formatDuration(
            (Date.parse(actualEnd) - Date.parse(actualStart)) / MINUTE_MS,
          )}
        />
      ) : null}
      {children}
    </Card>
  );
}
