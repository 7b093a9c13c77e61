import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/types';
import { DAYS_PER_WEEK, getWeekday } from '../../../domain/schedule';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useWeekDates } from '../../../hooks/useWeekDates';

export function useRecurrenceFormat() {
  const { t } = useTranslation('schedule');
  const { formatCalendarDate } = useDateFormat();
  const { dates } = useWeekDates(useCurrentDate());
  const weekdayOptions: Option<number>[] = dates.map(localDate => ({
    value: getWeekday(localDate),
    label: formatCalendarDate(localDate, { weekday: 'short' }),
  }));

  function formatWeekdays(weekdays: number[]): string {
    if (weekdays.length === DAYS_PER_WEEK) {
      return t('repeat.day');
    }
    const weekday = weekdays.length === 1 ? 'long' : 'short';
    return dates
      .filter(localDate => weekdays.includes(getWeekday(localDate)))
      .map(localDate => formatCalendarDate(localDate, { weekday }))
      .join(', ');
  }

  /** `Every Mon, Wed until Mar 1, 2027` */
  function formatRecurrence({
    weekdays,
    endDate,
  }: {
    weekdays: number[];
    endDate: string | null;
  }): string {
    const days = formatWeekdays(weekdays);
    return endDate
      ? t('repeat.summaryUntil', { days, date: formatCalendarDate(endDate) })
      : t('repeat.summary', { days });
  }

  return { weekdayOptions, formatRecurrence };
}
