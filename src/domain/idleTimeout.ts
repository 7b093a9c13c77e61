import { MINUTE_MS } from './time';

const IDLE_TIMEOUT_MS = 15 * MINUTE_MS;

/** A smaller step backwards is an automatic time correction. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5_000;

/** The user can change the wall clock, and the monotonic clock can stop while the phone sleeps. */
export interface ClockReading {
  wallTimeMs: number;
  monotonicTimeMs: number;
}

/** Returns true if `IDLE_TIMEOUT_MS` has passed on either clock. */
export function hasIdleTimeoutElapsed(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const idleMs = Math.max(
    end.wallTimeMs - start.wallTimeMs,
    end.monotonicTimeMs - start.monotonicTimeMs,
  );
  return idleMs >= IDLE_TIMEOUT_MS;
}

/** Returns true if the wall clock has advanced less than the monotonic clock. */
export function hasClockRollback(
  start: ClockReading,
  end: ClockReading,
): boolean {
  const earliestWallTimeMs =
    start.wallTimeMs + (end.monotonicTimeMs - start.monotonicTimeMs);
  return end.wallTimeMs < earliestWallTimeMs - CLOCK_ROLLBACK_TOLERANCE_MS;
}
