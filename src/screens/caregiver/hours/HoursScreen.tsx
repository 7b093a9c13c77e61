import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { QueryStatus } from '../../../components/QueryView';
import { useSelectedDate } from '../../../components/schedule/useSelectedDate';
import { Screen } from '../../../components/Screen';
import { TimeReportSection } from '../../../components/timesheets/TimeReportSection';
import { TimesheetEntries } from '../../../components/timesheets/TimesheetEntries';
import { TimesheetSummary } from '../../../components/timesheets/TimesheetSummary';
import { WeekSwitcher } from '../../../components/timesheets/WeekSwitcher';
import { useWeekDates } from '../../../hooks/useWeekDates';
import { useGetTimesheetQuery } from '../../../store/api/timesheetsApi';
import { useAppSelector } from '../../../store/hooks';
import {
  selectOrganisation,
  selectUser,
} from '../../../store/session/sessionSlice';
import { selectHasUnsentClockEvent } from '../../../store/sync/queueSelectors';
import { selectUnsentTimeReports } from '../../../store/sync/timeReports';
import { TimeReportSheet } from './TimeReportSheet';

export function HoursScreen() {
  const { t } = useTranslation('timesheets');
  const user = useAppSelector(selectUser);
  const organisation = useAppSelector(selectOrganisation);
  const unsentReports = useAppSelector(selectUnsentTimeReports);
  const hasUnsentClockEvent = useAppSelector(selectHasUnsentClockEvent);
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const { firstDate, dates } = useWeekDates(selectedDate);
  const [isReportOpen, setIsReportOpen] = useState(false);
  // A tab stays mounted. Subscribing only while it has focus refetches on return, and never behind a visit.
  const isFocused = useIsFocused();
  const query = useGetTimesheetQuery(
    user && isFocused ? { uid: user.uid, date: firstDate } : skipToken,
  );
  const timesheet = query.currentData;

  return (
    <Screen title={t('hoursTitle')} onRefresh={query.refetch}>
      <WeekSwitcher firstDate={firstDate} onSelect={setSelectedDate} />
      {isFocused && <QueryStatus query={query} />}
      {timesheet && hasUnsentClockEvent && (
        <Notice message={t('unsentClockEvents')} />
      )}
      {timesheet && <TimesheetSummary timesheet={timesheet} />}
      <Button
        variant="secondary"
        icon={Flag}
        label={t('report.title')}
        onPress={() => setIsReportOpen(true)}
      />
      <TimeReportSection
        reports={[
          ...(timesheet?.timeReports ?? []),
          ...unsentReports.filter(report => dates.includes(report.workDate)),
        ]}
      />
      {timesheet && <TimesheetEntries timesheet={timesheet} />}
      {isReportOpen && organisation && (
        <TimeReportSheet
          orgId={organisation.id}
          dates={dates}
          visits={timesheet?.visits ?? []}
          onClose={() => setIsReportOpen(false)}
        />
      )}
    </Screen>
  );
}
