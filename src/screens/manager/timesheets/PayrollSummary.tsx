import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Divider } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { TotalsRow } from '../../../components/timesheets/TotalsRow';
import { Typography } from '../../../components/Typography';
import { getTotalMinutes, type PayrollCheck } from '../../../domain/timesheets';
import { useDateFormat } from '../../../hooks/useDateFormat';

export function PayrollSummary({
  check,
  warnings,
}: {
  check: PayrollCheck;
  warnings: string[];
}) {
  const { t } = useTranslation('timesheets');
  const { formatDuration } = useDateFormat();
  const hasPaidTime = check.caregiverCount > 0;
  return (
    <>
      {hasPaidTime ? (
        <Card>
          <View accessible>
            <Typography variant="figure">
              {formatDuration(getTotalMinutes(check))}
            </Typography>
            <Typography variant="caption">
              {t('payroll.people', { count: check.caregiverCount })}
            </Typography>
          </View>
          <Divider />
          <TotalsRow totals={check} />
        </Card>
      ) : (
        <Notice tone="neutral" message={t('errors.payroll_empty')} />
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" message={warnings.join('\n\n')} />
      )}
      {warnings.length === 0 && hasPaidTime && (
        <Notice tone="success" message={t('payroll.noRisks')} />
      )}
    </>
  );
}
