import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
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
import { TaskCard } from './TaskCard';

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

export function MyTasksScreen() {
  const { t } = useTranslation('tasks');
  const dispatch = useAppDispatch();
  const tasks = useAppSelector(selectAgendaTasks);
  const fetchedAtMs = useAppSelector(selectAgendaFetchedAtMs);
  const { agendaFailure } = useAppSelector(selectSyncStatus);

  return (
    <ListScreen title={t('title')}>
      <PagedList
        query={{
          currentData: fetchedAtMs
            ? { pages: [{ items: tasks, nextCursor: null }] }
            : undefined,
          error: agendaFailure,
          fulfilledTimeStamp: fetchedAtMs ?? undefined,
          refetch: () => dispatch(synchroniseNow()),
          isFetching: false,
          hasNextPage: false,
          isFetchingNextPage: false,
          fetchNextPage: () => undefined,
        }}
        emptyState={{
          icon: ListChecks,
          tone: 'success',
          title: t('empty.own.title'),
          message: t('empty.own.message'),
        }}
        renderItem={task => <OwnTaskCard task={task} />}
      />
    </ListScreen>
  );
}
