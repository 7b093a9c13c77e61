import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSection } from '../../../../components/form/FormSection';
import { TaskCodePicker } from '../../../../components/patients/TaskCodePicker';
import type { VisitFieldsProps } from './types';

export function TaskFields({ form }: VisitFieldsProps) {
  const { t } = useTranslation('schedule');
  const { field } = useController({ control: form.control, name: 'taskCodes' });
  return (
    <FormSection
      title={t('form.taskSection', { taskCount: field.value.length })}
    >
      <TaskCodePicker value={field.value} onChange={field.onChange} />
    </FormSection>
  );
}
