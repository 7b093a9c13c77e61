import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { QueryStatus } from '../../../components/QueryView';
import { useSelectedDate } from '../../../components/schedule/useSelectedDate';
import {
  FULL_DAY_FORMAT,
  WeekStrip,
} from '../../../components/schedule/WeekStrip';
import { Screen } from '../../../components/Screen';
import { StaleAgendaNotice } from '../../../components/sync/StaleAgendaNotice';
import { VisitSyncChip } from '../../../components/sync/VisitSyncChip';
import { VisitCard } from '../../../components/VisitCard';
import { MAX_PAGE_SIZE } from '../../../domain/limits';
import {
  DAYS_PER_WEEK,
  getDayBounds,
  isAgendaDate,
  listDayVisits,
  type VisitSources,
} from '../../../domain/schedule';
import { getLocalDate } from '../../../domain/time';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useServiceName } from '../../../hooks/useServiceName';
import { useWeekDates } from '../../../hooks/useWeekDates';
import { useListVisitsInfiniteQuery } from '../../../store/api/visitsApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUser } from '../../../store/session/sessionSlice';
import { selectAgendaVisits } from '../../../store/sync/agendaSelectors';
import { selectAgendaFetchedAtMs } from '../../../store/sync/syncSlice';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import type { VisitSummary } from '../../../types/api';

/** Loads every page of the user's visits in the week of `localDate`. */
function useWeekVisitsQuery(localDate: string, timeZone: string) {
  const user = useAppSelector(selectUser);
  const weekBounds = getDayBounds(
    useWeekDates(localDate).firstDate,
    timeZone,
    DAYS_PER_WEEK,
  );
  const query = useListVisitsInfiniteQuery(
    user
      ? { ...weekBounds, caregiverUid: user.uid, limit: MAX_PAGE_SIZE }
      : skipToken,
  );
  const { fetchNextPage } = query;
  const shouldFetchNextPage =
    query.hasNextPage && !query.isFetching && !query.isError;
  useEffect(() => {
    if (shouldFetchNextPage) {
      fetchNextPage();
    }
  }, [fetchNextPage, shouldFetchNextPage]);
  return query;
}

export function MyScheduleScreen() {
  const { t } = useTranslation(['schedule', 'charting']);
  const getServiceName = useServiceName();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { formatCalendarDate, timeZone } = useDateFormat();
  const [selectedDate, setSelectedDate] = useSelectedDate();
  const query = useWeekVisitsQuery(selectedDate, timeZone);
  const fetchedAtMs = useAppSelector(selectAgendaFetchedAtMs);
  const sources: VisitSources<VisitSummary> = {
    cachedVisits: useAppSelector(selectAgendaVisits),
    agendaFetchDate:
      fetchedAtMs === null ? null : getLocalDate(fetchedAtMs, timeZone),
    serverVisits: query.currentData?.pages.flatMap(page => page.items) ?? [],
  };
  const isCached = isAgendaDate(selectedDate, sources.agendaFetchDate);
  const visits = listDayVisits(selectedDate, timeZone, sources);

  return (
    <Screen
      title={t('title')}
      subtitle={formatCalendarDate(selectedDate, FULL_DAY_FORMAT)}
      onRefresh={() =>
        Promise.all([dispatch(synchroniseNow()), query.refetch()])
      }
    >
      <WeekStrip
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
        countVisits={localDate =>
          listDayVisits(localDate, timeZone, sources).filter(
            visit => visit.status !== 'cancelled',
          ).length
        }
      />
      {!isCached && <QueryStatus query={query} />}
      {visits.map(visit => (
        <VisitCard
          key={visit.id}
          visit={visit}
          detail={getServiceName(visit.serviceTypeName)}
          flags={
            visit.actualStart && sources.cachedVisits.includes(visit)
              ? [<VisitSyncChip key="sync" visitId={visit.id} />]
              : []
          }
          actionLabel={t('charting:today.action.view')}
          showsDate={
            getLocalDate(visit.scheduledStart, timeZone) !== selectedDate
          }
          onPress={() =>
            navigation.navigate('VisitDetail', { visitId: visit.id })
          }
        />
      ))}
      {visits.length === 0 && (isCached || query.currentData) && (
        <EmptyState
          icon={CalendarDays}
          title={t('empty.title')}
          message={t('empty.caregiverMessage')}
        />
      )}
      {isCached && <StaleAgendaNotice />}
    </Screen>
  );
}
