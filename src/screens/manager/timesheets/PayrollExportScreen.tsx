import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '../../../components/ExportButton';
import { FilterChips } from '../../../components/FilterChips';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { WeekSwitcher } from '../../../components/timesheets/WeekSwitcher';
import { DAYS_PER_WEEK } from '../../../domain/schedule';
import { addDays } from '../../../domain/time';
import { isMissingAdpIdentifiers } from '../../../domain/timesheets';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useFileExport } from '../../../hooks/useFileExport';
import { useWeekDates } from '../../../hooks/useWeekDates';
import { useServices } from '../../../services/ServicesContext';
import { baseApi } from '../../../store/api/baseApi';
import { useCheckPayrollQuery } from '../../../store/api/timesheetsApi';
import { useAppDispatch } from '../../../store/hooks';
import type { Schemas } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { AdpIssues, PayrollIssues } from './PayrollIssues';
import { PayrollSummary } from './PayrollSummary';
import { usePayrollWarnings } from './usePayrollWarnings';

const WEEK_COUNTS = [1, 2];
const FORMATS: Schemas['PayrollFormat'][] = ['csv', 'adp'];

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
  const listWarnings = usePayrollWarnings();
  const fileExport = useFileExport(() =>
    dispatch(baseApi.util.invalidateTags(['Timesheet'])),
  );
  const isExportable =
    !!check?.caregiverCount &&
    !(format === 'adp' && isMissingAdpIdentifiers(check));

  /** The period keeps its last week. */
  function changeWeekCount(newWeekCount: number): void {
    setSelectedDate(
      addDays(firstDate, (weekCount - newWeekCount) * DAYS_PER_WEEK),
    );
    setWeekCount(newWeekCount);
  }

  const [exportPayroll, isExporting] = useAsyncAction(async () => {
    // Visits can have changed since the screen loaded.
    const warnings = listWarnings(await query.refetch().unwrap());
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
          fileExport={{ ...fileExport, isExporting }}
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
      <FieldFrame label={t('payroll.period')}>
        <FilterChips
          options={WEEK_COUNTS.map(count => ({
            value: count,
            label: t('payroll.weeks', { count }),
          }))}
          value={weekCount}
          onChange={changeWeekCount}
        />
      </FieldFrame>
      <FieldFrame label={t('payroll.format')}>
        <FilterChips
          options={FORMATS.map(value => ({
            value,
            label: t(`payroll.formats.${value}`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </FieldFrame>
      <QueryStatus query={query} />
      {check && (
        <>
          {format === 'adp' && <AdpIssues check={check} />}
          <PayrollSummary check={check} warnings={listWarnings(check)} />
          <PayrollIssues check={check} weekCount={weekCount} />
        </>
      )}
    </Screen>
  );
}
