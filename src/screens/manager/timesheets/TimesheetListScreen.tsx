import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { useSelectedDate } from '../../../components/schedule/useSelectedDate';
import { WeekSwitcher } from '../../../components/timesheets/WeekSwitcher';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useWeekDates } from '../../../hooks/useWeekDates';
import {
  useCheckPayrollQuery,
  useListTimesheetsInfiniteQuery,
} from '../../../store/api/timesheetsApi';
import type { ScreenProps } from '../../../types/routes';
import { TimesheetCard } from './TimesheetCard';

interface ExportNoticeProps {
  firstDate: string;
  exportedAt: string;
  loadedChangeCount: number;
  onReview(): void;
}

/** The loaded pages follow live events. The payroll check does not, but it covers every page. */
function ExportNotice({
  firstDate,
  exportedAt,
  loadedChangeCount,
  onReview,
}: ExportNoticeProps) {
  const { t } = useTranslation('timesheets');
  const { formatDate } = useDateFormat();
  const { currentData: check } = useCheckPayrollQuery({
    date: firstDate,
    weekCount: 1,
  });
  const changeCount = Math.max(
    loadedChangeCount,
    check?.changesSinceExport.length ?? 0,
  );
  const message = t('list.exported', { date: formatDate(exportedAt) });
  return changeCount > 0 ? (
    <Notice
      tone="warning"
      message={`${message} ${t('list.changed', { count: changeCount })}`}
      action={{ label: t('list.reviewChanges'), onPress: onReview }}
    />
  ) : (
    <Notice tone="success" message={message} />
  );
}

export function TimesheetListScreen({
  navigation,
}: ScreenProps<'TimesheetList'>) {
  const { t } = useTranslation('timesheets');
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const { firstDate } = useWeekDates(selectedDate);
  const query = useListTimesheetsInfiniteQuery(firstDate);
  const pages = query.currentData?.pages ?? [];
  const exportedAt = pages[0]?.exportedAt;
  const changedTimesheets = pages
    .flatMap(page => page.items)
    .filter(item => item.changeSinceExport);

  function openPayrollExport(): void {
    navigation.navigate('PayrollExport', { date: firstDate });
  }

  return (
    <ListScreen
      title={t('list.title')}
      actionBar={
        <Button label={t('payroll.title')} onPress={openPayrollExport} />
      }
    >
      <PagedList
        query={query}
        header={
          <>
            <WeekSwitcher firstDate={firstDate} onSelect={setSelectedDate} />
            {exportedAt ? (
              <ExportNotice
                firstDate={firstDate}
                exportedAt={exportedAt}
                loadedChangeCount={changedTimesheets.length}
                onReview={openPayrollExport}
              />
            ) : null}
          </>
        }
        getItemKey={timesheet => timesheet.caregiverUid}
        renderItem={timesheet => <TimesheetCard timesheet={timesheet} />}
        emptyState={{
          icon: Clock,
          title: t('empty.title'),
          message: t('empty.message'),
        }}
      />
    </ListScreen>
  );
}
