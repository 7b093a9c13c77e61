import type { Schemas } from '../types/api';
import { getLocalDate } from './time';

export type Timesheet = Schemas['TimesheetDetailResponse'];
export type TimesheetTotals = Schemas['TimesheetTotals'];
export type TimesheetVisit = Schemas['TimesheetVisit'];
export type TravelGap = Schemas['TravelGapResponse'];
export type PayrollCheck = Schemas['PayrollCheckResponse'];

export type TimesheetEntry = { start: string } & (
  { kind: 'visit'; visit: TimesheetVisit } | { kind: 'travel'; gap: TravelGap }
);

export interface TimesheetDayGroup {
  date: string;
  minutes: number;
  entries: TimesheetEntry[];
}

/** Travel is a part of the regular and overtime minutes. */
export function getTotalMinutes(totals: TimesheetTotals): number {
  return totals.regularMinutes + totals.overtimeMinutes;
}

export function getDayMinutes(day: Schemas['TimesheetDay']): number {
  return day.visitMinutes + day.travelMinutes;
}

export function isUnconfirmedTravel({ status }: TravelGap): boolean {
  return status === 'proposed' || status === 'outdated';
}

/** Returns the date of `instant`, or the first or last of the consecutive `dates` if it lies outside them. */
export function findNearestDate(
  dates: string[],
  instant: string,
  timeZone: string,
): string | undefined {
  const localDate = getLocalDate(instant, timeZone);
  return dates.find(date => date >= localDate) ?? dates[dates.length - 1];
}

/** Returns the dates that have entries or paid time. */
export function groupEntriesByDate(
  {
    days,
    visits,
    travelGaps,
  }: Pick<Timesheet, 'days' | 'visits' | 'travelGaps'>,
  timeZone: string,
): TimesheetDayGroup[] {
  const entries: TimesheetEntry[] = [
    ...visits.map(visit => ({
      kind: 'visit' as const,
      start: visit.actualStart,
      visit,
    })),
    ...travelGaps.map(gap => ({
      kind: 'travel' as const,
      start: gap.start,
      gap,
    })),
  ].sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  const dates = days.map(day => day.date);
  const entryDates = entries.map(entry =>
    findNearestDate(dates, entry.start, timeZone),
  );
  return days
    .map(day => ({
      date: day.date,
      minutes: getDayMinutes(day),
      entries: entries.filter((_, index) => entryDates[index] === day.date),
    }))
    .filter(group => group.entries.length > 0 || group.minutes > 0);
}

export function countUnderpaymentRisks(check: PayrollCheck): number {
  return (
    check.openVisits.length +
    check.conflicts.length +
    check.unconfirmedTravel.length +
    check.openTimeReports.length
  );
}

export function isMissingAdpIdentifiers(check: PayrollCheck): boolean {
  return check.isCompanyCodeMissing || check.missingPayrollNumbers.length > 0;
}
