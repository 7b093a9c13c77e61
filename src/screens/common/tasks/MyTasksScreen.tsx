import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { isTaskOverdue } from '../../../domain/agencyTasks';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useListAgencyTasksInfiniteQuery } from '../../../store/api/agencyTasksApi';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  selectAgendaTasks,
  selectAgendaVisit,
} from '../../../store/sync/agendaSelectors';
import {
  selectAgendaFetchedAtMs,
  selectSyncStatus,
} from '../../../store/sync/syncSlice';
import { synchroniseNow } from '../../../store/sync/syncThunks';
import type { AgencyTask } from '../../../types/api';
import type { TabRouteParams } from '../../../types/routes';
import { TaskCard } from './TaskCard';
import { TaskFilterChips } from './TaskFilterChips';

/** Links to the task's visit only if it is on the agenda, because the caregiver may not read any other. */
function OwnTaskCard({ task }: { task: AgencyTask }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const visit = useAppSelector(state =>
    task.visitId ? selectAgendaVisit(state, task.visitId) : undefined,
  );
  return (
    <TaskCard
      task={task}
      detail={visit && t('visitWith', { name: visit.patientName })}
      onPress={
        visit &&
        (() => navigation.navigate('VisitDetail', { visitId: visit.id }))
      }
    />
  );
}

/** Returns the agenda's tasks as a query with one page. They include completions that are still queued. */
function useAgendaTasksQuery({ isOverdueOnly }: { isOverdueOnly: boolean }) {
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime();
  const tasks = useAppSelector(selectAgendaTasks);
  const fetchedAtMs = useAppSelector(selectAgendaFetchedAtMs);
  const { agendaFailure } = useAppSelector(selectSyncStatus);
  const items = tasks.filter(
    task => !isOverdueOnly || isTaskOverdue(task, nowMs),
  );

  return {
    currentData: fetchedAtMs
      ? { pages: [{ items, nextCursor: null }] }
      : undefined,
    error: agendaFailure,
    fulfilledTimeStamp: fetchedAtMs ?? undefined,
    refetch: () => dispatch(synchroniseNow()),
    isFetching: false,
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => undefined,
  };
}

export function MyTasksScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabRouteParams, 'MyTasks'>) {
  const { t } = useTranslation('tasks');
  const filter = route.params?.filter ?? 'open';
  const agendaQuery = useAgendaTasksQuery({
    isOverdueOnly: filter === 'overdue',
  });
  const doneQuery = useListAgencyTasksInfiniteQuery('done', {
    skip: filter !== 'done',
  });
  const emptyStateName = filter === 'open' ? 'own' : filter;

  return (
    <ListScreen title={t('title')}>
      <PagedList
        query={filter === 'done' ? doneQuery : agendaQuery}
        header={
          <TaskFilterChips
            value={filter}
            onChange={value => navigation.setParams({ filter: value })}
          />
        }
        emptyState={{
          icon: ListChecks,
          tone: 'success',
          title: t(`empty.${emptyStateName}.title`),
          message: t(`empty.${emptyStateName}.message`),
        }}
        renderItem={task => <OwnTaskCard task={task} />}
      />
    </ListScreen>
  );
}
