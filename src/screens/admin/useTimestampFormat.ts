import { getLocalDate } from '../../domain/time';
import { useDateFormat } from '../../hooks/useDateFormat';

/** Returns a function that formats an instant of any year, as `Jan 12, 2027, 9:30 AM`. */
export function useTimestampFormat(): (instant: string) => string {
  const { formatCalendarDate, formatTime, timeZone } = useDateFormat();
  return instant =>
    `${formatCalendarDate(getLocalDate(instant, timeZone))}, ${formatTime(instant)}`;
}
