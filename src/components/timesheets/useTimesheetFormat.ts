import { useTranslation } from 'react-i18next';
import { DAYS_PER_WEEK } from '../../domain/schedule';
import { addDays } from '../../domain/time';
import type { TimesheetTotals } from '../../domain/timesheets';
import { useDateFormat } from '../../hooks/useDateFormat';

const NO_BREAK_SPACE = '\u00a0';

export const TOTAL_NAMES = [
  'regularMinutes',
  'overtimeMinutes',
  'travelMinutes',
] as const;

export function useTimesheetFormat() {
  const { t } = useTranslation('timesheets');
  const { formatCalendarDate, formatDuration } = useDateFormat();

  /** `Jan 3 – Jan 9` */
  function formatDateRange(firstDate: string, lastDate: string): string {
    return [firstDate, lastDate]
      .map(localDate =>
        formatCalendarDate(localDate, { month: 'short', day: 'numeric' }),
      )
      .join(' – ');
  }

  function formatWeeks(firstDate: string, weekCount = 1): string {
    return formatDateRange(
      firstDate,
      addDays(firstDate, weekCount * DAYS_PER_WEEK - 1),
    );
  }

  /** `Regular +45 min, Overtime −1 h` */
  function formatDifference(difference: TimesheetTotals): string {
    return TOTAL_NAMES.filter(name => difference[name] !== 0)
      .map(name => {
        const sign = difference[name] > 0 ? '+' : '−';
        const duration = formatDuration(Math.abs(difference[name])).replace(
          / /g,
          NO_BREAK_SPACE,
        );
        return `${t(`totals.${name}`)} ${sign}${duration}`;
      })
      .join(', ');
  }

  return { formatDateRange, formatWeeks, formatDifference };
}
