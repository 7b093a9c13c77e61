import { getLocalDate } from '../domain/time';
import { useAppSelector } from '../store/hooks';
import { selectTimeZone } from '../store/session/sessionSlice';
import { useCurrentTime } from './useCurrentTime';

/** Returns today's date in the organisation's time zone, as `YYYY-MM-DD`. */
export function useCurrentDate(): string {
  return getLocalDate(useCurrentTime(), useAppSelector(selectTimeZone));
}
