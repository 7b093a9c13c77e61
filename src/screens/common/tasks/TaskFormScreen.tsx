import { useTranslation } from 'react-i18next';
import { buildTaskRequest } from '../../../domain/agencyTaskForm';
import { addDays, getLocalDate } from '../../../domain/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useCreateAgencyTaskMutation } from '../../../store/api/agencyTasksApi';
import type { ScreenProps } from '../../../types/routes';
import { TaskForm } from './TaskForm';

const DEFAULT_DUE_TIME = '17:00';

export function TaskFormScreen({ route }: ScreenProps<'TaskForm'>) {
  const { t } = useTranslation('tasks');
  const { timeZone } = useDateFormat();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const [createAgencyTask] = useCreateAgencyTaskMutation();

  return (
    <TaskForm
      title={t('form.createTitle')}
      defaultValues={{
        title: '',
        assigneeUid: '',
        assigneeName: '',
        dueDate: addDays(today, 1),
        dueTime: DEFAULT_DUE_TIME,
        visitId: route.params?.visitId ?? '',
      }}
      onSave={values =>
        createAgencyTask({
          body: buildTaskRequest(values, timeZone),
          description: t('form.createDescription', { title: values.title }),
        }).unwrap()
      }
    />
  );
}
