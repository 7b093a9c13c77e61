import {
  type ClockReading,
  hasClockRollback,
  hasIdleTimeoutElapsed,
} from '../../domain/idleTimeout';
import type { Clock, Unsubscribe } from '../../services/types';
import type { AppThunk } from '../rootReducer';
import {
  selectLastActivity,
  selectLockStatus,
  updateLockState,
} from './lockSlice';

const IDLE_CHECK_INTERVAL_MS = 2_000;

/** Limits store updates while the user types or scrolls. */
const ACTIVITY_RESOLUTION_MS = 1_000;

function readClocks(clock: Clock): ClockReading {
  return {
    wallTimeMs: clock.getTimeMs(),
    monotonicTimeMs: clock.getMonotonicTimeMs(),
  };
}

function lockAppIf(
  shouldLock: (lastActivity: ClockReading, now: ClockReading) => boolean,
): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    const lastActivity = selectLastActivity(getState());
    if (
      lastActivity &&
      selectLockStatus(getState()) !== 'locked' &&
      shouldLock(lastActivity, readClocks(services.clock))
    ) {
      dispatch(updateLockState({ status: 'locked' }));
    }
  };
}

export function unlockApp(
  status: 'unlocked' | 'offeringPin' = 'unlocked',
): AppThunk<void> {
  return (dispatch, _getState, { services }) => {
    const lastActivity = readClocks(services.clock);
    dispatch(updateLockState({ status, lastActivity }));
  };
}

/** Restarts the idle timeout. Activity after the timeout locks the app, even if the timer has not fired yet. */
export function recordActivity(): AppThunk<void> {
  return (dispatch, getState, { services }) => {
    dispatch(lockAppIf(hasIdleTimeoutElapsed));
    const lastActivity = selectLastActivity(getState());
    const now = readClocks(services.clock);
    if (
      lastActivity &&
      Math.abs(now.wallTimeMs - lastActivity.wallTimeMs) >=
        ACTIVITY_RESOLUTION_MS
    ) {
      dispatch(updateLockState({ lastActivity: now }));
    }
  };
}

export function startIdleMonitor(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services }) => {
    const checkIdleTimeout = () => dispatch(lockAppIf(hasIdleTimeoutElapsed));
    const timer = setInterval(checkIdleTimeout, IDLE_CHECK_INTERVAL_MS);
    const unsubscribe = services.lifecycle.subscribe(isAppActive => {
      checkIdleTimeout();
      // After a rollback, neither clock says how long the app was in the background.
      dispatch(lockAppIf(hasClockRollback));
      dispatch(updateLockState({ isAppActive }));
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  };
}
