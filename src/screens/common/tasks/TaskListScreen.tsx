import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '../../../components/FilterChips';
import { ListScreen } from '../../../components/ListScreen';
import { PagedList } from '../../../components/PagedList';
import { useListAgencyTasksInfiniteQuery } from '../../../store/api/agencyTasksApi';
import type { ScreenProps } from '../../../types/routes';
import type { TaskFilter } from '../../../types/routes/task';
import { TaskCard } from './TaskCard';

const FILTERS: TaskFilter[] = ['open', 'overdue', 'done'];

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
          <FilterChips
            options={FILTERS.map(value => ({
              value,
              label: t(`filters.${value}`),
            }))}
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
