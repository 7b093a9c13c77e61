import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { useCreateQaCommentMutation } from '../../../store/api/qaApi';
import type { Visit } from '../../../types/api';
import type { CommentableSection } from './ChartSections';

interface CommentSheetProps {
  visit: Visit;
  section: CommentableSection;
  onClose(): void;
}

export function CommentSheet({ visit, section, onClose }: CommentSheetProps) {
  const { t } = useTranslation('qa');
  const form = useForm({ defaultValues: { text: '' } });
  const [createQaComment] = useCreateQaCommentMutation();
  const showWriteResult = useWriteFeedback();

  async function saveComment({ text }: { text: string }): Promise<void> {
    const result = await createQaComment({
      visitId: visit.id,
      body: { section, text, submissionNumber: visit.submissionCount },
      description: t('comment.description', { name: visit.patientName }),
    }).unwrap();
    showWriteResult(result, t('comment.saved'));
  }

  return (
    <FormSheet
      title={t(`sections.${section}`)}
      subtitle={visit.patientName}
      form={form}
      submitLabel={t('comment.submit')}
      onSubmit={saveComment}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="text"
        label={t('comment.label')}
        hint={t('comment.hint', { name: visit.caregiverName })}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </FormSheet>
  );
}
