import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useListAgencyTasksInfiniteQuery } from '../../../store/api/agencyTasksApi';
import type { ScreenProps } from '../../../types/routes';
import { TaskCard } from './TaskCard';
import { TaskFilterChips } from './TaskFilterChips';

export function TaskListScreen({ navigation, route }: ScreenProps<'TaskList'>) {
  const { t } = useTranslation('tasks');
  const filter = route.params?.filter ?? 'open';
  const query = useListAgencyTasksInfiniteQuery(filter);

  return (
    <ListScreen
      title={t('title')}
      addAction={{
        label: t('form.createTitle'),
        onPress: () => navigation.navigate('TaskForm'),
      }}
    >
      <PagedList
        query={query}
        header={
          <TaskFilterChips
            value={filter}
            onChange={value => navigation.setParams({ filter: value })}
          />
        }
        emptyState={{
          icon: ListChecks,
          title: t(`empty.${filter}.title`),
          message: t(`empty.${filter}.message`),
        }}
        renderItem={task => (
          <TaskCard
            task={task}
            detail={task.assigneeName}
            onPress={() =>
              navigation.navigate('TaskDetail', { taskId: task.id })
            }
          />
        )}
      />
    </ListScreen>
  );
}
