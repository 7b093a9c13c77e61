import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/form/FormSheet';
import { FormTextField } from '../../../components/form/FormTextField';
import { MAX_NOTE_LENGTH } from '../../../domain/limits';
import type { Visit } from '../../../types/api';

interface ReturnSheetProps {
  visit: Visit;
  onSubmit(values: { comment: string }): Promise<void>;
  onClose(): void;
}

/** Asks for the comment that a return requires. After section comments, it starts as a pointer to them. */
export function ReturnSheet({ visit, ...sheetProps }: ReturnSheetProps) {
  const { t } = useTranslation('qa');
  const sectionNames = visit.qaComments.flatMap(
    ({ section, submissionNumber }) =>
      section !== 'general' && submissionNumber === visit.submissionCount
        ? [t(`sections.${section}`)]
        : [],
  );
  const sections = [...new Set(sectionNames)].join(', ');
  const form = useForm({
    defaultValues: {
      comment: sections && t('return.seeComments', { sections }),
    },
  });

  return (
    <FormSheet
      title={t('return.title')}
      subtitle={visit.patientName}
      form={form}
      submitLabel={t('return.submit')}
      {...sheetProps}
    >
      <FormTextField
        form={form}
        name="comment"
        label={t('return.label')}
        hint={t('return.hint', { name: visit.caregiverName })}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        autoFocus={!sections}
      />
    </FormSheet>
  );
}
