import { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getZonedTime } from '../domain/time';
import { useAppSelector } from '../store/hooks';
import { selectTimeZone } from '../store/session/sessionSlice';

type Instant = string | number;

const NO_BREAK_SPACE = '\u00a0';
const WEEKDAY_AND_DATE: Intl.DateTimeFormatOptions = {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
};

/** Returns formatters for the user's language and the organisation's time zone. */
export function useDateFormat() {
  const { t, i18n } = useTranslation();
  const timeZone = useAppSelector(selectTimeZone);
  const locale = `${i18n.language}-US`;

  return useMemo(() => {
    const formatZonedTime = (
      instant: Instant,
      options: Intl.DateTimeFormatOptions,
    ) => getZonedTime(instant, timeZone).toLocaleString(options, { locale });
    const formatTime = (instant: Instant) =>
      formatZonedTime(instant, DateTime.TIME_SIMPLE).replace(
        /\s/g,
        NO_BREAK_SPACE,
      );
    const formatDate = (instant: Instant) =>
      formatZonedTime(instant, WEEKDAY_AND_DATE);

    return {
      timeZone,
      /** `9:30 AM`, which never wraps */
      formatTime,
      /** `Tue, Jan 12` */
      formatDate,
      formatDateTime: (instant: Instant) =>
        `${formatDate(instant)}, ${formatTime(instant)}`,
      /** `Jan 12, 2027, 9:30 AM` */
      formatFullDateTime: (instant: Instant) =>
        `${formatZonedTime(instant, DateTime.DATE_MED)}, ${formatTime(instant)}`,
      formatTimeRange: (start: Instant, end: Instant) =>
        `${formatTime(start)} – ${formatTime(end)}`,
      /** Formats `YYYY-MM-DD` without passing it through a time zone; by default as `Jan 1, 1938`. */
      formatCalendarDate: (
        localDate: string,
        options: Intl.DateTimeFormatOptions = DateTime.DATE_MED,
      ) =>
        DateTime.fromISO(localDate, { zone: 'utc' }).toLocaleString(options, {
          locale,
        }),
      /** `2 h 5 min` */
      formatDuration(minuteCount: number): string {
        const wholeMinutes = Math.max(0, Math.floor(minuteCount));
        const duration = {
          hours: Math.floor(wholeMinutes / 60),
          minutes: wholeMinutes % 60,
        };
        if (duration.hours === 0) {
          return t('duration.minutes', duration);
        }
        return t(
          duration.minutes === 0 ? 'duration.hours' : 'duration.hoursMinutes',
          duration,
        );
      },
    };
  }, [locale, t, timeZone]);
}
