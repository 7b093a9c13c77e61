import { useTranslation } from 'react-i18next';
import { computeAge } from '../../domain/birthDate';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDateFormat } from '../../hooks/useDateFormat';

/** Returns the organisation's current date, and a formatter such as `Jan 1, 1938 · age 89`. */
export function useBirthDateFormat(): {
  today: string;
  formatBirthDate(birthDate: string): string;
} {
  const { t } = useTranslation('patients');
  const { formatCalendarDate } = useDateFormat();
  const today = useCurrentDate();
  return {
    today,
    formatBirthDate: birthDate =>
      t('birthDateAndAge', {
        date: formatCalendarDate(birthDate),
        age: computeAge(birthDate, today),
      }),
  };
}
