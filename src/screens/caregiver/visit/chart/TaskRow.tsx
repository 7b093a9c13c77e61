import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { IconButton } from '../../../../components/IconButton';
import { Typography } from '../../../../components/Typography';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import { recordTaskResult } from '../../../../store/charting/chartThunks';
import { useAppDispatch } from '../../../../store/hooks';
import type { VisitReference } from '../../../../store/sync/syncThunks';
import { colours, spacing } from '../../../../theme/tokens';
import type { TaskItem } from '../../../../types/api';
import { TaskNoteSheet } from './TaskNoteSheet';
import { type RecordedResult, TaskResultSelector } from './TaskResultSelector';

interface TaskRowProps extends Pick<TaskItem, 'code' | 'result' | 'note'> {
  visit: VisitReference;
  isHighlighted: boolean;
}

function TaskRowContent({
  visit,
  code,
  result,
  note,
  isHighlighted,
}: TaskRowProps) {
  const { t } = useTranslation(['charting', 'common']);
  const dispatch = useAppDispatch();
  const [sheetResult, setSheetResult] = useState<RecordedResult | null>(null);
  const [markDone] = useAsyncAction(() =>
    dispatch(recordTaskResult(visit, code, { result: 'done' })),
  );
  const name = t(`common:taskCodes.${code}`);

  /** A note that explained another result goes to the sheet, where the caregiver keeps or clears it. */
  function selectResult(selectedResult: RecordedResult): void {
    if (selectedResult !== 'done' || note) {
      setSheetResult(selectedResult);
    } else if (result !== 'done') {
      markDone();
    }
  }

  return (
    <Card style={[styles.card, isHighlighted && styles.highlighted]}>
      <View style={styles.header}>
        <View style={styles.text}>
          <Typography variant="heading">{name}</Typography>
          {note ? <Typography variant="caption">{note}</Typography> : null}
          {isHighlighted && (
            <Typography variant="label" colour="error">
              {t(
                result === 'pending'
                  ? 'tasks.resultMissing'
                  : 'tasks.noteMissing',
              )}
            </Typography>
          )}
        </View>
        {result !== 'pending' && (
          <View style={styles.noteButton}>
            <IconButton
              icon={note ? Pencil : MessageSquarePlus}
              colour="primary"
              label={t(note ? 'tasks.editNote' : 'tasks.addNote', { name })}
              onPress={() => setSheetResult(result)}
            />
          </View>
        )}
      </View>
      <TaskResultSelector
        taskName={name}
        value={result}
        onSelect={selectResult}
      />
      {sheetResult && (
        <TaskNoteSheet
          patientName={visit.patientName}
          task={{ code, result, note }}
          result={sheetResult}
          onSave={input => dispatch(recordTaskResult(visit, code, input))}
          onClose={() => setSheetResult(null)}
        />
      )}
    </Card>
  );
}

export const TaskRow = memo(TaskRowContent);

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  highlighted: {
    backgroundColor: colours.errorTint,
    borderColor: colours.error,
  },
  header: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  noteButton: { margin: -13, marginRight: -spacing.sm },
});
