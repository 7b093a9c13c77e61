import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { selectQueueGroups } from '../../../store/sync/syncSlice';
import { enqueueTaskCompletion } from '../../../store/sync/syncThunks';
import { showToast } from '../../../store/toastSlice';
import { listQueueEntries } from '../../../sync/persistentQueue';
import type { AgencyTask } from '../../../types/api';

function selectIsCompletionPending(state: RootState, taskId: string): boolean {
  return listQueueEntries(selectQueueGroups(state)).some(
    ({ operation, failure }) =>
      !failure &&
      operation.kind === 'task_completion' &&
      operation.taskId === taskId,
  );
}

/** Completes `task` through the operation queue, so that it works without a connection. */
export function useTaskCompletion(task: AgencyTask) {
  const { t } = useTranslation(['tasks', 'common']);
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
  const isPending = useAppSelector(state =>
    selectIsCompletionPending(state, task.id),
  );

  const [completeTask] = useAsyncAction(async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('complete.question'),
      message: task.title,
      confirmLabel: t('complete.action'),
      cancelLabel: t('common:actions.cancel'),
    });
    if (isConfirmed) {
      await dispatch(enqueueTaskCompletion(task));
      dispatch(showToast({ text: t('complete.result') }));
    }
  });

  return {
    completeTask,
    isPending,
    isDone: isPending || task.status === 'done',
  };
}
