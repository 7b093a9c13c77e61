import { DateTime } from 'luxon';
import type { VisitSummary } from '../types/api';
import { MAX_VISIT_HOURS } from './limits';
import { addDays, combineDateAndTime, formatInstant, MINUTE_MS } from './time';

/** How far ahead the server creates the visits of a series. */
export const SERIES_HORIZON_WEEKS = 8;
export const DAYS_PER_WEEK = 7;
const AGENDA_DAY_COUNT = 3;

export type VisitPeriod = Pick<VisitSummary, 'scheduledStart' | 'scheduledEnd'>;

/** `YYYY-MM-DD` and `HH:mm` in the organisation's time zone. */
export interface LocalPeriod {
  startDate: string;
  startTime: string;
  endTime: string;
}

/** Returns the ISO weekday number: Monday is 1. */
export function getWeekday(localDate: string): number {
  return DateTime.fromISO(localDate, { zone: 'utc' }).weekday;
}

/** Returns the first date of the week that contains `localDate` and starts on the ISO `startWeekday`. */
export function getWeekStartDate(
  localDate: string,
  startWeekday: number,
): string {
  return addDays(
    localDate,
    -((getWeekday(localDate) - startWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK),
  );
}

/** Returns the instants that bound `dayCount` local days from `firstDate`. */
export function getDayBounds(
  firstDate: string,
  timeZone: string,
  dayCount = 1,
): { from: string; to: string } {
  return {
    from: combineDateAndTime(firstDate, '00:00', timeZone),
    to: combineDateAndTime(addDays(firstDate, dayCount), '00:00', timeZone),
  };
}

export function endsNextDay({ startTime, endTime }: LocalPeriod): boolean {
  return endTime <= startTime;
}

function computeElapsedMs(period: LocalPeriod, timeZone: string): number {
  const { startDate, startTime, endTime } = period;
  const endDate = addDays(startDate, endsNextDay(period) ? 1 : 0);
  return (
    Date.parse(combineDateAndTime(endDate, endTime, timeZone)) -
    Date.parse(combineDateAndTime(startDate, startTime, timeZone))
  );
}

/** Follows the server's `compute_occurrence_period` on the days of a DST change. */
export function computeVisitPeriod(
  period: LocalPeriod,
  timeZone: string,
): VisitPeriod {
  const scheduledStart = combineDateAndTime(
    period.startDate,
    period.startTime,
    timeZone,
  );
  const elapsedMs = computeElapsedMs(period, timeZone);
  const durationMs = Math.min(
    elapsedMs > 0 ? elapsedMs : computeElapsedMs(period, 'utc'),
    MAX_VISIT_HOURS * 60 * MINUTE_MS,
  );
  return {
    scheduledStart,
    scheduledEnd: formatInstant(Date.parse(scheduledStart) + durationMs),
  };
}

export function getScheduledMinutes(period: VisitPeriod): number {
  return (
    (Date.parse(period.scheduledEnd) - Date.parse(period.scheduledStart)) /
    MINUTE_MS
  );
}

/** Returns true if an agenda that was fetched on `fetchDate` holds every visit of `localDate`. */
export function isAgendaDate(
  localDate: string,
  fetchDate: string | null,
): boolean {
  return (
    fetchDate !== null &&
    localDate >= fetchDate &&
    localDate < addDays(fetchDate, AGENDA_DAY_COUNT)
  );
}

export interface VisitSources<Item> {
  cachedVisits: Item[];
  agendaFetchDate: string | null;
  serverVisits: Item[];
}

/**
 * Returns a caregiver's visits that overlap `localDate`. The cache decides which visits an agenda date has,
 * and the server adds the cancelled ones. A cached copy is preferred: it includes pending operations.
 */
export function listDayVisits<
  Item extends VisitPeriod & Pick<VisitSummary, 'id' | 'status'>,
>(
  localDate: string,
  timeZone: string,
  { cachedVisits, agendaFetchDate, serverVisits }: VisitSources<Item>,
): Item[] {
  const cachedById = new Map(cachedVisits.map(visit => [visit.id, visit]));
  const visits = isAgendaDate(localDate, agendaFetchDate)
    ? [
        ...cachedVisits,
        ...serverVisits.filter(
          visit => visit.status === 'cancelled' && !cachedById.has(visit.id),
        ),
      ]
    : serverVisits.map(visit => cachedById.get(visit.id) ?? visit);
  const { from, to } = getDayBounds(localDate, timeZone);
  return visits
    .filter(
      visit =>
        Date.parse(visit.scheduledStart) < Date.parse(to) &&
        Date.parse(visit.scheduledEnd) > Date.parse(from),
    )
    .sort(
      (left, right) =>
        Date.parse(left.scheduledStart) - Date.parse(right.scheduledStart),
    );
}
