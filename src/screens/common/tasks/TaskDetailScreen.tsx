import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, Divider } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { InfoRow } from '../../../components/InfoRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Typography } from '../../../components/Typography';
import { VisitCard } from '../../../components/VisitCard';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import {
  useGetAgencyTaskQuery,
  useReopenAgencyTaskMutation,
} from '../../../store/api/agencyTasksApi';
import { useGetVisitQuery } from '../../../store/api/visitsApi';
import type { AgencyTask } from '../../../types/api';
import type { ScreenProps } from '../../../types/routes';
import { TaskStatusChip } from './TaskStatusChip';
import { useTaskCompletion } from './useTaskCompletion';

function LinkedVisit({ visitId }: { visitId: string }) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <Section title={t('fields.visit')}>
      <QueryView query={useGetVisitQuery(visitId)}>
        {visit => (
          <VisitCard
            visit={visit}
            showsDate
            onPress={() => navigation.navigate('VisitOverview', { visitId })}
          />
        )}
      </QueryView>
    </Section>
  );
}

function TaskDetails({ task }: { task: AgencyTask }) {
  const { t } = useTranslation('tasks');
  const { formatDateTime } = useDateFormat();
  const { isPending } = useTaskCompletion(task);
  return (
    <>
      <Card>
        <Typography variant="heading" selectable>
          {task.title}
        </Typography>
        <TaskStatusChip task={task} isPending={isPending} />
        <Divider />
        <InfoRow
          icon={User}
          label={t('fields.assignee')}
          value={task.assigneeName}
        />
        <InfoRow
          icon={Calendar}
          label={t('fields.dueDate')}
          value={formatDateTime(task.dueAt)}
        />
        {task.completedAt ? (
          <InfoRow
            icon={Check}
            label={t('fields.completedAt')}
            value={formatDateTime(task.completedAt)}
          />
        ) : null}
      </Card>
      {task.visitId ? <LinkedVisit visitId={task.visitId} /> : null}
    </>
  );
}

function TaskStatusButton({ task }: { task: AgencyTask }) {
  const { t } = useTranslation('tasks');
  const showWriteResult = useWriteFeedback();
  const { completeTask, isPending } = useTaskCompletion(task);
  const [reopenAgencyTask] = useReopenAgencyTaskMutation();
  const [reopenTask, isReopening] = useAsyncAction(async () => {
    const description = t('reopen.description', { title: task.title });
    const result = await reopenAgencyTask({
      taskId: task.id,
      description,
    }).unwrap();
    showWriteResult(result, t('reopen.result'));
  });

  return task.status === 'done' ? (
    <Button
      variant="secondary"
      label={t('reopen.action')}
      isLoading={isReopening}
      onPress={reopenTask}
    />
  ) : (
    <Button
      icon={Check}
      label={t('complete.action')}
      isDisabled={isPending}
      onPress={completeTask}
    />
  );
}

export function TaskDetailScreen({
  navigation,
  route,
}: ScreenProps<'TaskDetail'>) {
  const { t } = useTranslation('tasks');
  const query = useGetAgencyTaskQuery(route.params.taskId);
  const loadedTask = query.currentData;
  return (
    <Screen
      title={t('detailTitle')}
      onRefresh={query.refetch}
      headerAccessory={
        loadedTask && (
          <IconButton
            icon={Pencil}
            label={t('form.editTitle')}
            onPress={() => navigation.navigate('EditTask', route.params)}
          />
        )
      }
      actionBar={loadedTask && <TaskStatusButton task={loadedTask} />}
    >
      <QueryView query={query}>{task => <TaskDetails task={task} />}</QueryView>
    </Screen>
  );
}
