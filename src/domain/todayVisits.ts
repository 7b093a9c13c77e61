import type { VisitSummary } from '../types/api';
import { isChartOpen } from './chartRules';
import { getClockInWindowState } from './clockRules';
import { getZonedTime } from './time';

type AgendaVisit = Pick<
  VisitSummary,
  'status' | 'scheduledStart' | 'scheduledEnd' | 'actualEnd'
>;

/**
 * Splits the agenda at `nowMs`. A visit is today's if its schedule overlaps today, it was clocked out today,
 * or its clock-in window has opened. `openCharts` are the unfinished charts of any other day.
 */
export function groupTodayVisits<Item extends AgendaVisit>(
  visits: Item[],
  nowMs: number,
  timeZone: string,
): { todayVisits: Item[]; openCharts: Item[] } {
  const now = getZonedTime(nowMs, timeZone);
  const dayStartMs = now.startOf('day').toMillis();
  const dayEndMs = now.endOf('day').toMillis();

  const isTodayVisit = (visit: Item) =>
    (Date.parse(visit.scheduledStart) <= dayEndMs &&
      Date.parse(visit.scheduledEnd) > dayStartMs) ||
    (visit.actualEnd !== null && Date.parse(visit.actualEnd) > dayStartMs) ||
    getClockInWindowState(visit, nowMs) === 'open';

  return {
    todayVisits: visits.filter(isTodayVisit),
    openCharts: visits.filter(
      visit => isChartOpen(visit) && !isTodayVisit(visit),
    ),
  };
}
