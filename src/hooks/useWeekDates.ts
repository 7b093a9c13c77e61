import { DAYS_PER_WEEK, getWeekStartDate } from '../domain/schedule';
import { addDays } from '../domain/time';
import { useAppSelector } from '../store/hooks';
import { selectOrganisation } from '../store/session/sessionSlice';

const ISO_WEEKDAY_SUNDAY = 7;

/** Returns the dates of the organisation's workweek that contains `localDate`. */
export function useWeekDates(localDate: string): {
  firstDate: string;
  dates: string[];
} {
  const organisation = useAppSelector(selectOrganisation);
  const firstDate = getWeekStartDate(
    localDate,
    organisation?.workweekStartWeekday ?? ISO_WEEKDAY_SUNDAY,
  );
  return {
    firstDate,
    dates: Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      addDays(firstDate, index),
    ),
  };
}
