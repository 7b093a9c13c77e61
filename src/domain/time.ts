import { DateTime } from 'luxon';

export const MINUTE_MS = 60_000;

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Returns `instant` (ISO 8601 or epoch milliseconds) in `timeZone`. */
export function getZonedTime(
  instant: string | number,
  timeZone: string,
): DateTime {
  return DateTime.fromJSDate(new Date(instant), { zone: timeZone });
}

/** Returns the calendar date of `instant` in `timeZone`, as `YYYY-MM-DD`. */
export function getLocalDate(
  instant: string | number,
  timeZone: string,
): string {
  return getZonedTime(instant, timeZone).toFormat('yyyy-MM-dd', {
    locale: 'en-US',
  });
}

/** Returns the wall-clock time of `instant` in `timeZone`, as `HH:mm`. */
export function getLocalTime(
  instant: string | number,
  timeZone: string,
): string {
  return getZonedTime(instant, timeZone).toFormat('HH:mm', { locale: 'en-US' });
}

/** Returns the ISO 8601 instant at which clocks in `timeZone` show `localDate` and `localTime`. */
export function combineDateAndTime(
  localDate: string,
  localTime: string,
  timeZone: string,
): string {
  return formatInstant(
    DateTime.fromISO(`${localDate}T${localTime}`, {
      zone: timeZone,
    }).toMillis(),
  );
}

export function addDays(localDate: string, dayCount: number): string {
  return getLocalDate(
    DateTime.fromISO(localDate, { zone: 'utc' })
      .plus({ days: dayCount })
      .toMillis(),
    'utc',
  );
}
