import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExportButton } from '../../../components/ExportButton';
import { FilterChips } from '../../../components/FilterChips';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useTimesheetFormat } from '../../../components/timesheets/useTimesheetFormat';
import { WeekSwitcher } from '../../../components/timesheets/WeekSwitcher';
import { DAYS_PER_WEEK } from '../../../domain/schedule';
import { addDays } from '../../../domain/time';
import {
  countUnderpaymentRisks,
  isMissingAdpIdentifiers,
  type PayrollCheck,
} from '../../../domain/timesheets';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useFileExport } from '../../../hooks/useFileExport';
import { useWeekDates } from '../../../hooks/useWeekDates';
import { useServices } from '../../../services/ServicesContext';
import { baseApi } from '../../../store/api/baseApi';
import { useCheckPayrollQuery } from '../../../store/api/timesheetsApi';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { AdpIssues, PayrollIssues } from './PayrollIssues';
import { PayrollSummary } from './PayrollSummary';

const WEEK_COUNTS = [1, 2];
const FORMATS: Schemas['PayrollFormat'][] = ['csv', 'adp'];

/** Returns the reasons to ask before exporting, in the user's words. */
function usePayrollWarnings(check: PayrollCheck | undefined): string[] {
  const { t } = useTranslation('timesheets');
  const { formatDate } = useDateFormat();
  const { formatDateRange } = useTimesheetFormat();
  const today = useCurrentDate();
  if (!check) {
    return [];
  }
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
}

export function PayrollExportScreen({ route }: ScreenProps<'PayrollExport'>) {
  const { t } = useTranslation(['timesheets', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const [selectedDate, setSelectedDate] = useState(route.params.date);
  const [weekCount, setWeekCount] = useState(1);
  const [format, setFormat] = useState<Schemas['PayrollFormat']>('csv');
  const { firstDate } = useWeekDates(selectedDate);
  const query = useCheckPayrollQuery({ date: firstDate, weekCount });
  const check = query.currentData;
  const warnings = usePayrollWarnings(check);
  const fileExport = useFileExport(() =>
    dispatch(baseApi.util.invalidateTags(['Timesheet'])),
  );
  const isExportable =
    !!check?.caregiverCount &&
    !query.isFetching &&
    !(format === 'adp' && isMissingAdpIdentifiers(check));

  /** The period keeps its last week. */
  function changeWeekCount(newWeekCount: number): void {
    setSelectedDate(
      addDays(firstDate, (weekCount - newWeekCount) * DAYS_PER_WEEK),
    );
    setWeekCount(newWeekCount);
  }

  const [exportPayroll] = useAsyncAction(async () => {
    const isConfirmed =
      warnings.length === 0 ||
      (await dialogs.requestConfirmation({
        title: t('payroll.question'),
        message: warnings.join('\n'),
        confirmLabel: t('payroll.submit'),
        cancelLabel: t('common:actions.cancel'),
      }));
    if (isConfirmed) {
      await fileExport.exportFile(client =>
        client.POST('/payroll/exports', {
          body: { date: firstDate, weekCount, format },
        }),
      );
    }
  });

  return (
    <Screen
      title={t('payroll.title')}
      onRefresh={query.refetch}
      actionBar={
        <ExportButton
          label={t('payroll.submit')}
          fileExport={fileExport}
          isDisabled={!isExportable}
          onPress={exportPayroll}
        />
      }
    >
      <WeekSwitcher
        firstDate={firstDate}
        weekCount={weekCount}
        onSelect={setSelectedDate}
      />
      <View style={styles.options}>
        <FilterChips
          options={WEEK_COUNTS.map(count => ({
            value: count,
            label: t('payroll.weeks', { count }),
          }))}
          value={weekCount}
          onChange={changeWeekCount}
        />
        <FilterChips
          options={FORMATS.map(value => ({
            value,
            label: t(`payroll.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </View>
      <QueryStatus query={query} />
      {check && (
        <>
          {format === 'adp' && <AdpIssues check={check} />}
          <PayrollSummary check={check} warnings={warnings} />
          <PayrollIssues check={check} weekCount={weekCount} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.gutter,
  },
});
