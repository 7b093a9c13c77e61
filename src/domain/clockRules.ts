import type { Coordinates } from '../services/types';
import type { VisitSummary } from '../types/api';
import { MINUTE_MS } from './time';

const EARTH_RADIUS_M = 6_371_000;
const LATE_THRESHOLD_MS = 15 * MINUTE_MS;
export const EARLY_CLOCK_IN_LIMIT_MS = 30 * MINUTE_MS;

type ScheduledPeriod = Pick<VisitSummary, 'scheduledStart' | 'scheduledEnd'>;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance in metres. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function getClockInWindowState(
  visit: ScheduledPeriod,
  effectiveTimeMs: number,
): 'too_early' | 'open' | 'too_late' {
  if (
    effectiveTimeMs <
    Date.parse(visit.scheduledStart) - EARLY_CLOCK_IN_LIMIT_MS
  ) {
    return 'too_early';
  }
  return effectiveTimeMs > Date.parse(visit.scheduledEnd) ? 'too_late' : 'open';
}

export type DisplayStatus = VisitSummary['status'] | 'late';

/** Returns the status to show at `nowMs`: a cached visit becomes late, then missed, without the server. */
export function getDisplayStatus(
  visit: ScheduledPeriod & Pick<VisitSummary, 'status'>,
  nowMs: number,
): DisplayStatus {
  if (visit.status !== 'scheduled') {
    return visit.status;
  }
  if (getClockInWindowState(visit, nowMs) === 'too_late') {
    return 'missed';
  }
  return nowMs >= Date.parse(visit.scheduledStart) + LATE_THRESHOLD_MS
    ? 'late'
    : 'scheduled';
}
