import { useTranslation } from 'react-i18next';
import { QueryStatus } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  buildTaskChanges,
  buildTaskFormValues,
} from '../../../domain/agencyTaskForm';
import { useDateFormat } from '../../../hooks/useDateFormat';
import {
  useGetAgencyTaskQuery,
  useUpdateAgencyTaskMutation,
} from '../../../store/api/agencyTasksApi';
import type { ScreenProps } from '../../../types/routes';
import { TaskForm } from './TaskForm';

export function EditTaskScreen({ route }: ScreenProps<'EditTask'>) {
  const { taskId } = route.params;
  const { t } = useTranslation('tasks');
  const { timeZone } = useDateFormat();
  const query = useGetAgencyTaskQuery(taskId);
  const [updateAgencyTask] = useUpdateAgencyTaskMutation();

  if (!query.currentData) {
    return (
      <Screen title={t('form.editTitle')}>
        <QueryStatus query={query} />
      </Screen>
    );
  }
  return (
    <TaskForm
      title={t('form.editTitle')}
      defaultValues={buildTaskFormValues(query.currentData, timeZone)}
      onSave={(values, initialValues) =>
        updateAgencyTask({
          taskId,
          body: buildTaskChanges(initialValues, values, timeZone),
          description: t('form.editDescription', { title: values.title }),
        }).unwrap()
      }
    />
  );
}
