import { useTranslation } from 'react-i18next';
import { computeAge } from '../../domain/birthDate';
import { getLocalDate } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDateFormat } from '../../hooks/useDateFormat';

/** Returns the organisation's current date, and a formatter such as `Jan 1, 1938 · age 89`. */
export function useBirthDateFormat(): {
  today: string;
  formatBirthDate(birthDate: string): string;
} {
  const { t } = useTranslation('patients');
  const { formatCalendarDate, timeZone } = useDateFormat();
  const today = getLocalDate(useCurrentTime(), timeZone);
  return {
    today,
    formatBirthDate: birthDate =>
      t('birthDateAndAge', {
        date: formatCalendarDate(birthDate),
        age: computeAge(birthDate, today),
      }),
  };
}
