import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { HomeHeader } from '../../../components/HomeHeader';
import { ErrorState, LoadingState } from '../../../components/LoadStates';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { ConflictCards } from '../../../components/sync/ConflictCards';
import { StaleAgendaNotice } from '../../../components/sync/StaleAgendaNotice';
import { isAgendaDate } from '../../../domain/schedule';
import { getLocalDate } from '../../../domain/time';
import { groupTodayVisits } from '../../../domain/todayVisits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useIsTabScreen } from '../../../hooks/useIsTabScreen';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAgendaVisits } from '../../../store/sync/agendaSelectors';
import {
  selectAgendaFetchedAtMs,
  selectSyncStatus,
} from '../../../store/sync/syncSlice';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import type { Visit } from '../../../types/api';
import { CallOfficeButton } from '../visit/CallOfficeButton';
import { MissingLocationPrompt } from '../visit/clock/MissingLocationPrompt';
import { TodayCounts } from './TodayCounts';
import { TodayVisitCard } from './TodayVisitCard';

export function TodayScreen() {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const { formatDate, timeZone } = useDateFormat();
  const nowMs = useCurrentTime();
  const visits = useAppSelector(selectAgendaVisits);
  const fetchedAtMs = useAppSelector(selectAgendaFetchedAtMs);
  const { agendaFailure } = useAppSelector(selectSyncStatus);

  const { todayVisits, openCharts } = groupTodayVisits(visits, nowMs, timeZone);
  const isTodayLoaded =
    todayVisits.length > 0 ||
    (fetchedAtMs !== null &&
      (!agendaFailure ||
        isAgendaDate(
          getLocalDate(nowMs, timeZone),
          getLocalDate(fetchedAtMs, timeZone),
        )));
  const [refreshAgenda, isRefreshing] = useAsyncAction(() =>
    dispatch(synchroniseNow()),
  );

  /** The caregiver can have moved to another screen while the position was read. */
  const openVisit = useCallback(
    (visitId: string): void => {
      if (navigation.isFocused()) {
        navigation.navigate('VisitDetail', { visitId });
      }
    },
    [navigation],
  );

  const renderVisit = (visit: Visit) => (
    <TodayVisitCard key={visit.id} visit={visit} onOpen={openVisit} />
  );

  return (
    <ScreenFrame
      header={
        isTabScreen ? (
          <HomeHeader />
        ) : (
          <ScreenHeader title={t('common:menu.MyVisits')} />
        )
      }
    >
      <ScrollContent onRefresh={refreshAgenda}>
        <ConflictCards />
        {isTodayLoaded && <TodayCounts visits={todayVisits} nowMs={nowMs} />}
        {openCharts.length > 0 && (
          <Section title={t('today.openCharts')}>
            {openCharts.map(renderVisit)}
          </Section>
        )}
        {isTodayLoaded && (
          <Section title={t('today.visits', { date: formatDate(nowMs) })}>
            {todayVisits.map(renderVisit)}
            {todayVisits.length === 0 && (
              <EmptyState
                icon={CalendarCheck}
                title={t('today.emptyTitle')}
                message={t('today.emptyMessage')}
              />
            )}
            <StaleAgendaNotice />
          </Section>
        )}
        {!isTodayLoaded &&
          (agendaFailure && !isRefreshing ? (
            <ErrorState error={agendaFailure} onRetry={refreshAgenda} />
          ) : (
            <LoadingState />
          ))}
        <CallOfficeButton />
      </ScrollContent>
      <MissingLocationPrompt onQueued={openVisit} />
    </ScreenFrame>
  );
}
