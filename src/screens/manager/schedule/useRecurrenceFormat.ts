import { useTranslation } from 'react-i18next';
import type { Option } from '../../../components/types';
import { DAYS_PER_WEEK, getWeekday } from '../../../domain/schedule';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useWeekDates } from '../../../hooks/useWeekDates';

export function useRecurrenceFormat() {
  const { t } = useTranslation('schedule');
  const { formatCalendarDate } = useDateFormat();
  const weekdayOptions: Option<number>[] = useWeekDates(
    useCurrentDate(),
  ).dates.map(localDate => ({
    value: getWeekday(localDate),
    label: formatCalendarDate(localDate, { weekday: 'short' }),
  }));

  /** `Every Mon, Wed until Mar 1, 2027` */
  function formatRecurrence({
    weekdays,
    endDate,
  }: {
    weekdays: number[];
    endDate: string | null;
  }): string {
    const days =
      weekdays.length === DAYS_PER_WEEK
        ? t('repeat.day')
        : weekdayOptions
            .filter(option => weekdays.includes(option.value))
            .map(option => option.label)
            .join(', ');
    return endDate
      ? t('repeat.summaryUntil', { days, date: formatCalendarDate(endDate) })
      : t('repeat.summary', { days });
  }

  return { weekdayOptions, formatRecurrence };
}
