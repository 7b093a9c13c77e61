import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectClockOffsetMs } from '../store/session/sessionSlice';

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the phone's time corrected by the clock offset, in epoch milliseconds, and re-renders as it passes. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock, lifecycle } = useServices();
  const clockOffsetMs = useAppSelector(selectClockOffsetMs);
  const [timeMs, setTimeMs] = useState(() => clock.getTimeMs() + clockOffsetMs);

  useEffect(() => {
    const updateTime = () => setTimeMs(clock.getTimeMs() + clockOffsetMs);
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = lifecycle.subscribe(updateTime);
    updateTime();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, clockOffsetMs, intervalMs, lifecycle]);

  return timeMs;
}
