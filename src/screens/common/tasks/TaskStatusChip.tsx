import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';
import { isTaskOverdue } from '../../../domain/agencyTasks';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { AgencyTask } from '../../../types/api';

interface TaskStatusChipProps {
  task: AgencyTask;
  /** The completion is in the queue. */
  isPending: boolean;
}

/** Renders nothing for an open task that is not due yet. */
export function TaskStatusChip({ task, isPending }: TaskStatusChipProps) {
  const { t } = useTranslation('tasks');
  const isOverdue = isTaskOverdue(task, useCurrentTime());
  if (isPending) {
    return <StatusChip icon={CloudUpload} label={t('status.pending')} />;
  }
  if (task.status === 'done') {
    return <StatusChip tone="success" label={t('status.done')} />;
  }
  return isOverdue && <StatusChip tone="error" label={t('status.overdue')} />;
}
