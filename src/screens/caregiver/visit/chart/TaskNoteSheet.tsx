import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { FormSheet } from '../../../../components/form/FormSheet';
import { FormSuggestions } from '../../../../components/form/FormSuggestions';
import { FormTextField } from '../../../../components/form/FormTextField';
import { MAX_NOTE_LENGTH } from '../../../../domain/limits';
import { useAsyncAction } from '../../../../hooks/useAsyncAction';
import type { TaskResultInput } from '../../../../store/charting/chartThunks';
import type { TaskItem } from '../../../../types/api';
import type { RecordedResult } from './TaskResultSelector';

const COMMON_REASONS = {
  refused: ['tired', 'unwell', 'notToday'],
  not_done: ['notNeeded', 'doneByFamily', 'noTime', 'noSupplies'],
} as const;

interface TaskNoteSheetProps {
  patientName: string;
  /** The task as it is saved now. */
  task: Pick<TaskItem, 'code' | 'result' | 'note'>;
  /** The result to save with the note. */
  result: RecordedResult;
  onSave(input: TaskResultInput): Promise<void>;
  onClose(): void;
}

export function TaskNoteSheet({
  patientName,
  task,
  result,
  onSave,
  onClose,
}: TaskNoteSheetProps) {
  const { t } = useTranslation(['charting', 'common']);
  const form = useForm({ defaultValues: { note: task.note ?? '' } });
  const [resetTask] = useAsyncAction(async () => {
    await onSave({ result: 'pending' });
    onClose();
  });

  return (
    <FormSheet
      title={`${t(`common:taskCodes.${task.code}`)}: ${t(`common:taskResults.${result}`)}`}
      subtitle={patientName}
      form={form}
      onSubmit={({ note }) => onSave({ result, note: note.trim() || null })}
      onClose={onClose}
    >
      <FormTextField
        multiline
        form={form}
        name="note"
        label={t(result === 'done' ? 'tasks.note' : 'reason')}
        isOptional={result === 'done'}
        maxLength={MAX_NOTE_LENGTH}
      />
      {result !== 'done' && (
        <FormSuggestions
          form={form}
          name="note"
          suggestions={COMMON_REASONS[result].map(key =>
            t(`tasks.reasons.${key}`),
          )}
        />
      )}
      {task.result !== 'pending' && (
        <Button variant="link" label={t('tasks.reset')} onPress={resetTask} />
      )}
    </FormSheet>
  );
}
