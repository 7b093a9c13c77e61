import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTotalMinutes, type Timesheet } from '../../domain/timesheets';
import { useDateFormat } from '../../hooks/useDateFormat';
import { Card, Divider } from '../Card';
import { Notice } from '../Notice';
import { Typography } from '../Typography';
import { DailyHoursChart } from './DailyHoursChart';
import { TotalsRow } from './TotalsRow';
import { useTimesheetFormat } from './useTimesheetFormat';

export function TimesheetSummary({ timesheet }: { timesheet: Timesheet }) {
  const { t } = useTranslation('timesheets');
  const { formatDate, formatDuration } = useDateFormat();
  const { formatDifference } = useTimesheetFormat();
  const { changeSinceExport, exportedAt } = timesheet;
  return (
    <>
      {timesheet.visits.length > 0 && (
        <Card>
          <View accessible>
            <Typography variant="figure">
              {formatDuration(getTotalMinutes(timesheet))}
            </Typography>
            <Typography variant="caption">
              {t('overtimeThreshold', {
                duration: formatDuration(timesheet.overtimeThresholdMinutes),
              })}
            </Typography>
          </View>
          <DailyHoursChart days={timesheet.days} />
          <Divider />
          <TotalsRow totals={timesheet} />
        </Card>
      )}
      {changeSinceExport && exportedAt ? (
        <Notice
          tone="warning"
          title={t('change.title')}
          message={t('change.difference', {
            date: formatDate(exportedAt),
            difference: formatDifference(changeSinceExport),
          })}
        />
      ) : null}
    </>
  );
}
