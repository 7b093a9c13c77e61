import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormDateTimeField } from '../../../components/form/FormDateTimeField';
import { FormSection } from '../../../components/form/FormSection';
import { FormTextField } from '../../../components/form/FormTextField';
import { Screen } from '../../../components/Screen';
import { FormMemberField } from '../../../components/staff/FormMemberField';
import type { TaskFormValues } from '../../../domain/agencyTaskForm';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWriteFeedback } from '../../../hooks/useWriteFeedback';
import { TaskVisitField } from './TaskVisitField';

interface TaskFormProps {
  title: string;
  /** Read once, when the form opens. */
  defaultValues: TaskFormValues;
  onSave(
    values: TaskFormValues,
    initialValues: TaskFormValues,
  ): Promise<{ isQueued: boolean }>;
}

export function TaskForm({ title, defaultValues, onSave }: TaskFormProps) {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const showWriteResult = useWriteFeedback();
  const [initialValues] = useState(defaultValues);
  const form = useForm({ defaultValues: initialValues });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit(
    form,
    async values => {
      showWriteResult(await onSave(values, initialValues), t('form.saved'));
      disableGuard();
      navigation.goBack();
    },
  );

  return (
    <Screen
      title={title}
      errorMessage={errorMessage}
      actionBar={
        <Button
          label={t('form.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormSection title={t('detailTitle')}>
        <FormTextField
          form={form}
          name="title"
          label={t('fields.title')}
          maxLength={MAX_SHORT_TEXT_LENGTH}
          autoCapitalize="sentences"
          multiline
        />
        <FormMemberField
          form={form}
          name="assigneeUid"
          displayNameField="assigneeName"
          label={t('fields.assignee')}
          placeholder={t('form.assigneePlaceholder')}
        />
        <FormDateTimeField
          form={form}
          name="dueDate"
          mode="date"
          label={t('fields.dueDate')}
        />
        <FormDateTimeField
          form={form}
          name="dueTime"
          mode="time"
          label={t('fields.dueTime')}
        />
        <TaskVisitField form={form} />
      </FormSection>
    </Screen>
  );
}
