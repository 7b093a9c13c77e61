import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import type { TaskItem } from '../../types/api';
import { Card } from '../Card';
import { StatusChip } from '../StatusChip';
import { Typography } from '../Typography';
import { TASK_RESULT_STYLES } from './taskResultStyles';

interface TaskSummaryProps {
  tasks: Pick<TaskItem, 'code' | 'result' | 'note'>[];
  /** Rows above the tasks, inside the card. */
  children?: ReactNode;
}

/** A read-only card of tasks with their results and notes. */
export function TaskSummary({ tasks, children }: TaskSummaryProps) {
  const { t } = useTranslation(['charting', 'common']);
  return (
    <Card>
      {children}
      {tasks.length === 0 && (
        <Typography colour="secondaryText">{t('tasks.empty')}</Typography>
      )}
      {tasks.map(({ code, result, note }) => (
        <View key={code} accessible>
          <View style={styles.row}>
            <Typography variant="bodyStrong" style={styles.name}>
              {t(`common:taskCodes.${code}`)}
            </Typography>
            <StatusChip
              label={t(`common:taskResults.${result}`)}
              {...TASK_RESULT_STYLES[result]}
            />
          </View>
          {note ? <Typography variant="caption">{note}</Typography> : null}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { maxWidth: '100%' },
});
