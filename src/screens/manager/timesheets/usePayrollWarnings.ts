import { useTranslation } from 'react-i18next';
import { useTimesheetFormat } from '../../../components/timesheets/useTimesheetFormat';
import {
  countUnderpaymentRisks,
  type PayrollCheck,
} from '../../../domain/timesheets';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDateFormat } from '../../../hooks/useDateFormat';

/** Returns a function that lists the reasons to ask before exporting, in the user's words. */
export function usePayrollWarnings(): (check: PayrollCheck) => string[] {
  const { t } = useTranslation('timesheets');
  const { formatDate } = useDateFormat();
  const { formatDateRange } = useTimesheetFormat();
  const today = useCurrentDate();

  return function listWarnings(check) {
    const warnings: string[] = [];
    const riskCount = countUnderpaymentRisks(check);
    if (riskCount > 0) {
      warnings.push(t('payroll.risks', { count: riskCount }));
    }
    if (check.lastDate >= today) {
      warnings.push(t('payroll.unfinished'));
    }
    if (check.lastExport) {
      const { firstDate, lastDate, createdAt } = check.lastExport;
      warnings.push(
        t('payroll.alreadyExported', {
          range: formatDateRange(firstDate, lastDate),
          date: formatDate(createdAt),
        }),
      );
    }
    return warnings;
  };
}
