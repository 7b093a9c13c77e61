import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { TimeReportSection } from '../../../components/timesheets/TimeReportSection';
import { TimesheetEntries } from '../../../components/timesheets/TimesheetEntries';
import { TimesheetSummary } from '../../../components/timesheets/TimesheetSummary';
import { WeekSwitcher } from '../../../components/timesheets/WeekSwitcher';
import {
  isUnconfirmedTravel,
  type TravelGap,
} from '../../../domain/timesheets';
import { useWeekDates } from '../../../hooks/useWeekDates';
import { useGetTimesheetQuery } from '../../../store/api/timesheetsApi';
import type { ScreenProps } from '../../../types/routes';
import { ConfirmAllTravelButton } from './ConfirmAllTravelButton';
import { TravelSheet } from './TravelSheet';

export function TimesheetDetailScreen({
  navigation,
  route,
}: ScreenProps<'TimesheetDetail'>) {
  const { t } = useTranslation('timesheets');
  const { uid } = route.params;
  const { firstDate } = useWeekDates(route.params.date);
  const [selectedGap, setSelectedGap] = useState<TravelGap | null>(null);
  const query = useGetTimesheetQuery({ uid, date: firstDate });
  const timesheet = query.currentData;
  const proposals = timesheet?.travelGaps.filter(isUnconfirmedTravel) ?? [];

  return (
    <Screen
      title={t('detailTitle')}
      subtitle={query.data?.caregiverName}
      onRefresh={query.refetch}
      actionBar={
        proposals.length > 0 && (
          <ConfirmAllTravelButton
            scope={{ date: firstDate, caregiverUid: uid }}
            proposals={proposals}
          />
        )
      }
    >
      <WeekSwitcher
        firstDate={firstDate}
        onSelect={date => navigation.setParams({ date })}
      />
      <QueryStatus query={query} />
      {timesheet && (
        <>
          <TimesheetSummary timesheet={timesheet} />
          <TimeReportSection
            reports={timesheet.timeReports}
            onPress={taskId => navigation.navigate('TaskDetail', { taskId })}
          />
          <TimesheetEntries
            timesheet={timesheet}
            onPressVisit={visitId =>
              navigation.navigate('VisitVerification', { visitId })
            }
            onPressTravel={setSelectedGap}
          />
          {selectedGap && (
            <TravelSheet
              caregiver={timesheet}
              gap={selectedGap}
              onClose={() => setSelectedGap(null)}
            />
          )}
        </>
      )}
    </Screen>
  );
}
