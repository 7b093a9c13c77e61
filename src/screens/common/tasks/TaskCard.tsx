import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { Typography } from '../../../components/Typography';
import { useDateFormat } from '../../../hooks/useDateFormat';
import { sizes, spacing } from '../../../theme/tokens';
import type { AgencyTask } from '../../../types/api';
import { TaskStatusChip } from './TaskStatusChip';
import { useTaskCompletion } from './useTaskCompletion';

interface TaskCardProps {
  task: AgencyTask;
  detail?: string;
  onPress?(): void;
}

export function TaskCard({ task, detail, onPress }: TaskCardProps) {
  const { t } = useTranslation('tasks');
  const { formatDateTime } = useDateFormat();
  const { completeTask, isDone, isPending } = useTaskCompletion(task);

  const summary = (
    <View style={styles.text}>
      <Typography
        variant="bodyStrong"
        colour={isDone ? 'secondaryText' : 'text'}
      >
        {task.title}
      </Typography>
      {detail ? <Typography variant="caption">{detail}</Typography> : null}
      <Typography variant="caption">
        {t('due', { time: formatDateTime(task.dueAt) })}
      </Typography>
      <TaskStatusChip task={task} isPending={isPending} />
    </View>
  );

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={task.title}
        disabled={isDone}
        onPress={completeTask}
        style={styles.checkbox}
      >
        <Icon
          source={isDone ? CircleCheck : Circle}
          colour={isDone ? 'success' : 'primary'}
          size={26}
        />
      </Touchable>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.link}>
          {summary}
          <Icon source={ChevronRight} />
        </Touchable>
      ) : (
        summary
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  checkbox: {
    width: sizes.button,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
});
